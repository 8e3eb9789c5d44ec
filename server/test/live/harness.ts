import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, buildPlaceIndex, planDay, type Day, type PlanRequest } from '@kfan/core';
import type { TestContext } from 'vitest';
import { createLiveData } from '../../src/live';
import { createCaller } from '../../src/sources/caller';
import { createGateway } from '../../src/sources/gateway';
import { sourceSettings } from '../../src/sources/settings';
import { openDatabase } from '../../src/store/database';
import { startStandIn, type Fault } from '../../stand-in';
import { envelope, type WireRequest } from '../../stand-in/wire';

const REPLIES = new URL('../../../../shared/upstreams/replies/', import.meta.url);

/** The recorded replies are in ../shared, which a user's checkout lacks. Tests that read them are skipped there. */
export const noRecordings = !existsSync(REPLIES);

export function recording(name: string) {
  return JSON.parse(readFileSync(new URL(`${name}.json`, REPLIES), 'utf8'));
}

/** The rows of a recorded reply. Trimmed recordings keep the count of the whole reply, so they are wrapped anew. */
export function recordedRows(name: string): Record<string, unknown>[] {
  const { items } = recording(name).response.body;
  return items.item ?? items;
}

/** Makes a source answer with these rows; undefined leaves a request to the stand-in. */
export function serving(rows: object[] | ((request: WireRequest) => object[] | undefined)): Fault {
  return (request) => {
    const given = Array.isArray(rows) ? rows : rows(request);
    return given && envelope(request, given);
  };
}

/** A Wednesday. */
export const TODAY = '2027-01-06';
export const daysOn = (days: number) => addDays(TODAY, days);

const starterIndex = buildPlaceIndex([]);
const goblin = planDay(
  { titleId: 'goblin', length: 'half', startPlaceId: 'incheon-airport-t2', date: TODAY },
  starterIndex,
);

/** A half day in Gangneung. The live data reads only a day's ids, date and hours, so those can be swapped. */
export function dayOf(changes: Partial<Pick<PlanRequest, 'titleId' | 'startPlaceId' | 'date'>> = {}): Day {
  return { ...goblin, ...changes };
}

/** A stand-in, an empty store and a clock that stands still at a time in Korea. All are removed after the test. */
export async function setUp({ onTestFinished }: TestContext, koreanTime = `${TODAY}T12:30`) {
  let instant = new Date(`${koreanTime}+09:00`);
  const now = () => instant;
  const standIn = await startStandIn({ now });
  const dataDir = mkdtempSync(join(tmpdir(), 'kfan-live-'));
  const db = openDatabase(dataDir);
  const logged: object[] = [];
  const closing = new AbortController();
  const toClose: { close(): Promise<void> }[] = [];

  /** It waits long by default, so that a busy machine does not turn a healthy source into a late one. */
  function startLive(env: Record<string, string> = {}, waitMs = 60_000) {
    const log = { warn: (fields: object) => void logged.push(fields) };
    const live = createLiveData({ db, env: { ...standIn.env, ...env }, now, log, waitMs });
    toClose.push(live);
    return live;
  }

  function clients(env: Record<string, string> = {}) {
    const settings = sourceSettings({ ...standIn.env, ...env });
    const shared = { db, now, signal: closing.signal };
    return {
      gateway: createGateway({ ...shared, endpoint: settings.gateway }),
      bank: createCaller({ ...shared, endpoint: settings.bank }),
    };
  }

  onTestFinished(async () => {
    closing.abort();
    await Promise.all(toClose.map((each) => each.close()));
    await standIn.close();
    db.close();
    rmSync(dataDir, { recursive: true });
  });

  return {
    ...clients(),
    clients,
    standIn,
    db,
    dataDir,
    now,
    setTime: (time: string) => void (instant = new Date(`${time}+09:00`)),
    callsTo: (source: string) => standIn.calls.filter((call) => call.source === source),
    live: startLive(),
    startLive,
    logged,
    toClose,
  };
}
