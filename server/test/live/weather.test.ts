import { forecastSchema, plannableDates } from '@kfan/core';
import { describe, expect, test } from 'vitest';
import { newestIssue } from '../../src/sources/issues';
import { fetchMidSky } from '../../src/sources/weather-mid';
import { fetchShortForecast, SHORT_SCHEDULE } from '../../src/sources/weather-short';
import { dayOf, daysOn, noRecordings, recordedRows, serving, setUp, TODAY } from './harness';

const SEOUL = { nx: 60, ny: 127 };

describe.skipIf(noRecordings).concurrent('recorded forecasts of ../shared', () => {
  const recordedMid = (land: string) =>
    serving(({ path }) => recordedRows(path.endsWith('getMidTa') ? 'weather-mid-temp-0600' : land));

  test('the 14:00 issue gives four days, and its lone midnight slot is not a fifth', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('weather', serving(recordedRows('weather-short-1400.trimmed')));
    const { value } = await fetchShortForecast(gateway, SEOUL, { date: '2026-08-21', hour: 14 });
    expect(Object.keys(value)).toEqual(['2026-08-21', '2026-08-22', '2026-08-23', '2026-08-24']);
    expect(value['2026-08-21']?.hours[15]).toEqual({ temp: 29, sky: 'overcast', falling: 'rain', precipPct: 60 });
  });

  test.for([
    ['2026-08-21', { tempLow: 25, tempHigh: 29, condition: 'rain', precipPct: 60 }],
    ['2026-08-22', { tempLow: 24, tempHigh: 30, condition: 'overcast', precipPct: 30 }],
    ['2026-08-24', { tempLow: 25, tempHigh: 32, condition: 'clear', precipPct: 0 }],
  ] as const)('a course on %s gets that day of the 14:00 issue', async ([date, weather], t) => {
    const { live, standIn } = await setUp(t, '2026-08-21T14:30');
    standIn.setFault('shortWeather', serving(recordedRows('weather-short-1400.trimmed')));
    expect((await live.forCourse(dayOf({ date }))).forecast).toMatchObject(weather);
  });

  test('the 06:00 mid-term issue covers days 4 to 10, and its margins are not temperatures', async (t) => {
    const { live, standIn } = await setUp(t, '2026-08-21T14:30');
    standIn.setFault('midWeather', recordedMid('weather-mid-land-0600'));
    const on = async (date: string) => (await live.forCourse(dayOf({ date }))).forecast;
    expect(await on('2026-08-25')).toMatchObject({ tempLow: 25, tempHigh: 32, condition: 'cloudy', precipPct: 20 });
    expect(await on('2026-08-31')).toMatchObject({ tempLow: 23, tempHigh: 31, condition: 'cloudy', precipPct: 20 });
  });

  test('the 18:00 issue starts at day 5, and the wetter half of a day counts', async (t) => {
    const { live, standIn } = await setUp(t, '2026-08-21T19:00');
    standIn.setFault('midWeather', recordedMid('weather-mid-land-1800'));
    const on = async (date: string) => (await live.forCourse(dayOf({ date }))).forecast;
    expect(await on('2026-08-28')).toMatchObject({ condition: 'rain', precipPct: 60 });
    expect(await on('2026-08-30')).toMatchObject({ condition: 'clear', precipPct: 10 });
    expect(await on('2026-08-31')).toMatchObject({ condition: 'overcast', precipPct: 40 });
  });

  test("last evening's issue in place of this morning's does not shift the days", async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('midWeather', recordedMid('weather-mid-land-1800'));
    const { issue, value } = await fetchMidSky(gateway, '11D20000', { date: '2026-08-22', hour: 6 });
    expect(issue).toEqual({ date: '2026-08-21', hour: 18 });
    expect(value['2026-08-30']?.afternoon).toEqual({ sky: 'clear', precipPct: 10 });
  });

  test('zeros and empty texts for an unknown region are no forecast, not 0% rain', async (t) => {
    const { live, standIn } = await setUp(t, '2026-08-21T14:30');
    standIn.setFault('midWeather', recordedMid('weather-mid-land-wrong-region'));
    const { forecast } = await live.forCourse(dayOf({ date: '2026-08-26' }));
    expect(forecast).toMatchObject({ tempHigh: 32, condition: null, precipPct: null });
  });
});

test.each([
  ['02:09', { date: daysOn(-1), hour: 23 }],
  ['02:10', { date: TODAY, hour: 2 }],
  ['00:05', { date: daysOn(-1), hour: 23 }],
  ['17:09', { date: TODAY, hour: 14 }],
  ['23:59', { date: TODAY, hour: 23 }],
])('at %s the newest short-term issue is %j', (time, issue) => {
  expect(newestIssue(SHORT_SCHEDULE, new Date(`${TODAY}T${time}+09:00`))).toEqual(issue);
});

