import { describe, expect, test } from 'vitest';
import { fetchCrowds } from '../../src/sources/crowd';
import { dayOf, daysOn, noRecordings, recording, serving, setUp } from './harness';

describe.concurrent('crowds', () => {
  test.skipIf(noRecordings)('the recording of ../shared gives 30 days of levels', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('crowd', serving(recording('crowd-haeundae.rows')));
    const levels = await fetchCrowds(gateway, '26350');
    expect(Object.keys(levels)).toHaveLength(30);
    expect(levels).toMatchObject({ '2026-10-03': 'high', '2026-10-06': 'medium', '2026-10-20': 'low' });
  });

  test.for([
    [['10', '44.9', '99'], 'low'],
    [['40', '50'], 'medium'],
    [['70', ''], 'medium'],
    [['9', '70.1', '100'], 'high'],
  ] as const)('the median of %j is %s', async ([rates, level], t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('crowd', serving(rates.map((cnctrRate) => ({ baseYmd: '20270106', cnctrRate }))));
    expect(await fetchCrowds(gateway, '26350')).toEqual({ '2027-01-06': level });
  });

  test("the spot's five-digit district is asked for once a day, whatever the date", async (t) => {
    const { live, callsTo } = await setUp(t);
    for (const days of [0, 10]) {
      expect((await live.forCourse(dayOf({ date: daysOn(days) }))).forecast?.crowd).toBeTypeOf('string');
    }
    expect(callsTo('crowd')).toMatchObject([{ query: { areaCd: '51', signguCd: '51150' } }]);
  });

  test('a district with no rows has no level, and is not a failure', async (t) => {
    const { live, standIn } = await setUp(t);
    standIn.setFault('crowd', 'noRows');
    expect((await live.forCourse(dayOf())).forecast).toMatchObject({ crowd: null, crowdAt: null });
    expect(live.health().crowd.state).toBe('ok');
  });
});
