import { expect, it } from 'vitest';
import { filler, open, problemIn, spot } from '../support/world';

it('makes a restaurant a lunch and a dinner at one site', () => {
  const { visits, siteOf } = problemIn({ spots: [spot('a', 0, { venue: 'restaurant' })], places: [] });
  expect(visits.map(({ slot, windows }) => [slot, windows])).toEqual([
    ['lunch', [{ from: 690, to: 840 }]],
    ['dinner', [{ from: 1020, to: 1230 }]],
  ]);
  expect(siteOf).toEqual([0, 0]);
});

it('has no visit to a place that shuts before the start or opens too late', () => {
  const places = [filler('cafe', 'early', 200, open('06:00~10:30')), filler('cafe', 'late', 400, open('20:30~23:00'))];
  expect(problemIn({ spots: [spot('a', 0)], places }).visits).toHaveLength(1);
});

it('follows the travel rule, by which 1.21 km is quicker than 1.19 km', () => {
  const { travel } = problemIn({ spots: [spot('a', 0), spot('b', 1190), spot('c', -1210)], places: [] });
  expect(travel.map((legs) => [...legs])).toEqual([
    [0, 16, 14],
    [16, 0, 17],
    [14, 17, 0],
  ]);
});
