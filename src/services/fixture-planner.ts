import { buildPlaceIndex, findAlternatives, planDay, Refusal, type BusOption, type Course, type Day } from '@kfan/core';
import { randomUUID } from 'expo-crypto';
import { ApiError, type PlannerApi } from './planner-api';

export type FixtureMode = 'ok' | 'slow' | 'unreachable' | 'refusing';

const SLOW_MS = 4000;

/** Sample figures, shown under a "Sample data" label. */
function withSampleLiveData(day: Day): Course {
  const { date, startPlaceNames: from, cityNames: to } = day;
  const fetchedAt = new Date().toISOString();
  const bus: BusOption = {
    kind: 'express',
    fromTerminal: from.ko ?? '',
    toTerminal: to.ko ?? '',
    fromNames: from,
    toNames: to,
    runsPerDay: 12,
    firstDep: '06:00',
    lastDep: '22:00',
    firstArr: '08:00',
    rideMin: 120,
    fareKrw: 20_000,
    date,
  };
  return {
    ...day,
    id: randomUUID(),
    status: 'draft',
    savedAt: null,
    sample: true,
    forecast: {
      tempHigh: 8,
      tempLow: -2,
      condition: 'clear',
      precipPct: 10,
      weatherAt: fetchedAt,
      airGrade: 'good',
      airOutlook: null,
      airStatus: 'found',
      airAt: fetchedAt,
      crowd: 'low',
      crowdAt: fetchedAt,
      fetchedAt,
    },
    busStatus: 'found',
    buses: [bus],
    busesBack: [{ ...bus, fromTerminal: bus.toTerminal, toTerminal: bus.fromTerminal, fromNames: to, toNames: from }],
    busDate: date,
    jeju: null,
    viaHub: null,
  };
}

/** The backend's stand-in: courses from the starter places, with fixed live data. Set `mode` to make it misbehave. */
export function createFixturePlanner(): PlannerApi & { mode: FixtureMode } {
  const places = buildPlaceIndex([]);

  async function answer<T>(result: () => T): Promise<T> {
    const { mode } = planner;
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (mode === 'unreachable') throw new ApiError({ kind: 'unreachable' });
    try {
      if (mode === 'refusing') throw new Refusal({ code: 'tooManyRequests', message: 'The fixture refuses.' });
      return result();
    } catch (error) {
      throw error instanceof Refusal ? new ApiError({ kind: 'refused', refusal: error.detail }) : error;
    }
  }

  const planner: ReturnType<typeof createFixturePlanner> = {
    mode: 'ok',
    plan: (request) => answer(() => withSampleLiveData(planDay(request, places))),
    swap: (request) => answer(() => findAlternatives(request, places)),
    rate: () => answer(() => ({ date: '2027-01-04', krwPerUnit: { USD: 1000, EUR: 1250, JPY: 10 } })),
    sendPhoto: () => answer(() => undefined),
  };
  return planner;
}
