import { changeStay, titleById } from '@kfan/core';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { lateArrival, missedLastBus } from '@/lib/bus-advice';
import { dayChoices } from '@/lib/day-choices';
import { mapLink } from '@/lib/map-link';
import { progressAt } from '@/lib/progress';
import { layOutRoute, scaleBarMetres } from '@/lib/route-layout';
import { upcomingFirst } from '@/lib/saved-courses';
import { hoursText } from '@/lib/stop-text';
import { i18n } from '@/locales';
import { draftCourse, THURSDAY } from './support';

const korea = (time, date = '2027-01-06') => new Date(`${date}T${time}:00+09:00`);

describe('the choices on Title detail', () => {
  const goblin = titleById('goblin');

  test('open on today while its start is ahead, and else on tomorrow', () => {
    expect(dayChoices(goblin, { length: 'half' }, korea('09:30'))).toMatchObject({
      date: '2027-01-06',
      startTime: '10:00',
    });
    expect(dayChoices(goblin, { length: 'full' }, korea('09:30'))).toMatchObject({
      date: THURSDAY,
      startTime: '09:00',
    });
  });

  test('offer to start now until 15:00, and only tomorrow after it', () => {
    const picks = { length: 'half', date: '2027-01-06' };
    expect(dayChoices(goblin, picks, korea('13:02')).obstacle).toMatchObject({ startNow: '13:05', tomorrow: THURSDAY });
    expect(dayChoices(goblin, picks, korea('15:01')).obstacle).toMatchObject({
      startNow: undefined,
      tomorrow: THURSDAY,
    });
  });

  test('let go of a picked date once midnight has passed it', () => {
    expect(dayChoices(goblin, { length: 'half', date: '2027-01-06' }, korea('00:01', THURSDAY)).date).toBe(THURSDAY);
  });

  test.each(['06:59', '15:01'])('refuse a start at %s', (startTime) => {
    expect(dayChoices(goblin, { length: 'half', startTime }, korea('05:00')).obstacle).toEqual({
      kind: 'timeOutOfRange',
    });
  });
});

describe('the buses and the day', () => {
  async function withBus(there, back = {}) {
    const course = await draftCourse();
    return {
      ...course,
      fromTerminalMin: 20,
      buses: [{ ...course.buses[0], ...there }],
      busesBack: [{ ...course.buses[0], ...back }],
    };
  }

  test('a bus is in time only if the way from the terminal fits too', async () => {
    expect(lateArrival(await withBus({ firstArr: '09:40' }), korea('08:00'))).toBeUndefined();
    expect(lateArrival(await withBus({ firstArr: '09:41' }), korea('08:00'))).toEqual({
      arrival: '09:41',
      startTime: '10:05',
    });
  });

  test('a draft for today counts no bus that has left, and a saved course does', async () => {
    const course = await withBus({ firstDep: '06:00', firstArr: '08:00' });
    expect(lateArrival(course, korea('08:30', THURSDAY))).toEqual({ arrival: '10:30', startTime: '10:50' });
    expect(lateArrival({ ...course, status: 'saved' }, korea('08:30', THURSDAY))).toBeUndefined();
  });

  test.each([
    ['13:00', '16:00'],
    ['22:30', '05:00'],
    ['00:30', '04:10'],
  ])('no start is offered for a first bus from %s to %s', async (firstDep, firstArr) => {
    expect(lateArrival(await withBus({ firstDep, firstArr }), korea('08:00'))).toEqual({
      arrival: firstArr,
      startTime: undefined,
    });
  });

  test('the last bus back is missed when the day ends after it, but not when it is a night coach', async () => {
    expect(missedLastBus(await withBus({}, { lastDep: '13:00' }))).toMatchObject({ last: '13:00' });
    expect(missedLastBus(await withBus({}, { lastDep: '00:30' }))).toBeUndefined();
  });
});

test('the current stop goes by the clock, on the day of the course only', async () => {
  const course = changeStay(await draftCourse(), 1, 30);
  expect(progressAt(course, korea('09:00', THURSDAY))).toEqual({ order: 1, state: 'next' });
  expect(progressAt(course, korea('10:29', THURSDAY))).toEqual({ order: 1, state: 'now' });
  expect(progressAt(course, korea('10:30', THURSDAY))).toEqual({ order: 2, state: 'next' });
  expect(progressAt(course, korea('22:00', THURSDAY))).toBeUndefined();
  expect(progressAt(course, korea('10:10'))).toBeUndefined();
});

test.each([
  [
    'restaurant',
    '11:00~21:00 (준비시간 15:00~17:00, 마지막 주문 20:00)',
    'Open 11:00–15:00, 17:00–21:00 (last order 20:00)',
  ],
  ['sight', '09:00~18:00 (입장마감 17:00)', 'Open 09:00–18:00 (last entry 17:00)'],
  ['cafe', '10:00~24:00', 'Open 10:00–24:00'],
  ['sight', '상시 개방', 'Always open'],
  ['sight', null, 'Open 09:00–18:00 · not confirmed'],
])('a %s with hours %j reads "%s"', (kind, hours, text) => {
  expect(hoursText({ kind, hours, restDays: '연중무휴' }, THURSDAY, i18n.getFixedT('en'))).toBe(text);
});

test("a place's name stays text in the system's map link", () => {
  const label = 'A%26B%20%28x%29%23';
  expect(mapLink({ lat: 37.5, lng: 127 }, 'A&B (x)#')).toBe(
    Platform.OS === 'ios' ? `maps://?ll=37.5,127&q=${label}` : `geo:37.5,127?q=37.5,127(${label})`,
  );
});

test('My Courses lists the coming days first, then the past', () => {
  const saved = ['2027-01-02', '2027-01-09', '2027-01-04', '2027-01-06'].map((date) => ({ course: { date } }));
  expect(upcomingFirst(saved, '2027-01-06').map(({ course }) => course.date.slice(8))).toEqual([
    '06',
    '09',
    '04',
    '02',
  ]);
});

describe('the drawn map', () => {
  const frame = { width: 320, height: 640, margin: { top: 150, right: 40, bottom: 290, left: 40 } };

  test('keeps every pin in the frame and clear of the others', () => {
    const offset = fc.oneof(fc.constant(0), fc.integer({ min: -20, max: 20 }), fc.integer({ min: -9000, max: 9000 }));
    const point = fc.tuple(offset, offset).map(([north, east]) => ({ lat: 37 + north / 1e5, lng: 127 + east / 1e5 }));
    fc.assert(
      fc.property(fc.array(point, { minLength: 1, maxLength: 8 }), (points) => {
        const { pins } = layOutRoute(points, frame, 44);
        for (const [index, { x, y }] of pins.entries()) {
          expect(x > 39 && x < 281 && y > 149 && y < 351).toBe(true);
          for (const other of pins.slice(0, index)) expect(Math.hypot(x - other.x, y - other.y)).toBeGreaterThan(32);
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('is north up and true to its scale bar', () => {
    const { places, metresPerPixel } = layOutRoute(
      [
        { lat: 37, lng: 127 },
        { lat: 37.01, lng: 127 },
      ],
      frame,
      44,
    );
    expect((places[0].y - places[1].y) * metresPerPixel).toBeCloseTo(1112, 0);
    expect(scaleBarMetres(metresPerPixel, 110, 'km')).toBe(500);
  });
});
