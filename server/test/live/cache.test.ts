import { describe, expect, test } from 'vitest';
import { sourceStatesSchema } from '../../src/live';
import { startStandIn } from '../../stand-in';
import { dayOf, daysOn, setUp, TODAY } from './harness';

const tomorrow = dayOf({ date: daysOn(1) });
const noKeys = { KFAN_DATA_GO_KR_KEY: '', KFAN_EXIM_KEY: '' };

describe.concurrent('the cache', () => {
  test('simultaneous requests share their calls, and later ones make none', async (t) => {
    const { live, standIn } = await setUp(t);
    await Promise.all(Array.from({ length: 50 }, () => live.forCourse(tomorrow)));
    for (let plans = 0; plans < 1000; plans++) await live.forCourse(tomorrow);
    const asked = standIn.calls.map((call) => JSON.stringify(call));
    expect(asked.length).toBeGreaterThan(3);
    expect(new Set(asked).size).toBe(asked.length);
  });

  test('survives a restart', async (t) => {
    const { live, startLive, standIn } = await setUp(t);
    const before = [await live.forCourse(tomorrow), await live.rate()];
    await live.close();
    standIn.calls.length = 0;
    const restarted = startLive();
    expect([await restarted.forCourse(tomorrow), await restarted.rate()]).toEqual(before);
    expect(standIn.calls).toEqual([]);
  });

  test('asks again at the next issue, and serves the old answer with its own time when that fails', async (t) => {
    const { live, standIn, setTime, callsTo } = await setUp(t);
    const first = (await live.forCourse(tomorrow)).forecast!;
    setTime(`${TODAY}T14:09`);
    await live.forCourse(tomorrow);
    expect(callsTo('shortWeather')).toHaveLength(1);

    setTime(`${TODAY}T14:30`);
    standIn.setFault('weather', 'refuseText');
    expect((await live.forCourse(tomorrow)).forecast).toEqual({ ...first, airAt: '2027-01-06T05:30:00.000Z' });
    expect(first.weatherAt).toBe('2027-01-06T03:30:00.000Z');
    expect(callsTo('shortWeather')).toHaveLength(2);
  });

  test('does not store a failure as "no rows"', async (t) => {
    const { live, startLive, standIn } = await setUp(t);
    standIn.setFault('buses', 'refuseXml');
    expect((await live.forCourse(tomorrow)).busStatus).toBe('unavailable');
    standIn.setFault('buses', null);
    expect((await startLive().forCourse(tomorrow)).busStatus).toBe('found');
  });

  test('pauses longer after each failure, and recovers', async (t) => {
    const { live, standIn, setTime, callsTo } = await setUp(t);
    standIn.setFault('crowd', 'refuseGateway');
    const callsBy = [];
    for (const time of ['12:30', '12:30', '12:31', '12:32', '12:33', '12:36']) {
      setTime(`${TODAY}T${time}`);
      await live.forCourse(tomorrow);
      callsBy.push(callsTo('crowd').length);
    }
    expect(callsBy).toEqual([1, 1, 2, 2, 3, 3]);
    standIn.setFault('crowd', null);
    setTime(`${TODAY}T12:37`);
    expect((await live.forCourse(tomorrow)).forecast?.crowd).toBeTypeOf('string');
  });

  test('is filled by an answer that comes too late for its request', async (t) => {
    const { startLive, standIn, callsTo } = await setUp(t);
    const live = startLive({}, 10);
    standIn.setFault('weather', 'slow');
    expect((await live.forCourse(tomorrow)).forecast?.tempHigh).not.toBeTypeOf('number');
    await t.expect.poll(() => live.health().shortWeather.state, { timeout: 20_000 }).toBe('ok');
    expect((await live.forCourse(tomorrow)).forecast?.tempHigh).toBeTypeOf('number');
    expect(callsTo('shortWeather')).toHaveLength(1);
  });

  test("never serves one address's answers for another", async (t) => {
    const { live, startLive, now } = await setUp(t);
    expect((await live.forCourse(tomorrow)).sample).toBe(true);
    const other = await startStandIn({ now });
    t.onTestFinished(other.close);
    const real = startLive({ ...other.env, KFAN_DATA_GO_KR_KEY: 'unknown', KFAN_SAMPLE_DATA: '' });
    expect(await real.forCourse(tomorrow)).toMatchObject({ forecast: null, buses: [], sample: false });
  });

  test('drops answers after two weeks', async (t) => {
    const { live, db, setTime, startLive } = await setUp(t);
    await live.forCourse(tomorrow);
    const kept = db.prepare('SELECT (SELECT count(*) FROM live_answers), (SELECT count(*) FROM live_calls)').raw();
    expect(kept.get()).not.toContain(0);
    setTime(`${daysOn(16)}T12:30`);
    startLive({ KFAN_DATA_GO_KR_KEY: '' }).start();
    expect(kept.get()).toEqual([0, 0]);
  });
});

describe.concurrent('the sources', () => {
  test('with no keys, nothing is called', async (t) => {
    const { startLive, standIn } = await setUp(t);
    const live = startLive(noKeys);
    live.start();
    expect(await live.forCourse(tomorrow)).toMatchObject({ forecast: null, busStatus: 'unavailable' });
    expect(await live.rate()).toBeNull();
    expect(new Set(Object.values(live.health()).map(({ state }) => state))).toEqual(new Set(['noKey']));
    expect(standIn.calls).toEqual([]);
  });

  test('each has a state, and a problem is logged once', async (t) => {
    const { live, standIn, logged } = await setUp(t);
    standIn.setFault('intercityBuses', 'refuseGateway');
    await live.forCourse(tomorrow);
    const problem = expect.stringContaining('not approved');
    expect(sourceStatesSchema.parse(live.health())).toMatchObject({
      shortWeather: { state: 'ok', problem: null, lastOkAt: '2027-01-06T03:30:00.000Z' },
      midWeather: { state: 'idle' },
      intercityBuses: { state: 'failing', problem, lastOkAt: null },
    });
    expect(logged).toEqual([{ source: 'intercityBuses', problem }]);
  });

  test('a key reaches no log, state or table, even when the service echoes it', async (t) => {
    const { startLive, standIn, logged, db } = await setUp(t);
    const keys = { KFAN_DATA_GO_KR_KEY: 'secret-one', KFAN_EXIM_KEY: 'secret-two' };
    const [echoed, misaddressed] = [startLive(keys), startLive({ ...keys, KFAN_EXIM_URL: 'no address' })];
    standIn.setFault('crowd', 'garbage');
    standIn.setFault('rate', 'garbage');
    await Promise.all([echoed.forCourse(tomorrow), echoed.rate(), misaddressed.rate()]);
    const states = () => [echoed.health().crowd, echoed.health().rate, misaddressed.health().rate];
    expect(states().map(({ state }) => state)).toEqual(Array(3).fill('failing'));
    expect(JSON.stringify([logged, states()]) + db.serialize().toString('latin1')).not.toContain('secret');
  });

  test('start() fetches the air tables and the rate ahead of any request', async (t) => {
    const { live } = await setUp(t);
    live.start();
    await t.expect
      .poll(() => live.health(), { timeout: 20_000 })
      .toMatchObject({ air: { state: 'ok' }, rate: { state: 'ok' } });
  });

  test('close() ends a hanging call', async (t) => {
    const { live, standIn, logged } = await setUp(t);
    standIn.setFault('rate', 'hang');
    const rate = live.rate();
    await live.close();
    expect([await rate, logged]).toEqual([null, []]);
  });
});
