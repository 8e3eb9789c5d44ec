import { buildPlaceIndex, catalogue, courseSchema, planDay, plannableDates, toMinutes } from '@kfan/core';
import { describe, expect, test, vi } from 'vitest';
import { createPlaceStore } from '../src/store/places';
import { NOW, openStore, refusalOf, request, testApp } from './support/app';
import { offeredTestCafe, testCafe } from './support/places';

describe('POST /plan', () => {
  test('answers a timed half day from the starter places, with no key and no network', async () => {
    const { plan } = await testApp();
    const course = await plan();

    expect(course).toMatchObject({ ...request, status: 'draft', savedAt: null, sample: false, buses: [] });
    expect(course.stops.length).toBeGreaterThanOrEqual(4);
    expect(course.stops.length).toBeLessThanOrEqual(5);
    expect(course.stops.some((stop) => stop.refType === 'fanspot')).toBe(true);
    course.stops.slice(1).forEach((next, before) => {
      const { arrive, stayMin, travelToNextMin } = course.stops[before]!;
      expect(toMinutes(next.arrive)).toBe(toMinutes(arrive) + stayMin + travelToNextMin! + next.waitMin);
    });
  });

  test("answers the planner's day unchanged, under a new id each time", async () => {
    const { plan } = await testApp();
    const options = { length: 'full', seed: 7, startTime: '09:30' } as const;
    const [first, second] = [await plan(options), await plan(options)];

    expect(first).toMatchObject(planDay({ ...request, ...options }, buildPlaceIndex([])));
    expect(second).toEqual({ ...first, id: second.id });
    expect(second.id).not.toBe(first.id);
  });

  test('plans every title on every day, or names a day that works', async () => {
    const { post } = await testApp();
    for (const { id: titleId } of catalogue.titles) {
      for (const date of plannableDates(NOW).slice(0, 7)) {
        const response = await post({ titleId, date });
        if (response.statusCode === 200) {
          expect(courseSchema.parse(response.json()), 'nothing beyond the contract').toEqual(response.json());
          continue;
        }
        const { nextDate, ...refusal } = refusalOf(response);
        expect(refusal, `${titleId} ${date}`).toMatchObject({ status: 422, code: 'allSpotsClosed' });
        expect(nextDate! > date, `${titleId} ${date}`).toBe(true);
      }
    }
  });

  test("counts the date window from Korea's today", async () => {
    const { post } = await testApp();
    for (const date of ['2027-01-07', '2027-01-17']) expect((await post({ date })).statusCode).toBe(200);
    for (const date of ['2027-01-06', '2027-01-18']) {
      expect(refusalOf(await post({ date }))).toEqual({
        status: 422,
        code: 'dateOutOfRange',
        field: 'date',
        message: 'date must be from 2027-01-07 (today in Korea) to 2027-01-17.',
      });
    }
  });

  test.each([
    ['titleId', 'no-such-title', 404, 'unknownId'],
    ['titleId', '__proto__', 404, 'unknownId'],
    ['titleId', undefined, 400, 'invalidRequest'],
    ['startPlaceId', 'constructor', 404, 'unknownId'],
    ['length', 'week', 400, 'invalidRequest'],
    ['date', '2027-02-30', 400, 'invalidRequest'],
    ['date', '08/01/2027', 400, 'invalidRequest'],
    ['startTime', '06:59', 400, 'invalidRequest'],
    ['seed', -1, 400, 'invalidRequest'],
    ['avoid', Array(65).fill('1'), 400, 'invalidRequest'],
    ['avoid', [7], 400, 'invalidRequest'],
  ])('names the field when %s is wrong (%#)', async (field, value, status, code) => {
    const { post } = await testApp();
    expect(refusalOf(await post({ [field]: value }))).toMatchObject({ status, code, field });
  });

  test.each([
    ['malformed JSON', 'application/json', '{"titleId":', 400, 'body'],
    ['an empty body', 'application/json', '', 400, 'body'],
    ['a list', 'application/json', '[]', 400, 'body'],
    ['an oversized body', 'application/json', `"${'x'.repeat(20_000)}"`, 413, 'body'],
    ['a form', 'application/x-www-form-urlencoded', JSON.stringify(request), 415, 'Content-Type'],
  ])('refuses %s', async (_, type, body, status, field) => {
    const { app } = await testApp();
    const response = await app.inject({ method: 'POST', url: '/plan', headers: { 'content-type': type }, body });
    expect(refusalOf(response)).toMatchObject({ status, field, message: expect.stringContaining(field) });
  });

  test("sees another connection's new and withdrawn places without a restart", async () => {
    const { app, dataDir } = await testApp();
    const other = createPlaceStore(openStore(dataDir));
    expect(await offeredTestCafe(app)).toBeUndefined();

    other.upsert([testCafe()]);
    expect(await offeredTestCafe(app)).toMatchObject({ names: { en: 'Test Cafe' } });
    expect((await app.inject('/health')).json().places).toBe(1);

    other.upsert([{ ...testCafe(), withdrawn: true }]);
    await vi.waitFor(async () => expect(await offeredTestCafe(app)).toBeUndefined(), { timeout: 60_000 });
  });

  test('hides a fault of ours from the client, and logs it', async () => {
    const { post, lines } = await testApp({ live: { forCourse: () => Promise.reject(new Error('inner detail')) } });
    const response = await post();

    expect(refusalOf(response)).toMatchObject({ status: 500, code: 'internal' });
    expect(response.body).not.toContain('inner detail');
    expect(lines.join()).toContain('inner detail');
  });
});
