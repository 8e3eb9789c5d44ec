import { y2027 } from '@hyunbinseo/holidays-kr/all';
import { expect, test } from 'vitest';
import { hoursOn, isLunarHoliday } from '../src/hours';
import { statutoryHolidays } from '../src/hours/calendar';
import { addDays } from '../src/time';

const OPEN = [{ from: 540, to: 1080 }];
const on = (restDays, date) => hoursOn({ hours: '09:00~18:00', restDays }, date);

test('the lunar holidays are the festivals, the days beside them and their substitute', () => {
  const year = Array.from({ length: 365 }, (_, days) => addDays('2027-01-01', days));
  expect(year.filter(isLunarHoliday).map((date) => date.slice(5))).toEqual([
    '02-06',
    '02-07',
    '02-08',
    '02-09',
    '09-14',
    '09-15',
    '09-16',
  ]);
});

test('the holidays worked out from the law are those of the gazette', () => {
  expect([...statutoryHolidays(2027)].sort()).toEqual(Object.keys(y2027));
});

test('holidays are still known after the last gazetted year', () => {
  expect(on('추석 당일', '2028-10-03')).toEqual([]);
  expect(on('공휴일', '2028-10-05')).toEqual([]);
  expect(on('공휴일', '2028-10-06')).toEqual(OPEN);
});

test('past the lunar calendar, only answers that depend on a holiday are unknown', () => {
  expect(on('설·추석 당일', '2060-03-03')).toBeNull();
  expect(on('공휴일', '2060-03-03')).toBeNull();
  expect(on('매주 월요일 (공휴일인 경우 다음날)', '2060-03-02')).toBeNull();
  expect(on('매주 월요일', '2060-03-03')).toEqual(OPEN);
  expect(isLunarHoliday('2060-03-03')).toBe(false);
});
