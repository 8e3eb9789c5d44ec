import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { catalogue } from '@kfan/core';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { toLine } from '../src/place-file/line';
import { DATABASE_FILE, isBusy } from '../src/store/database';
import { createPhotoStore } from '../src/store/photos';
import { createPlaceStore } from '../src/store/places';
import { openStore, scratchDir } from './support/app';
import { kfan, serve, standIn, start } from './support/kfan';
import { noise, photoForm, upload } from './support/photos';
import { testCafe, writeLines } from './support/places';

/** Sends an upload's headers, and resolves once the server is waiting for its body. */
async function beginUpload(url: string, id: string) {
  const { headers, body } = await upload(await noise(200), { id });
  const request = httpRequest(`${url}/photos`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  request.on('error', () => {});
  await once(request, 'continue');
  return { request, body };
}

/** A trigger that never ends. */
function stallAfter(event: string) {
  return `CREATE TRIGGER stall AFTER ${event} BEGIN
    SELECT count(*) FROM (WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT i FROM n); END`;
}

test('kill -9 in the middle of an import leaves the store whole and as it was', async () => {
  const dir = scratchDir();
  const db = openStore(dir);
  const store = createPlaceStore(db);
  store.upsert([testCafe()]);
  // The last row's insert never ends, so the kill is certain to land inside the transaction.
  db.exec(stallAfter(`INSERT ON places WHEN new.content_id = 'test-5000'`));
  const cafes = Array.from({ length: 5000 }, (_, n) =>
    testCafe({ contentId: `test-${n + 1}`, address: 'x'.repeat(5000) }),
  );
  const file = writeLines(dir, cafes.map(toLine));

  const { child, ended } = start(dir, ['places', 'import', file]);
  const uncommitted = () => statSync(join(dir, `${DATABASE_FILE}-wal`)).size;
  await vi.waitFor(() => expect(uncommitted()).toBeGreaterThan(1e6), { timeout: 60_000 });
  child.kill('SIGKILL');
  expect((await ended).signal).toBe('SIGKILL');

  expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect([...store.all()]).toEqual([testCafe()]);
  db.exec('DROP TRIGGER stall');
  expect((await kfan(dir, 'places', 'import', file)).code).toBe(0);
  expect(store.count()).toBe(5000);
});

test("kill -9 in the middle of a sync's commit keeps none of it, and the next sync makes up for it", async () => {
  const [dir, { env }] = [scratchDir(), await standIn()];
  const db = openStore(dir);
  const store = createPlaceStore(db);
  db.exec(stallAfter('INSERT ON sync_steps WHEN EXISTS (SELECT 1 FROM places)'));

  const { child, ended } = start(dir, ['places', 'sync'], env);
  function isStalled() {
    try {
      db.exec('BEGIN IMMEDIATE; ROLLBACK');
    } catch (error) {
      return isBusy(error);
    }
  }
  await vi.waitUntil(isStalled, { timeout: 120_000 });
  child.kill('SIGKILL');
  expect((await ended).signal).toBe('SIGKILL');

  expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect([store.count(), db.prepare('SELECT * FROM sync_listings').all()]).toEqual([0, []]);
  db.exec('DROP TRIGGER stall');
  expect((await start(dir, ['places', 'sync'], env).ended).code).toBe(0);
  expect(catalogue.starterPlaces.filter(({ contentId }) => !store.get(contentId))).toEqual([]);
});

test('kill -9 in the middle of uploads loses no acknowledged photo and keeps no partial one', async () => {
  const dir = scratchDir();
  const { url, child, ended } = await serve(dir, { KFAN_RATE_LIMIT: '0' });
  const jpeg = await noise(600);
  const halfSent = await beginUpload(url, randomUUID());
  halfSent.request.write(halfSent.body.subarray(0, 2000));

  const acknowledged: string[] = [];
  async function keepSending() {
    for (;;) {
      const id = randomUUID();
      const response = await fetch(`${url}/photos`, { method: 'POST', body: photoForm(jpeg, { id }) }).catch(
        () => null,
      );
      if (response?.status !== 202) return;
      if (acknowledged.push(id) === 10) child.kill('SIGKILL');
    }
  }
  await Promise.all([keepSending(), keepSending(), keepSending(), keepSending()]);
  expect((await ended).signal).toBe('SIGKILL');

  const db = openStore(dir);
  const store = createPhotoStore(db);
  const stored = store.list('pending').map(({ id }) => id);
  expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  for (const id of stored) expect(await sharp(store.jpeg(id, 'pending')).raw().toBuffer()).toHaveLength(600 * 600 * 3);
});

test('SIGTERM finishes the request in flight, closes the store and exits with 0', async () => {
  const dir = scratchDir();
  const { url, child, ended } = await serve(dir);
  const id = randomUUID();
  const { request, body } = await beginUpload(url, id);

  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 60_000 });
  request.end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];

  expect(response.statusCode).toBe(202);
  expect((await ended).code).toBe(0);
  expect(existsSync(join(dir, `${DATABASE_FILE}-wal`))).toBe(false);
  expect(createPhotoStore(openStore(dir)).find(id)?.status).toBe('pending');
});

test('SIGTERM ends the calls to hanging public services, and answers the request that waits for one', async () => {
  const service = await standIn();
  for (const source of ['tourism', 'air', 'rate'] as const) service.setFault(source, 'hang');
  const { url, child, ended } = await serve(scratchDir(), service.env);
  const sources = () => new Set(service.calls.map(({ source }) => source));
  await vi.waitUntil(() => sources().size === 3, { timeout: 60_000 });
  const waiting = httpRequest(`${url}/rate`, { headers: { expect: '100-continue' } }).end();
  const answered = once(waiting, 'response');
  await once(waiting, 'continue');

  child.kill('SIGTERM');
  expect((await answered)[0].statusCode).toBe(503);
  const { code, stderr } = await ended;
  expect([code, stderr.includes('failing')]).toEqual([0, false]);
});

test('SIGTERM does not wait for ever on a client that has stalled', async () => {
  const { url, child, ended } = await serve(scratchDir());
  await beginUpload(url, randomUUID());
  child.kill('SIGTERM');
  expect((await ended).code).toBe(0);
});
