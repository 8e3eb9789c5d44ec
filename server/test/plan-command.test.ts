import { addDays, catalogue, courseSchema, inKorea, searchStartPlaces, searchTitles, type BusOption } from '@kfan/core';
import { describe, expect, test } from 'vitest';
import { choose } from '../src/cli/choose';
import { timeline } from '../src/cli/timeline';
import { toLine } from '../src/place-file/line';
import { NOW, scratchDir, testApp, title } from './support/app';
import { kfan } from './support/kfan';
import { testCafe, writeLines } from './support/places';

describe('kfan plan', () => {
  test('prints a timeline made from imported places', async () => {
    const dir = scratchDir();
    const changed = catalogue.starterPlaces.map(({ contentId, kind, name, lat, lng }) =>
      toLine(testCafe({ contentId, kind, name, lat, lng, hours: '07:07~23:00' })),
    );
    await kfan(dir, 'places', 'import', writeLines(dir, changed));
    const { code, stdout, stderr } = await kfan(dir, 'plan', 'hometown cha cha cha');

    expect([code, stderr]).toEqual([0, '']);
    expect(stdout).toContain('Hometown Cha-Cha-Cha: a half day in Pohang');
    expect(stdout).toMatch(/^\d\d:\d\d {2}\S.*\n +Restaurant, lunch, 60 min, open 07:07-23:00$/m);
    expect(stdout).toMatch(/about \d+ min (on foot|by bus)/);
  });

  test('takes its options as people type them, and prints JSON', async () => {
    const date = addDays(inKorea(new Date()).date, 3);
    const options = ['--length', 'Full', '--date', date, '--from', 'busan', '--start', '8:30', '--seed', '4', '--json'];
    const { stdout } = await kfan(scratchDir(), 'plan', 'Hometown', 'ChaChaCha', ...options);

    expect(courseSchema.parse(JSON.parse(stdout))).toMatchObject({
      ...{ titleId: title.id, length: 'full', date, startTime: '08:30', seed: 4 },
      startPlaceNames: { en: 'Busan' },
    });
  });

  test.each([
    [['--date', '03/04/2027'], '--date must be a real calendar date, as YYYY-MM-DD'],
    [['--date', '2020-01-01'], 'today in Korea'],
    [['--start', '18:00'], '--start must be 07:00 to 15:00'],
    [['--lenght', 'full'], 'Did you mean --length?'],
  ])('fails clearly on %s', async (options, message) => {
    const result = await kfan(scratchDir(), 'plan', title.id, ...options);
    expect(result).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining(message) });
  });
});

describe('choosing by typed text', () => {
  test('takes an id, a name in any spelling, a nickname or one typo', () => {
    for (const typed of [title.id, 'HOMETOWN chachacha', '갯마을 차차차', 'hometwon cha cha cha']) {
      expect(choose('title', typed, searchTitles), typed).toBe(title);
    }
    expect(choose('title', 'cloy', searchTitles).names.en).toBe('Crash Landing on You');
    expect(choose('start place', 'seoul', searchStartPlaces).names.en).toBe('Seoul');
  });

  test('never guesses between several, and suggests when nothing matches', () => {
    expect(() => choose('title', 'seoul', searchTitles)).toThrow(/more than one title.*\n {2}\S+ +\S/);
    expect(() => choose('title', 'hometown tango', searchTitles)).toThrow(/Did you mean:\n {2}hometown-cha-cha-cha/);
    expect(() => choose('title', '', searchTitles)).toThrow('blank');
  });
});

test('the timeline shows the live data, marks samples, and keeps imported text on its line', async () => {
  const course = await (await testApp()).plan();
  const at = NOW.toISOString();
  const bus: BusOption = {
    ...{ kind: 'express', fromTerminal: '서울경부', toTerminal: '포항', runsPerDay: 12, date: '2027-01-08' },
    ...{ firstDep: '06:00', lastDep: '23:00', firstArr: null, rideMin: null, fareKrw: 24_500 },
  };
  const text = timeline({
    ...course,
    stops: course.stops.map((stop) => ({ ...stop, names: { en: 'Two\nlines\u001b[2J' } })),
    sample: true,
    busStatus: 'found',
    buses: [bus],
    forecast: {
      ...{ tempHigh: 4, tempLow: 0, condition: 'snow', precipPct: 60, weatherAt: at, fetchedAt: at },
      ...{ airGrade: 'very_bad', airOutlook: null, airStatus: 'found', airAt: at, crowd: null, crowdAt: null },
    },
  });

  expect(text).toMatch(/^SAMPLE DATA/);
  expect(text).toContain('Forecast: snow, low 0°C, high 4°C, 60% chance of rain or snow, air very bad\n');
  expect(text).toContain('서울경부 to 포항: express, 12 runs, first 06:00, last 23:00, from KRW 24,500');
  expect(text).toContain('Two lines [2J');
});
