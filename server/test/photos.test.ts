import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FAN_CREDIT, MAX_PHOTO_BYTES } from '@kfan/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_PENDING, MAX_PENDING_PER_INSTALL } from '../src/photos/receive';
import { withPhotoStrip } from '../src/photos/strip';
import type { Db } from '../src/store/database';
import { createPhotoStore, MAX_FAN_PHOTOS } from '../src/store/photos';
import { NOW, refusalOf, testApp } from './support/app';
import { kfan } from './support/kfan';
import { noise, picture, upload } from './support/photos';
import { spot } from './support/places';

const jpeg = await picture().jpeg().toBuffer();

/** As a phone held upright saves it: the pixels lie on their side, and a tag says to turn them. Red is the top. */
async function sidewaysWithGps() {
  const left = await picture(1200, 1200, 'red').png().toBuffer();
  return picture(2400, 1200, 'blue')
    .composite([{ input: left, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'TestPhone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 4/1 0/1' } })
    .jpeg()
    .toBuffer();
}

function queue(db: Db, count: number, installId?: string) {
  const store = createPhotoStore(db);
  const ids = Array.from({ length: count }, () => randomUUID());
  db.transaction(() =>
    ids.forEach((id, second) => {
      const receivedAt = new Date(NOW.getTime() + second * 1000).toISOString();
      store.add({ id, installId: installId ?? randomUUID(), spotId: spot.id, jpeg, receivedAt });
    }),
  )();
  return ids;
}

function onDisk(dataDir: string, bytes: string | Buffer) {
  return readdirSync(dataDir).some((name) => readFileSync(join(dataDir, name)).includes(bytes));
}