describe.concurrent('the weather of a course', () => {
  test.for(['00:05', '02:05', '05:30', '06:15', '12:30', '17:15', '18:15', '23:30'])(
    'at %s every date has all four values, but for day 10 before 06:00',
    async (time, t) => {
      const { live, now } = await setUp(t, `${TODAY}T${time}`);
      const missing = [];
      for (const date of plannableDates(now())) {
        const forecast = forecastSchema.nullable().parse((await live.forCourse(dayOf({ date }))).forecast);
        const values = [forecast?.tempHigh, forecast?.tempLow, forecast?.condition, forecast?.precipPct];
        if (values.some((value) => value == null)) missing.push(date);
      }
      expect(missing).toEqual(time < '06:00' ? [daysOn(10)] : []);
    },
  );

  /** A made-up row. */
  const row = (fcstDate: string, fcstTime: string, category: string, fcstValue: string) => ({
    ...{ fcstDate, fcstTime },
    ...{ category, fcstValue },
  });

  test("today's low and high come from the 02:00 issue when later ones omit them", async (t) => {
    const { live, standIn } = await setUp(t, `${TODAY}T15:00`);
    const early = [row('20270106', '0600', 'TMN', '-7.0'), row('20270106', '1500', 'TMX', '4.0')];
    standIn.setFault(
      'shortWeather',
      serving(({ query }) => (query.base_time === '0200' ? early : [row('20270106', '1600', 'TMP', '2')])),
    );
    expect((await live.forCourse(dayOf())).forecast).toMatchObject({ tempLow: -7, tempHigh: 4 });
  });

  test("only the course's hours count for rain, and falling snow outranks the sky", async (t) => {
    const { live, standIn } = await setUp(t);
    const slots = [
      ['0300', '90', '1', '4'],
      ['1000', '0', '0', '1'],
      ['1100', '0', '0', '1'],
      ['1200', '60', '3', '4'],
    ] as const;
    const rows = slots.flatMap(([time, ...values]) =>
      ['POP', 'PTY', 'SKY'].map((category, index) => row('20270107', time, category, values[index]!)),
    );
    standIn.setFault('shortWeather', serving(rows));
    const { forecast } = await live.forCourse(dayOf({ date: daysOn(1) }));
    expect(forecast).toMatchObject({ condition: 'snow', precipPct: 60 });
  });

  test('an evening issue of over 1,000 rows is read to its end in one call', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const rows = Array.from({ length: 1051 }, () => row('20270107', '0900', 'REH', '50'));
    standIn.setFault('shortWeather', serving([...rows, row('20270110', '1500', 'TMX', '3.0')]));
    const { value } = await fetchShortForecast(gateway, SEOUL, { date: TODAY, hour: 17 });
    expect([value[daysOn(4)]?.high, standIn.calls.length]).toEqual([3, 1]);
  });

  test('a late issue is replaced by the one before, and asked for again', async (t) => {
    const { live, standIn, setTime, callsTo } = await setUp(t, `${TODAY}T11:11`);
    const day = dayOf({ date: daysOn(1) });
    standIn.setFault(
      'shortWeather',
      serving(({ query }) => (query.base_time === '1100' ? [] : undefined)),
    );
    expect((await live.forCourse(day)).forecast?.tempHigh).toBeTypeOf('number');
    standIn.setFault('shortWeather', null);
    setTime(`${TODAY}T11:13`);
    await live.forCourse(day);
    expect(callsTo('shortWeather').map((call) => call.query.base_time)).toEqual(['1100', '0800', '1100']);
  });

  test("in the evening, day 4 falls back on the morning's mid-term issue", async (t) => {
    const { live, standIn, callsTo } = await setUp(t, `${TODAY}T20:30`);
    standIn.setFault('shortWeather', 'refuseGateway');
    expect((await live.forCourse(dayOf({ date: daysOn(4) }))).forecast?.condition).toBeTypeOf('string');
    expect(callsTo('midWeather').map((call) => call.query.tmFc)).toEqual(['202701060600', '202701060600']);
  });

  test.for([
    ['흐리고 눈', 'snow'],
    ['구름많고 비/눈', 'sleet'],
    ['흐리고 소나기', 'shower'],
    ['흐리고 비', 'rain'],
  ])('the mid-term text %s is %s', async ([wf8, sky], t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('midWeather', serving([{ wf8, rnSt8: 80 }]));
    const { value } = await fetchMidSky(gateway, '11B00000', { date: TODAY, hour: 18 });
    expect(value[daysOn(8)]?.morning.sky).toBe(sky);
  });
});
