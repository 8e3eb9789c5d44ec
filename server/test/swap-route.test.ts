import { randomUUID } from 'node:crypto';
import { catalogue, distanceM, swapAnswerSchema, swapRequestFor, swapStop, toMinutes } from '@kfan/core';
import type { SwapRequest } from '@kfan/core';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { createPhotoStore } from '../src/store/photos';
import { createPlaceStore } from '../src/store/places';
import { NOW, refusalOf, request, testApp } from './support/app';
import { offeredTestCafe, spot, testCafe } from './support/places';

function get(app: FastifyInstance, { exclude, ...rest }: Partial<SwapRequest>) {
  return app.inject({ url: '/swap', query: { ...rest, ...(exclude && { exclude: exclude.join(',') }) } });
}

async function swap(app: FastifyInstance, query: Partial<SwapRequest>) {
  return swapAnswerSchema.parse((await get(app, query)).json());
}

const query = { titleId: request.titleId, refId: spot.id, date: request.date, arrive: '10:00' };

test('acceptance check 3: swapping stop 2 replaces it and recalculates the later times', async () => {
  const { app, db, plan } = await testApp();
  const second = (await plan()).stops[1]!;
  // Too far off to be planned, and far enough that the later times must move.
  createPlaceStore(db).upsert([
    testCafe({ kind: second.kind === 'restaurant' ? 'restaurant' : 'cafe', lat: second.lat + 0.02, lng: second.lng }),
  ]);
  const course = await plan();

  const { alternatives } = await swap(app, swapRequestFor(course, 2));
  expect(alternatives.length).toBeGreaterThan(0);
  for (const alternative of alternatives) {
    expect(distanceM(course.stops[1]!, alternative)).toBeLessThanOrEqual(3000);
    expect(course.stops.map(({ refId }) => refId)).not.toContain(alternative.refId);
  }

  const farthest = alternatives.reduce((a, b) => (a.distanceM > b.distanceM ? a : b));
  const { stops } = swapStop(course, 2, farthest);
  expect(stops.map(({ refId }) => refId)).toEqual(course.stops.map(({ refId }) => refId).with(1, farthest.refId));
  expect(stops[2]!.arrive).not.toBe(course.stops[2]!.arrive);
  for (const [before, next] of stops.slice(1).entries()) {
    const { arrive, stayMin, travelToNextMin } = stops[before]!;
    expect(toMinutes(next.arrive)).toBe(toMinutes(arrive) + stayMin + travelToNextMin! + next.waitMin);
  }
});

test("acceptance check 4: a course's only fan spot is offered no filler, whether or not the client asks for that", async () => {
  const { app, db, plan } = await testApp();
  const single = catalogue.titles.find(({ spotIds }) => spotIds.length === 1)!;
  const course = await plan({ titleId: single.id });
  const { order, lat, lng } = course.stops.find(({ kind }) => kind === 'fanspot')!;
  createPlaceStore(db).upsert([testCafe({ lat, lng })]);

  const { only, ...unasked } = swapRequestFor(course, order);
  for (const sent of [{ ...unasked, only }, unasked]) {
    expect(await swap(app, sent)).toEqual({ alternatives: [], reason: 'lastFanSpot' });
  }
});

test('an alternative has its approved fan photos', async () => {
  const { app, db } = await testApp();
  const pairs = catalogue.spots.flatMap((a) => catalogue.spots.map((b) => [a, b] as const));
  const [old, other] = pairs.find(
    ([a, b]) => a !== b && a.titleId === b.titleId && distanceM(a, b) < 2000 && !a.venue && !b.venue && !b.restDays,
  )!;
  const photos = createPhotoStore(db);
  const id = randomUUID();
  photos.add({ id, installId: id, spotId: other.id, jpeg: Buffer.from('jpeg'), receivedAt: NOW.toISOString() });
  photos.approve(id);

  const { alternatives } = await swap(app, {
    ...query,
    titleId: old.titleId,
    refId: old.id,
    arrive: '14:00',
    only: 'fanspot',
  });
  const offered = alternatives.find(({ refId }) => refId === other.id)!;
  expect(offered.photos.slice(0, 2).map(({ url }) => url)).toContain(`/photos/${id}`);
});

test("an imported photo's address is one that a phone will load", async () => {
  const { app, db } = await testApp();
  const photo = { url: 'http://tong.visitkorea.or.kr/1.jpg', credit: 'KTO', licence: null };
  createPlaceStore(db).upsert([testCafe({ photos: [photo] })]);
  const cafe = (await offeredTestCafe(app))!;
  expect(cafe.photos).toEqual([{ ...photo, url: 'https://tong.visitkorea.or.kr/1.jpg' }]);
});

test.each([
  ['titleId', 'nothing', 'unknownId'],
  ['refId', 'nothing', 'unknownId'],
  ['date', '2027-01-06', 'dateOutOfRange'],
  ['arrive', '25:00', 'invalidRequest'],
  ['only', 'hotel', 'invalidRequest'],
  ['exclude', Array(65).fill('1'), 'invalidRequest'],
])('names %s when it is wrong', async (field, value, code) => {
  const { app } = await testApp();
  expect(refusalOf(await get(app, { ...query, [field]: value }))).toMatchObject({ code, field });
});
