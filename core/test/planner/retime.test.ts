import { expect, it } from 'vitest';
import { dayTotals, retime } from '../../src';
import { dayThrough } from './support/edited-day';
import { SEOLLAL, filler, open, spot } from './support/world';

const day = dayThrough([
  spot('a', 0),
  filler('cafe', 'c', 300),
  filler('restaurant', 'r', 600),
  filler('sight', 's', 4600),
]);

it('chains stays, travel and the wait for lunchtime', () => {
  expect(
    day.stops.map((stop) => [stop.order, stop.arrive, stop.waitMin, stop.travelToNextMin, stop.travelMode, stop.meal]),
  ).toEqual([
    [1, '10:00', 0, 4, 'walk', false],
    [2, '10:34', 0, 4, 'walk', false],
    [3, '11:30', 7, 22, 'bus', true],
    [4, '12:52', 0, null, null, false],
  ]);
  expect(day).toMatchObject({ fromTerminalMin: 40, toTerminalMin: 54, notes: [] });
  expect(dayTotals(day)).toEqual({ endTime: '13:52', walkMin: 8, busMin: 22 });
});

it('keeps the fields of a course that a day does not have', () => {
  expect(retime({ ...day, id: 'kept' })).toEqual({ ...day, id: 'kept' });
});

it('marks a stop that is shut, and goes on from it', () => {
  const { stops } = dayThrough([
    spot('a', 0),
    filler('sight', 's', 300, open('09:00~11:00')),
    filler('cafe', 'c', 600),
  ]);
  expect(stops.map(({ arrive, closed }) => [arrive, closed])).toEqual([
    ['10:00', false],
    ['10:34', true],
    ['11:38', false],
  ]);
});

it('counts one lunch, and none that has slipped past 14:00', () => {
  const twice = dayThrough([spot('a', 0), ...[1, 2].map((n) => filler('restaurant', `r${n}`, n * 300))], {
    startTime: '11:00',
  });
  expect(twice.stops.map(({ meal }) => meal)).toEqual([false, true, false]);
  const late = dayThrough([spot('a', 0), filler('sight', 's', 300), filler('restaurant', 'r', 600)], {
    startTime: '12:30',
  });
  expect(late.stops[2]).toMatchObject({ arrive: '14:08', meal: false, closed: false });
  expect(late.notes).toEqual(['noLunch']);
});

it('notes assumed hours, the lunar holidays and a ferry', () => {
  expect(dayThrough([spot('a', 0, { hours: null })]).notes).toEqual(['hoursUnconfirmed']);
  expect(dayThrough([spot('a', 0)], { date: SEOLLAL }).notes).toEqual(['hoursUnconfirmed', 'holidayHours']);
  expect(dayThrough([spot('a', 0, { cautions: ['ferry'] })]).notes).toEqual(['ferryNotIncluded']);
});

it('drops a reason that the stops now disprove, and keeps the others', () => {
  expect(retime({ ...day, notes: ['fewStops', 'noRestaurant', 'noCafe', 'fillerFirst'] }).notes).toEqual(['fewStops']);
});
