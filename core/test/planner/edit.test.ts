import { describe, expect, it } from 'vitest';
import {
  MAX_STAY_MIN,
  MIN_STAY_MIN,
  Refusal,
  changeStay,
  daySchema,
  dayTotals,
  isLastFanSpot,
  planRequestSchema,
  rerollRequestFor,
  swapRequestFor,
  swapStop,
} from '../../src';
import { dayThrough, offer } from './support/edited-day';
import { filler, idsOf, open, planIn, spot, town } from './support/world';

const sight = filler('sight', 's', 900, open('09:00~14:00'));
const day = dayThrough([spot('a', 0), filler('cafe', 'c', 300), filler('restaurant', 'r', 600), sight]);

describe('swapStop', () => {
  it('replaces one stop in place, with its own stay, and retimes the rest', () => {
    const swapped = swapStop(day, 2, offer(filler('sight', 'new', 300)));
    expect(idsOf(swapped)).toEqual(['a', 'new', 'r', 's']);
    expect(swapped.stops.map(({ arrive }) => arrive)).toEqual(['10:00', '10:34', '11:38', '12:42']);
    expect(daySchema.parse(swapped)).toEqual(swapped);
  });

  it('shows a later door that the swap shuts', () => {
    expect(swapStop(day, 2, offer(filler('sight', 'new', 3000))).stops[3].closed).toBe(true);
  });

  it('never removes the last fan spot', () => {
    expect([1, 2].map((order) => isLastFanSpot(day, order))).toEqual([true, false]);
    expect(() => swapStop(day, 1, offer(filler('sight', 'new', 0)))).toThrow(Refusal);
  });

  it('keeps the list of fan spots that are left out true', () => {
    const swapped = swapStop(day, 1, offer(spot('b', 100)));
    expect(swapped.leftOut).toMatchObject([{ spotId: 'a', reason: 'noRoom' }]);
    expect(swapStop(swapped, 2, offer(spot('a', 0))).leftOut).toEqual([]);
  });

  it('refuses a place that is already in the day, and a stop that is not', () => {
    expect(() => swapStop(day, 2, offer(sight))).toThrow('already');
    expect(() => swapStop(day, 5, offer(sight))).toThrow('no stop 5');
  });

  it('keeps a late start where it was', () => {
    const late = planIn({ spots: [spot('a', 0)], places: town(), startTime: '07:00' });
    expect(swapStop(late, 1, offer(spot('b', 50))).stops[0].arrive).toBe(late.stops[0].arrive);
  });
});

describe('changeStay', () => {
  it('moves the later stops, and moves them back', () => {
    const longer = changeStay(day, 1, 120);
    expect(longer.stops.map(({ arrive, closed }) => [arrive, closed]).at(-1)).toEqual(['13:57', true]);
    expect(changeStay(longer, 1, 30)).toEqual(day);
  });

  it('keeps a stay to whole minutes within its limits', () => {
    const stays = [0, 44.6, Infinity].map((minutes) => changeStay(day, 1, minutes).stops[0].stayMin);
    expect(stays).toEqual([MIN_STAY_MIN, 45, MAX_STAY_MIN]);
    expect(() => changeStay(day, 1, NaN)).toThrow(Refusal);
  });

  it('notes a long day, and never lets one run past midnight', () => {
    const longest = day.stops.reduce((edited, { order }) => changeStay(edited, order, MAX_STAY_MIN), day);
    expect(dayTotals(longest).endTime).toBe('23:59');
    expect(longest.notes).toContain('longDay');
  });
});

it('asks for a fan spot in place of the last one, and a restaurant in place of lunch', () => {
  expect([1, 2, 3].map((order) => swapRequestFor(day, order).only)).toEqual(['fanspot', undefined, 'restaurant']);
  expect(swapRequestFor(day, 2)).toMatchObject({ refId: 'c', arrive: '10:34', exclude: idsOf(day) });
});

it('asks for a reroll of the same title, length, start place, date and start time', () => {
  const { titleId, length, startPlaceId, date, startTime } = day;
  const request = { titleId, length, startPlaceId, date, startTime, seed: 9, avoid: idsOf(day) };
  expect(planRequestSchema.parse(rerollRequestFor(day, 9))).toEqual(request);
});
