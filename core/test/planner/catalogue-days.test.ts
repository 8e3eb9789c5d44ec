/** Every title's days, judged by the independent checker. The half that needs ../shared skips without it. */
import { beforeAll, describe, expect, it } from 'vitest';
import {
  addDays,
  buildPlaceIndex,
  canVisit,
  catalogue,
  daySchema,
  findAlternatives,
  planDay,
  rerollRequestFor,
  retime,
  swapAnswerSchema,
  swapRequestFor,
  swapStop,
  toClock,
} from '../../src';
import type { Day, PlaceIndex, PlanRequest, Title } from '../../src';
import { checkDay, findEasyChange } from './support/checker';
import { hasPlaceFile, readPlaceFile } from './support/place-file';
import {
  Rulebook,
  SIZE,
  atLunch,
  feeds,
  isSpot,
  isSpotInDisguise,
  metres,
  minutesOf,
  type Site,
} from './support/rulebook';
import { sitesByTitle } from './support/sites';
import { MONDAY, idsOf } from './support/world';

const startPlaceId = catalogue.startPlaces[0].id;
const LENGTHS = ['half', 'full'] as const;
const WEEK = [0, 1, 2, 3, 4, 5, 6].map((days) => addDays(MONDAY, days));
const labelOf = (day: Day) => `${day.titleId} ${day.date} ${day.length} ${day.startTime}`;

describe.each([
  { source: 'the starter places alone', read: () => [], skip: false },
  { source: 'the national place file in ../shared', read: readPlaceFile, skip: !hasPlaceFile },
])('with $source', ({ source, read, skip }) => {
  let index: PlaceIndex;
  let sitesOf: (title: Title) => Site[];
  const test = it.skipIf(skip);

  beforeAll(() => {
    if (skip) return;
    const stored = read();
    index = buildPlaceIndex(stored);
    sitesOf = sitesByTitle(stored, index);
  });

  /** Plans each title at both lengths for those of its `variants` on which it can be visited. */
  function* days(variants: (n: number) => Pick<PlanRequest, 'date' | 'startTime'>[]): Generator<[Day, Site[]]> {
    for (const [n, title] of catalogue.titles.entries())
      for (const length of LENGTHS)
        for (const { date, startTime } of variants(n))
          if (canVisit(title, date, length, startTime))
            yield [planDay({ titleId: title.id, startPlaceId, length, date, startTime }, index), sitesOf(title)];
  }
  const oneDayEach = (n: number) => [{ date: WEEK[n % 7] }];

  test('every title has a followable day of full size, on time and with lunch, on every weekday', () => {
    const counts: Record<string, number> = {};
    for (const [day, sites] of days(() => WEEK.map((date) => ({ date })))) {
      const label = labelOf(day);
      expect.soft(checkDay(day, sites), label).toEqual({ faults: [], unsettled: [] });
      expect.soft(day.stops.length, label).toBeGreaterThanOrEqual(SIZE[day.length].min);
      expect
        .soft(
          day.stops.filter((stop) => stop.meal && atLunch(minutesOf(stop.arrive))),
          label,
        )
        .toHaveLength(1);
      expect.soft(day.notes, label).not.toContain('lateStart');
      expect(retime(daySchema.parse(day)), label).toEqual(day);
      for (const key of ['days', ...day.notes, ...day.leftOut.map(({ reason }) => `leftOut: ${reason}`)]) {
        counts[key] = (counts[key] ?? 0) + 1;
      }
    }
    console.log(`Confirmed with ${source}:`, JSON.stringify(counts));
    expect(counts.days).toBeGreaterThan(1200);
  });

  test('days from other start times are followable', () => {
    const sample = (n: number) =>
      [0, 1, 2].map((k) => ({ date: WEEK[(n + k) % 7], startTime: toClock(420 + ((n * 7 + k * 11) % 33) * 15) }));
    for (const [day, sites] of days(sample)) expect.soft(checkDay(day, sites).faults, labelOf(day)).toEqual([]);
  });

  test('a reroll is followable, and changes half of the fillers or truly has little to change', () => {
    for (const [before, sites] of days(oneDayEach)) {
      const after = planDay(rerollRequestFor(before, 7), index);
      const label = labelOf(after);
      const old = before.stops.filter(({ kind }) => kind !== 'fanspot').map(({ refId }) => refId);
      const kept = old.filter((id) => idsOf(after).includes(id));
      expect.soft(label).toBe(labelOf(before));
      expect.soft(checkDay(after, sites).faults, label).toEqual([]);
      if (after.notes.includes('littleToChange')) expect.soft(findEasyChange(after, old, sites), label).toBeUndefined();
      else expect.soft(kept.length * 2, label).toBeLessThanOrEqual(old.length);
    }
  });

  test('every swap on offer is near, open and new, and keeps a fan spot and lunch', () => {
    let offered = 0;
    for (const [day, sites] of days(oneDayEach)) {
      const rules = new Rulebook(day.date);
      for (const stop of day.stops) {
        const label = `${labelOf(day)} stop ${stop.order}`;
        const { alternatives, reason } = swapAnswerSchema.parse(
          findAlternatives(swapRequestFor(day, stop.order), index),
        );
        const isSameKind = alternatives.map(({ kind }) => kind === stop.kind);
        expect(isSameKind, label).toEqual(isSameKind.toSorted().reverse());
        expect(reason === null, label).toBe(alternatives.length > 0);
        for (const alternative of alternatives) {
          const site = sites.find(({ id }) => id === alternative.refId)!;
          const swapped = swapStop(day, stop.order, alternative);
          const checks = {
            near: metres(site, stop) <= 3000,
            open: rules.canBegin(site, minutesOf(stop.arrive)),
            isNew: !idsOf(day).includes(site.id),
            isNoSpot: isSpot(site) || !sites.some((other) => isSpot(other) && isSpotInDisguise(site, other)),
            keepsLunch: !(stop.meal && atLunch(minutesOf(stop.arrive))) || feeds(site),
            keepsSpot: swapped.stops.some(({ kind }) => kind === 'fanspot'),
          };
          expect(
            Object.entries(checks).filter(([, holds]) => !holds),
            `${label} for ${site.id}`,
          ).toEqual([]);
          offered++;
        }
      }
    }
    expect(offered).toBeGreaterThan(1000);
  });
});
