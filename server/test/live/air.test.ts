import { cityById } from '@kfan/core';
import { describe, expect, test } from 'vitest';
import { fetchDailyAir, fetchStations, fetchWeeklyAir } from '../../src/sources/air';
import { dayOf, daysOn, noRecordings, recordedRows, serving, setUp, TODAY } from './harness';

describe.skipIf(noRecordings).concurrent('recorded air replies of ../shared', () => {
  test('stations give their published grade, and a silent one none', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('air', serving(recordedRows('air-nationwide.trimmed')));
    const stations = await fetchStations(gateway);
    expect(stations.강남구).toEqual({ grade: 'normal', measuredAt: Date.parse('2026-08-21T03:00Z') });
    expect([stations.이도동?.grade, stations.금천구]).toEqual(['good', undefined]);
  });

  test('24:00 is the next midnight, and dust grades stand in for a missing combined one', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const hours = recordedRows('air-station-day.trimmed').map((row) => ({ ...row, stationName: row.dataTime }));
    standIn.setFault('air', serving([...hours, { stationName: '빈곳', dataTime: null, khaiGrade: null }]));
    const stations = await fetchStations(gateway);
    expect(stations['2026-08-20 24:00']?.measuredAt).toBe(Date.parse('2026-08-21T00:00+09:00'));
    expect(stations['2026-08-20 19:00']?.grade).toBe('bad');
    expect([stations['2026-08-20 17:00'], stations.빈곳]).toEqual([undefined, undefined]);
  });

  test('the daily forecast has 19 regions, and ozone rows are left out', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('air', serving(recordedRows('air-daily-forecast.trimmed')));
    const air = await fetchDailyAir(gateway, '2026-08-21');
    expect(Object.keys(air)).toEqual(['2026-08-21']);
    expect(Object.keys(air['2026-08-21']!)).toHaveLength(19);
    expect(air['2026-08-21']).toMatchObject({ 인천: 'normal', 영동: 'good' });
  });

  test("yesterday's weekly issue is used until today's is out, and confidence is not a region", async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault(
      'air',
      serving(({ query }) => recordedRows(query.searchDate === '2026-08-20' ? 'air-weekly-forecast' : 'air-empty')),
    );
    const air = await fetchWeeklyAir(gateway, '2026-08-21');
    expect(Object.keys(air)).toEqual(['2026-08-23', '2026-08-24', '2026-08-25', '2026-08-26']);
    expect(Object.values(air['2026-08-23']!)).toEqual(Array(19).fill('low'));
    expect(air['2026-08-23']?.영동).toBe('low');
  });
});

describe.concurrent('the air of a course', () => {
  test('is the worse of PM10 and PM2.5 in the newest issue (made-up rows)', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const row = (hour: string, informCode: string, informGrade: string) => ({
      ...{ dataTime: `${TODAY} ${hour}시 발표`, informData: TODAY },
      ...{ informCode, informGrade },
    });
    const rows = [
      row('11', 'PM10', '서울 : 좋음,전남광주 : 매우나쁨,제주 : 예보없음'),
      row('05', 'PM10', '서울 : 매우나쁨,제주 : 좋음'),
      row('11', 'PM25', '서울 : 보통,전남광주 : 좋음'),
    ];
    standIn.setFault('air', serving(rows));
    expect(await fetchDailyAir(gateway, TODAY)).toEqual({
      [TODAY]: { 서울: 'normal', 전남: 'very_bad', 광주: 'very_bad' },
    });
  });

  test("before 05:00 comes from yesterday's issue", async (t) => {
    const { gateway } = await setUp(t, `${TODAY}T03:00`);
    expect((await fetchDailyAir(gateway, TODAY))[TODAY]?.영동).toBeTypeOf('string');
  });

  test('has a grade for two days, an outlook to day 6 and nothing after', async (t) => {
    const { live, callsTo } = await setUp(t, `${TODAY}T17:30`);
    const kinds = [];
    for (let days = 0; days <= 10; days++) {
      const { forecast } = await live.forCourse(dayOf({ date: daysOn(days) }));
      kinds.push((forecast?.airGrade && 'grade') ?? (forecast?.airOutlook && 'outlook') ?? forecast?.airStatus);
    }
    expect(kinds).toEqual([...Array(2).fill('grade'), ...Array(5).fill('outlook'), ...Array(4).fill('notForecast')]);
    await live.forCourse(dayOf({ titleId: 'parasite' }));
    expect(callsTo('air')).toHaveLength(4);
  });

  test('on day 6 is not forecast yet in the morning', async (t) => {
    const { live } = await setUp(t, `${TODAY}T09:00`);
    expect((await live.forCourse(dayOf({ date: daysOn(6) }))).forecast?.airStatus).toBe('notForecast');
  });

  test.for([
    ['12:00', true],
    ['06:00', false],
  ] as const)("today is the station's reading of %s: %s", async ([time, used], t) => {
    const { live, standIn } = await setUp(t);
    const reading = { stationName: cityById('gangneung')?.airStation, dataTime: `${TODAY} ${time}`, khaiGrade: '4' };
    standIn.setFault(
      'air',
      serving(({ query }) => (query.sidoName ? [reading] : undefined)),
    );
    const { forecast } = await live.forCourse(dayOf());
    expect([forecast?.airStatus, forecast?.airGrade === 'very_bad']).toEqual(['found', used]);
  });
});
