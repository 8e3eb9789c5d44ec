import { expect, it } from 'vitest';
import { filler, idsOf, planIn, row, spot, town } from './support/world';

const spots = [spot('a', 0)];

it('changes at least half of the fillers, even at the price of a bus ride', () => {
  const near = [...row('sight', 's', 2, 200), filler('restaurant', 'r', 260), filler('cafe', 'c', 320)];
  const world = { spots, places: [...near, ...row('sight', 'far', 2, 4700, { photos: [] })] };
  const before = planIn(world);
  const after = planIn({ ...world, seed: 1, avoid: idsOf(before) });
  expect(idsOf(before)).not.toContain('far0');
  expect(idsOf(after)).toEqual(expect.arrayContaining(['a', 'far0', 'far1']));
  expect(after.notes).toEqual([]);
});

it('says so when there is little to change, and keeps the size', () => {
  const world = {
    spots,
    places: [...row('sight', 's', 3, 200), filler('restaurant', 'r', 260), filler('cafe', 'c', 320)],
  };
  const after = planIn({ ...world, seed: 1, avoid: idsOf(planIn(world)) });
  expect(after.notes).toEqual(['littleToChange']);
  expect(after.stops).toHaveLength(5);
});

it('gives one day for one seed, and several for several', () => {
  const daysBySeed = () => [1, 2, 3, 4, 5, 6].map((seed) => idsOf(planIn({ spots, places: town(), seed })).join());
  expect(daysBySeed()).toEqual(daysBySeed());
  expect(new Set(daysBySeed()).size).toBeGreaterThan(3);
});
