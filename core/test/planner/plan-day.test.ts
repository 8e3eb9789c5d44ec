import { expect, it } from 'vitest';
import { Refusal, addDays, buildPlaceIndex, canVisit, catalogue, cityOf, planDay, terminalOf } from '../../src';
import type { PlanRequest } from '../../src';
import { MONDAY, TUESDAY } from './support/world';

const index = buildPlaceIndex([]);
const title = catalogue.titles[0];
const request: PlanRequest = {
  titleId: title.id,
  startPlaceId: catalogue.startPlaces[0].id,
  length: 'half',
  date: TUESDAY,
};

function refusalOf(changes: Partial<PlanRequest>) {
  try {
    planDay({ ...request, ...changes }, index);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.detail;
    throw error;
  }
}

it('heads the day with all that a saved course needs to show', () => {
  expect(planDay(request, index)).toMatchObject({
    ...{ ...request, startTime: '10:00', seed: 0, titleNames: title.names, cityNames: cityOf(title).names },
    terminal: { names: terminalOf(title).names, lat: terminalOf(title).lat },
  });
  expect(planDay({ ...request, length: 'full' }, index).startTime).toBe('09:00');
});

it.each(['titleId', 'startPlaceId'])('names an unknown %s', (field) => {
  expect(refusalOf({ [field]: 'nope' })).toMatchObject({ code: 'unknownId', field });
});

it('refuses exactly the dates that canVisit rules out, and names the next that works', () => {
  let refused = 0;
  for (const other of catalogue.titles) {
    for (const startTime of ['10:00', '15:00']) {
      const refusal = refusalOf({ titleId: other.id, date: MONDAY, startTime });
      expect(refusal === null).toBe(canVisit(other, MONDAY, 'half', startTime));
      if (!refusal) continue;
      const next = [1, 2, 3, 4, 5, 6]
        .map((days) => addDays(MONDAY, days))
        .find((date) => canVisit(other, date, 'half', startTime));
      expect(refusal).toMatchObject({ code: 'allSpotsClosed', nextDate: next });
      expect(refusalOf({ titleId: other.id, date: next, startTime })).toBeNull();
      refused++;
    }
  }
  expect(refused).toBeGreaterThan(0);
});

it('gives the same day whatever was planned before', () => {
  const fresh = planDay({ ...request, seed: 3 }, buildPlaceIndex([]));
  planDay({ ...request, length: 'full', seed: 8, avoid: fresh.stops.map(({ refId }) => refId) }, index);
  expect(planDay({ ...request, seed: 3 }, index)).toEqual(fresh);
});
