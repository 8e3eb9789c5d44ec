import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursOn, restDaysKnown } from '../src/hours';
import { addDays } from '../src/time';

const PIECES =
  `09:00 18:00 24:00 02:00 00:00 99:59 3시 11:00~21:00 15:00~17:00 22:00~04:00 ~ - , / ( ) [ ] ※ <br> < 1 12 0 월 일 토요일
  평일 주말 공휴일 3월~10월 13월 2월30일 하절기 둘째 마지막 설 추석 당일 연휴 다음날 경우 제외 제외한 휴무 정상 없음 매주 매월 준비시간
  입장마감 까지 30분 전 9시간 일출 일몰 상시 익일 오후 숙박 입실 퇴실 부터 운영 주말만 성수기 1,3주 무휴 전시관 야간 1시간연장 9시간단축 Monday if holiday except pm to`.split(
    /\s+/,
  );

const phrase = fc
  .array(fc.constantFrom(...PIECES, ' ', ' ', '\n'), { maxLength: 40, size: 'max' })
  .map((parts) => parts.join(''));
const text = fc.oneof({ arbitrary: phrase, weight: 5 }, fc.string({ unit: 'binary' }), fc.constant(null));
const date = fc.integer({ min: 0, max: 15_000 }).map((days) => addDays('2015-01-01', days));

test('any text gives null or ordered spans that do not overlap', () => {
  const property = fc.property(text, text, date, (hours, restDays, day) => {
    expect(typeof restDaysKnown({ hours, restDays })).toBe('boolean');
    let end = 0;
    for (const { from, to, lastEntry = to } of hoursOn({ hours, restDays }, day) ?? []) {
      expect([end <= from, from < lastEntry, lastEntry <= to, to <= 2880]).toEqual([true, true, true, true]);
      end = to;
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 10_000 });
});

test('the longest texts of repeated pieces are read to the end', () => {
  const unit = fc.array(fc.constantFrom(...PIECES, ' ', '월요일(공휴일인 경우 다음날)'), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.property(unit, (parts) => {
    const long = parts.join('').repeat(1000).slice(0, 1000);
    const spans = hoursOn({ hours: long, restDays: long }, '2027-02-10');
    expect(spans === null || Array.isArray(spans)).toBe(true);
  });
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});
