import { courseSchema, type Course } from '@kfan/core';
import { describe, expect, test, type TestContext } from 'vitest';
import { startServer } from '../../src/server';
import type { Fault, FaultTarget } from '../../stand-in';
import { daysOn, setUp } from './harness';

/** The whole server against the stand-in. The tourism service is quiet unless it is the one under test. */
async function serve(t: TestContext, source: FaultTarget, fault: Fault | null) {
  const { standIn, dataDir, now, toClose } = await setUp(t);
  standIn.setFault('tourism', 'hang');
  standIn.setFault(source, fault);
  const env = { ...standIn.env, KFAN_DATA_DIR: dataDir, PORT: '0', KFAN_LOG: 'silent' };
  const server = await startServer({ env, now });
  toClose.push(server);

  async function plan(days: number, titleId = 'goblin'): Promise<Course> {
    const body = JSON.stringify({ titleId, length: 'half', startPlaceId: 'incheon-airport-t1', date: daysOn(days) });
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(`${server.url}/plan`, { method: 'POST', headers, body });
    expect(reply.status).toBe(200);
    return courseSchema.parse(await reply.json());
  }
  return { plan, get: (path: string) => fetch(server.url + path) };
}

function partsOf({ forecast, busStatus, stops }: Course) {
  return {
    stops: stops.length >= 4,
    weather: forecast?.tempHigh != null,
    air: forecast?.airStatus,
    crowd: forecast?.crowd != null,
    buses: busStatus,
  };
}

const INTACT = { stops: true, weather: true, air: 'found', crowd: true, buses: 'found', rate: true };
const FALLBACKS = {
  tourism: {},
  buses: { buses: 'unavailable' },
  weather: { weather: false },
  air: { air: 'unavailable' },
  crowd: { crowd: false },
  rate: { rate: false },
};
const FAULTS = ['hang', 'refuseGateway', 'refuseXml', 'garbage', 'empty'] as const;

/** A hanging source never answers, so a course proves the deadline. bench/live.ts times it. */
describe.for(Object.entries(FALLBACKS))('with %s failing', ([source, fallback]) => {
  test.concurrent.for(FAULTS)('by %s, /plan answers with the other parts intact', async (fault, t) => {
    const { plan, get } = await serve(t, source as FaultTarget, fault);
    const parts = async () => {
      const [near, far, rate] = await Promise.all([plan(1), plan(5), get('/rate')]);
      return [near, far].map((course) => ({ ...partsOf(course), rate: rate.ok }));
    };
    // On a busy machine a healthy source can miss the first request's deadline too.
    await t.expect.poll(parts, { timeout: 15_000 }).toEqual(Array(2).fill({ ...INTACT, ...fallback }));
  });
});

test('the server syncs by itself, and a fan spot then has three photos that load', async (t) => {
  const { plan, get } = await serve(t, 'tourism', null);
  const health = async () => (await get('/health')).json();
  await t.expect
    .poll(health, { timeout: 100_000, interval: 250 })
    .toMatchObject({ sample: true, sources: { tourism: { state: 'ok' } } });

  const samplePhotos = async () => {
    const spot = (await plan(1)).stops.find((stop) => stop.refId === 'jumunjin-breakwater');
    return spot!.photos.filter(({ url }) => url.startsWith('http://127.0.0.1:'));
  };
  await t.expect.poll(samplePhotos, { timeout: 20_000 }).toHaveLength(3);
  for (const { url } of await samplePhotos()) {
    const { headers } = await fetch(url);
    expect([headers.get('content-type'), headers.get('access-control-allow-origin')]).toEqual(['image/jpeg', '*']);
  }
});
