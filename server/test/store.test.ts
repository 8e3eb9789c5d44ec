import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FAN_CREDIT } from '@kfan/core';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DATABASE_FILE, openDatabase, type Db } from '../src/store/database';
import { createPhotoStore } from '../src/store/photos';
import { createPlaceStore } from '../src/store/places';
import { openStore, scratchDir, testApp } from './support/app';
import { kfan } from './support/kfan';
import { testCafe } from './support/places';

describe('opening', () => {
  test('several processes may create the same store at once', async () => {
    const dir = scratchDir();
    const results = await Promise.all(Array.from({ length: 4 }, () => kfan(dir, 'photos', 'list')));
    expect(results.map(({ code, stderr }) => [code, stderr])).toEqual(Array(4).fill([0, '']));
  });

  test('refuses a store that a newer release wrote', () => {
    const dir = scratchDir();
    openStore(dir).pragma('user_version = 99');
    expect(() => openDatabase(dir)).toThrow(/format version 99.*Upgrade kfan/);
  });
});

describe('places', () => {
  test('an upsert that fails part-way changes nothing', () => {
    const store = createPlaceStore(openStore());
    expect(() => store.upsert([testCafe(), testCafe({ contentId: 'test-2', lat: NaN })])).toThrow();
    expect(store.count()).toBe(0);
  });

  test("the revision moves with another connection's changes, and only with real ones", () => {
    const dir = scratchDir();
    const [reader, writer] = [createPlaceStore(openStore(dir)), createPlaceStore(openStore(dir))];
    const moved = [testCafe(), testCafe(), testCafe({ hours: null })].map((place) => {
      const before = reader.revision();
      writer.upsert([place]);
      return reader.revision() !== before;
    });
    expect(moved).toEqual([true, false, true]);
  });

  test('overlapping boxes give each place on offer once', () => {
    const store = createPlaceStore(openStore());
    const at = (contentId: string, lat: number, lng: number) => testCafe({ contentId, lat, lng });
    store.upsert([
      at('in', 36, 129),
      at('north', 38, 129),
      at('west', 36, 127),
      { ...at('gone', 36, 129), withdrawn: true },
    ]);
    const box = { minLat: 35, maxLat: 37, minLng: 128, maxLng: 130 };
    expect([...store.within([box, box])]).toEqual([at('in', 36, 129)]);
  });

  test('finds exactly the places inside boxes that overlap, edges included', () => {
    const store = createPlaceStore(openStore());
    const grid = Array.from({ length: 100 }, (_, n) =>
      testCafe({ contentId: `${100 + n}`, lat: Math.floor(n / 10), lng: n % 10 }),
    );
    store.upsert(grid);
    const [edge, side] = [fc.nat(8), fc.integer({ min: 1, max: 5 })];
    const box = fc
      .tuple(edge, edge, side, side)
      .map(([minLat, minLng, tall, wide]) => ({ minLat, minLng, maxLat: minLat + tall, maxLng: minLng + wide }));
    const property = fc.property(fc.array(box, { maxLength: 6 }), (boxes) => {
      const inside = grid.filter(({ lat, lng }) =>
        boxes.some((each) => lat >= each.minLat && lat <= each.maxLat && lng >= each.minLng && lng <= each.maxLng),
      );
      expect(Array.from(store.within(boxes), ({ contentId }) => contentId).sort()).toEqual(
        inside.map(({ contentId }) => contentId),
      );
    });
    fc.assert(property, { seed: 20270106 });
  });
});

describe('a version 1 database', () => {
  const APPROVED = '00000000-0000-4000-8000-000000000002';

  function restoreSample() {
    const dataDir = scratchDir();
    const db = new Database(join(dataDir, DATABASE_FILE));
    db.exec(readFileSync(new URL('samples/database-v1.sql', import.meta.url), 'utf8')).close();
    return dataDir;
  }

  test('opens whole, and serves its places and photos', async () => {
    const { app, db, plan } = await testApp({ dataDir: restoreSample() });
    const places = createPlaceStore(db);
    const photos = createPhotoStore(db);

    expect(places.get('test-1')).toEqual(testCafe({ lat: expect.any(Number), lng: expect.any(Number) }));
    expect(places.get('test-2')).toMatchObject({ withdrawn: true, hours: null, names: { ja: '試験' } });
    expect((['pending', 'approved', 'rejected'] as const).map((status) => photos.list(status).length)).toEqual([
      1, 1, 1,
    ]);
    expect(await sharp((await app.inject(`/photos/${APPROVED}`)).rawPayload).metadata()).toMatchObject({ width: 8 });

    for (const table of ['live_answers', 'live_calls', 'sync_listings', 'sync_steps', 'sync_state']) {
      expect(db.prepare(`SELECT count(*) FROM ${table}`).pluck().get(), table).toBeGreaterThan(0);
    }
    const { stops } = await plan();
    expect(stops.find(({ refId }) => refId === photos.find(APPROVED)!.spotId)!.photos).toContainEqual({
      url: `/photos/${APPROVED}`,
      credit: FAN_CREDIT,
      licence: null,
    });
  });

  test('ends up with the schema of a new one, so a changed table needs a migration', () => {
    const schemaOf = (db: Db) =>
      db
        .prepare<[], string>('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name')
        .pluck()
        .all()
        .map((sql) => sql.replace(/--.*/g, '').replace(/\s+/g, ' '));
    expect(schemaOf(openStore(restoreSample()))).toEqual(schemaOf(openStore()));
  });
});
