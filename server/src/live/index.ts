import {
  cityOf,
  inKorea,
  startPlaceById,
  titleById,
  type Day,
  type Forecast,
  type Journey,
  type RateTable,
} from '@kfan/core';
import { createCaller } from '../sources/caller';
import { createGateway } from '../sources/gateway';
import { HOURLY, newestIssue } from '../sources/issues';
import { fetchRates } from '../sources/rate';
import { sourceSettings, type Env } from '../sources/settings';
import type { Db } from '../store/database';
import { createDailySync } from '../sync/daily';
import { holdsSamplePlaces } from '../sync/sample-mark';
import { refreshAir } from './air';
import { asIssued, createCache } from './cache';
import { forecastFor } from './forecast';
import { createMonitor, type Log, type SourceStates } from './health';
import { journeyFor, UNKNOWN_JOURNEY } from './journey';
import type { Lookup } from './lookup';

export { sourceStatesSchema } from './health';

const WAIT_MS = 1500;
const TICK_MS = 60_000;

export type CourseLiveData = Journey & { forecast: Forecast | null; sample: boolean };

export interface LiveData {
  /** Never rejects, and waits at most 1.5 s for all sources together. */
  forCourse(day: Day): Promise<CourseLiveData>;
  rate(): Promise<RateTable | null>;
  health(): SourceStates;
  /** Whether the live data or the stored places come from a stand-in. */
  isSample(): boolean;
  /** Keeps the air tables and the rate fresh, and syncs the places once a day. */
  start(): void;
  /** Ends every call under way. The database can be closed once it resolves. */
  close(): Promise<void>;
}

export interface LiveDataOptions {
  db: Db;
  env: Env;
  now: () => Date;
  log: Log;
  /** The longest that one request waits for all its sources together. */
  waitMs?: number;
}

export function createLiveData({ db, env, now, log, waitMs = WAIT_MS }: LiveDataOptions): LiveData {
  const settings = sourceSettings(env);
  const closing = new AbortController();
  const { signal } = closing;
  const monitor = createMonitor(settings, now, log);
  const cache = createCache({ db, settings, monitor, now, signal, waitMs });
  const gateway = createGateway({ db, endpoint: settings.gateway, now, signal });
  const bank = createCaller({ db, endpoint: settings.bank, now, signal });
  const dailySync = createDailySync({ db, env, now, signal }, monitor);
  const holdsSample = holdsSamplePlaces(db);
  const isSample = (): boolean => settings.sample || holdsSample();
  let timer: NodeJS.Timeout | undefined;

  function newLookup(): Lookup {
    const instant = now();
    return { ...cache.reader(), gateway, now: instant, today: inKorea(instant).date };
  }

  async function forCourse(day: Day): Promise<CourseLiveData> {
    const sample = isSample();
    const title = titleById(day.titleId);
    const start = startPlaceById(day.startPlaceId);
    if (!title || !start) return { ...UNKNOWN_JOURNEY, forecast: null, sample };

    const lookup = settings.gateway.key === null ? null : newLookup();
    const [journey, forecast] = await Promise.all([
      journeyFor(lookup, start, title, day.date),
      lookup && forecastFor(lookup, title, cityOf(title), day),
    ]);
    return { ...journey, forecast, sample };
  }

  async function rate(): Promise<RateTable | null> {
    const lookup = newLookup();
    const issue = newestIssue(HOURLY, lookup.now);
    const fetch = asIssued(() => fetchRates(bank, lookup.today));
    return (await lookup.ask({ source: 'rate', key: 'table', issue, fetch }))?.value ?? null;
  }

  function tick(): void {
    void refreshAir(newLookup());
    void rate();
    dailySync.runIfDue();
    try {
      cache.prune();
    } catch (error) {
      log.warn({ err: error }, 'Old answers of the public data sources could not be removed');
    }
  }

  return {
    forCourse,
    rate,
    health: monitor.states,
    isSample,
    start() {
      if (timer || (settings.gateway.key === null && settings.bank.key === null)) return;
      timer = setInterval(tick, TICK_MS).unref();
      tick();
    },
    async close() {
      clearInterval(timer);
      closing.abort();
      await Promise.all([cache.settled(), dailySync.settled()]);
    },
  };
}