test('a sideways photo with GPS tags, sent twice and approved, is in a new course once, upright and bare', async () => {
  const { app, dataDir, plan } = await testApp();
  const original = await sidewaysWithGps();
  const tags = await sharp(original).metadata();
  expect(tags).toMatchObject({ orientation: 6, width: 2400 });
  expect(tags.exif!.includes(Buffer.from([0x25, 0x88])), 'the GPS tag').toBe(true);

  const id = randomUUID();
  const url = `/photos/${id}`;
  const strip = async () => (await plan()).stops.find((stop) => stop.refId === spot.id)!.photos;
  for (const sentId of [id, id.toUpperCase()]) {
    const response = await app.inject(await upload(original, { id: sentId }));
    expect([response.statusCode, response.json()]).toEqual([202, { id: sentId }]);
  }
  expect(JSON.parse((await kfan(dataDir, 'photos', 'list', '--json')).stdout)).toEqual([
    { id, spotId: spot.id, status: 'pending', receivedAt: NOW.toISOString() },
  ]);
  expect(refusalOf(await app.inject(url)).status).toBe(404);
  expect(JSON.stringify(await strip())).not.toContain(id);

  expect((await kfan(dataDir, 'photos', 'approve', id)).code).toBe(0);

  expect((await strip()).filter((photo) => photo.url === url)).toEqual([{ url, credit: FAN_CREDIT, licence: null }]);
  const served = await app.inject(url);
  expect(served.headers['content-type']).toBe('image/jpeg');
  const { width, height, exif, xmp, iptc, icc, orientation } = await sharp(served.rawPayload).metadata();
  expect({ width, height, exif, xmp, iptc, icc, orientation }).toEqual({ width: 800, height: 1600 });
  const [red, , blue] = await sharp(served.rawPayload)
    .extract({ left: 700, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect([red! > 200, blue! < 50]).toEqual([true, true]);
  expect(onDisk(dataDir, 'TestPhone')).toBe(false);
});

describe('review', () => {
  test('approving erases the installId from the disk', async () => {
    const { app, db, dataDir } = await testApp();
    const [id, installId] = [randomUUID(), randomUUID()];
    await app.inject(await upload(jpeg, { id, installId }));
    expect(onDisk(dataDir, installId)).toBe(true);

    createPhotoStore(db).approve(id);
    expect(onDisk(dataDir, installId)).toBe(false);
  });

  test.each(['pending', 'approved'] as const)('rejecting a %s photo erases it for good', async (status) => {
    const { app, db, dataDir, plan } = await testApp();
    const store = createPhotoStore(db);
    const [id, installId] = [randomUUID(), randomUUID()];
    const sent = await upload(await noise(300), { id, installId });
    await app.inject(sent);
    if (status === 'approved') store.approve(id);
    const excerpt = store.jpeg(id, status)!.subarray(-64);
    expect(onDisk(dataDir, excerpt)).toBe(true);

    store.reject(id);
    expect((await app.inject(sent)).statusCode).toBe(202);
    store.approve(id);

    expect([onDisk(dataDir, excerpt), onDisk(dataDir, installId)]).toEqual([false, false]);
    expect(store.list('pending')).toEqual([]);
    expect((await app.inject(`/photos/${id}`)).statusCode).toBe(404);
    expect(JSON.stringify(await plan())).not.toContain(id);
  });

  test("the newest approved photos come right behind a spot's first public photo", async () => {
    const { db, plan } = await testApp();
    const stop = (await plan()).stops.find(({ refId }) => refId === spot.id)!;
    const store = createPhotoStore(db);
    const ids = queue(db, MAX_FAN_PHOTOS + 1);
    ids.forEach(store.approve);
    const photos = ['a', 'b', 'c'].map((url) => ({ url, credit: '', licence: null }));

    const fans = ids
      .slice(1)
      .reverse()
      .map((id) => `/photos/${id}`);
    expect(withPhotoStrip({ ...stop, photos }, store).photos.map(({ url }) => url)).toEqual(['a', ...fans, 'b', 'c']);
  });

  test('kfan photos shows, rejects, and explains an id that it cannot use', async () => {
    const { db, dataDir } = await testApp();
    const [id] = queue(db, 1);
    expect((await kfan(dataDir, 'photos', 'list')).stdout).toContain(`${id}  ${NOW.toISOString()}  ${spot.id}`);
    expect((await kfan(dataDir, 'photos', 'show', id!, '--out', 'look.jpg')).stdout).toContain('pending');
    expect(readFileSync(join(dataDir, 'look.jpg'))).toEqual(jpeg);

    expect((await kfan(dataDir, 'photos', 'reject', id!)).code).toBe(0);
    const [again, unknown] = await Promise.all([id!, 'nope'].map((typed) => kfan(dataDir, 'photos', 'approve', typed)));
    expect(again).toMatchObject({ code: 1, stderr: expect.stringContaining('was rejected') });
    expect(unknown).toMatchObject({ code: 1, stderr: expect.stringContaining('No photo has the id "nope"') });
  });
});

describe('POST /photos', () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const padded = (bytes: number) => Buffer.concat([jpeg], bytes);

  test.each([
    ['text', async () => upload(Buffer.from('hello')), 415, 'notAnImage', 'photo'],
    ['an empty file', async () => upload(Buffer.alloc(0)), 415, 'notAnImage', 'photo'],
    ['an SVG', async () => upload(svg), 415, 'notAnImage', 'photo'],
    ['half a JPEG', async () => upload((await noise(300)).subarray(0, 9000)), 415, 'notAnImage', 'photo'],
    ['a byte over 2 MB', async () => upload(padded(MAX_PHOTO_BYTES + 1)), 413, 'tooLarge', 'photo'],
    ['far over 2 MB', async () => upload(padded(MAX_PHOTO_BYTES * 3)), 413, 'tooLarge', 'photo'],
    ['too many pixels', async () => upload(await picture(4097, 4096).png().toBuffer()), 422, 'tooManyPixels', 'photo'],
    ['no photo', async () => upload(undefined), 400, 'invalidRequest', 'photo'],
    ['an unknown spot', async () => upload(jpeg, { spotId: 'nowhere' }), 404, 'unknownId', 'spotId'],
    ['an id that is no UUID', async () => upload(jpeg, { id: '../1' }), 400, 'invalidRequest', 'id'],
    ['no installId', async () => upload(jpeg, { installId: undefined }), 400, 'invalidRequest', 'installId'],
    ['JSON', async () => ({ method: 'POST' as const, url: '/photos', body: {} }), 400, 'invalidRequest', 'body'],
  ])('refuses %s and stores nothing', async (_, request, status, code, field) => {
    const { app, db } = await testApp();
    expect(refusalOf(await app.inject(await request()))).toMatchObject({ status, code, field });
    expect(createPhotoStore(db).list('pending')).toEqual([]);
  });

  test('takes exactly 2 MB, PNG and WebP', async () => {
    const { app } = await testApp();
    for (const photo of [
      padded(MAX_PHOTO_BYTES),
      await picture().png().toBuffer(),
      await picture().webp().toBuffer(),
    ]) {
      expect((await app.inject(await upload(photo))).statusCode).toBe(202);
    }
  });

  test('stores the same id once when it arrives twice at the same time', async () => {
    const { app, db } = await testApp();
    const sent = await upload(jpeg);
    const responses = await Promise.all([app.inject(sent), app.inject(sent)]);
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([202, 202]);
    expect(createPhotoStore(db).list('pending')).toHaveLength(1);
  });

  test('caps the photos waiting from one install', async () => {
    const { app, db } = await testApp();
    const installId = randomUUID();
    queue(db, MAX_PENDING_PER_INSTALL, installId);
    expect(refusalOf(await app.inject(await upload(jpeg, { installId }))).code).toBe('tooManyRequests');
    expect((await app.inject(await upload(jpeg))).statusCode).toBe(202);
  });

  test('caps the queue, even against a burst, yet acknowledges a resend and reopens after a review', async () => {
    const { app, db } = await testApp();
    const [id] = queue(db, MAX_PENDING - 1);
    const burst = await Promise.all([await upload(jpeg), await upload(jpeg)].map((sent) => app.inject(sent)));
    expect(burst.map(({ statusCode }) => statusCode).sort()).toEqual([202, 429]);
    expect(refusalOf(await app.inject(await upload(jpeg))).code).toBe('queueFull');
    expect((await app.inject(await upload(jpeg, { id }))).statusCode).toBe(202);

    createPhotoStore(db).reject(id!);
    expect((await app.inject(await upload(jpeg))).statusCode).toBe(202);
  });
});
