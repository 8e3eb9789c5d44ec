/** The checker has to catch a bad day, or its silence about the planner's days would mean nothing. */
import { expect, it } from 'vitest';
import { retime, type Day } from '../../src';
import { checkDay } from './support/checker';
import { filler, open, planIn, row, sitesIn, spot, town, type World } from './support/world';

const world: World = { spots: [spot('a', 0), spot('b', 1400)], places: town(), length: 'full' };
const day = planIn(world);
const faultsOf = (suspect: Day, truth = world) => checkDay(suspect, sitesIn(truth)).faults.join('; ');

it('passes a good day', () => {
  expect(faultsOf(day)).toBe('');
});

it('catches a wrong time', () => {
  const stops = day.stops.with(1, { ...day.stops[1], arrive: '09:31' });
  expect(faultsOf({ ...day, stops })).toContain('stop 2: arrive');
});

it('catches a shut door', () => {
  const places = town().map((place) => ({ ...place, ...open('13:00~14:00') }));
  expect(faultsOf(day, { ...world, places })).toContain('a door is shut');
});

it('catches an order that could be shorter', () => {
  const stops = [...day.stops.slice(0, -2), ...day.stops.slice(-2).reverse()];
  expect(faultsOf(retime({ ...day, stops }))).toContain('shortest order');
});

it('catches a start at the farther fan spot', () => {
  const terminal = { ...world.spots[1], names: {} };
  expect(faultsOf(retime({ ...day, terminal }))).toContain('first stop gave way');
});

it('catches a missing note', () => {
  const places = town().filter(({ kind }) => kind !== 'cafe');
  expect(faultsOf({ ...planIn({ ...world, places }), notes: [] }, { ...world, places })).toContain('note: noCafe');
});

it.each([
  ['cafe', 'cafe gave way'],
  ['restaurant', 'fed gave way'],
  ['sight', 'start time gave way'],
])('catches a note that an overlooked %s disproves', (overlooked, fault) => {
  expect(faultsOf(planIn({ ...world, places: town().filter(({ kind }) => kind !== overlooked) }))).toContain(fault);
});

it('catches a day with room for another stop', () => {
  const places = [...row('sight', 's', 2, 200), filler('restaurant', 'r', 260), filler('cafe', 'c', 320)];
  const truth = { ...world, places: [...places, filler('sight', 'spare', 700)] };
  expect(faultsOf(planIn({ ...world, places }), truth)).toContain('room for spare');
});
