import { expect, it } from 'vitest';
import { shortlist } from '../../src/planner/shortlist';
import { filler, open, outingIn, row, spot, town, type World } from './support/world';

const spots = [spot('a', 0)];
const listed = (world: World, breadth = 1) =>
  shortlist(outingIn(world), breadth).visits.map(({ place }) => place.refId);

it('holds the best few of a crowd, and says which slots have more', () => {
  const world = { spots, places: [...row('sight', 's', 30, 1300), filler('cafe', 'c', 100)] };
  expect(listed(world).join(' ')).toBe('a s0 s1 s2 s3 s4 s5 s6 s7 s8 c');
  expect([...shortlist(outingIn(world), 1).unlisted]).toEqual(['sight']);
  expect(shortlist(outingIn(world), Infinity).unlisted.size).toBe(0);
});

it('passes over what is shut that day', () => {
  expect(listed({ spots, places: [filler('cafe', 'shut', 100, { restDays: '매주 화요일' })] })).toEqual(['a']);
});

it('reaches past dinner-only restaurants for one that serves lunch', () => {
  const places = [...row('restaurant', 'r', 12, 100, open('17:00~23:00')), filler('restaurant', 'lunch', 4000)];
  expect(listed({ spots, places })).toContain('lunch');
});

it('lists a place under both its names as one site', () => {
  const places = [
    filler('sight', 'lake', 300, { name: '광주호' }),
    filler('sight', 'park', 500, { name: '광주호 생태공원' }),
  ];
  expect(shortlist(outingIn({ spots, places }), 1).visits.map(({ site }) => site)).toEqual(['a', 'lake', 'lake']);
});

it('gives the seats of avoided places to others', () => {
  const world = { spots, places: [...town(), ...row('sight', 't', 9, 1500)] };
  expect(listed({ ...world, avoid: ['s0', 's1'] })).toHaveLength(listed(world).length + 2);
});
