import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { catalogue, courseSchema, refusalSchema, searchTitles, type PlanRequest } from '@kfan/core';
import type { LightMyRequestResponse } from 'fastify';
import { expect, onTestFinished } from 'vitest';
import { buildApp, type AppParts } from '../../src/app';
import { createLiveData, type LiveData } from '../../src/live';
import { createLog } from '../../src/log';
import { openDatabase } from '../../src/store/database';

/** 20:00 on 6 January in Los Angeles, when it is already Thursday 7 January in Korea. */
export const NOW = new Date('2027-01-06T20:00:00-08:00');

export const title = searchTitles('hometown cha cha cha')[0]!;

export const request: PlanRequest = {
  titleId: title.id,
  length: 'half',
  startPlaceId: catalogue.startPlaces[0]!.id,
  date: '2027-01-08',
};

/** A folder that is removed when the test ends. */
export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'kfan-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

export function openStore(dataDir = scratchDir()) {
  const db = openDatabase(dataDir);
  onTestFinished(() => void db.close());
  return db;
}

type Options = Partial<Omit<AppParts, 'live'>> & { dataDir?: string; live?: Partial<LiveData> };

/** The real app with no service keys, on a fixed clock. */
export async function testApp({ dataDir = scratchDir(), live: overrides, ...options }: Options = {}) {
  const db = openStore(dataDir);
  const lines: string[] = [];
  const log = createLog('info', { write: (line) => void lines.push(line) });
  const now = () => NOW;
  const live = { ...createLiveData({ db, env: {}, now, log }), ...overrides };
  const defaults = { rateLimit: 0, trustProxy: [], webDir: undefined };
  const app = await buildApp({ db, live, now, log, ...defaults, ...options });
  onTestFinished(async () => {
    await app.close();
    await live.close();
  });

  const post = (changes: object = {}) => app.inject({ method: 'POST', url: '/plan', body: { ...request, ...changes } });
  const plan = async (changes: Partial<PlanRequest> = {}) => courseSchema.parse((await post(changes)).json());
  return { app, db, dataDir, lines, post, plan };
}

/** The status and the refusal, checked against the contract. */
export function refusalOf(response: LightMyRequestResponse) {
  expect(response.headers['content-type']).toContain('application/json');
  return { status: response.statusCode, ...refusalSchema.parse(response.json()).error };
}
