import { describe, expect, test } from 'vitest';
import { hoursOn, restDaysKnown } from '../src/hours';
import { toClock } from '../src/time';

const [MON, TUE, FRI, SAT, SUN] = ['2027-01-11', '2027-01-12', '2027-01-15', '2027-01-16', '2027-01-17'];
const [APRIL, JULY] = ['2027-04-13', '2027-07-13'];
const CHILDRENS_DAY = '2027-05-05';

/** `11:00-15:00 17:00-21:00<20:00`, where `<` is the last entry and `+` the next day. */
function read(hours, date, restDays = null) {
  const spans = hoursOn({ hours, restDays }, date);
  if (spans === null) return 'unknown';
  const clock = (minutes) => toClock(minutes) + (minutes >= 1440 ? '+' : '');
  const show = ({ from, to, lastEntry }) => `${clock(from)}-${clock(to)}${lastEntry ? `<${clock(lastEntry)}` : ''}`;
  return spans.map(show).join(' ') || 'closed';
}

const SHAPES = {
  'plain times': [
    ['09:00~18:00', MON, '09:00-18:00'],
    ['０９：００～１８：００', MON, '09:00-18:00'],
    ['9:00 – 18:00', MON, '09:00-18:00'],
    ['오전 9시 30분 ~ 오후 6시', MON, '09:30-18:00'],
    ['9시~6시', MON, '09:00-18:00'],
    ['오후 2시~5시 반', MON, '14:00-17:30'],
    ['10시부터 17시까지', MON, '10:00-17:00'],
    ['9am to 6:30 p.m.', MON, '09:00-18:30'],
    ['06:3016:00', MON, '06:30-16:00'],
    ['10:00~21::30', MON, '10:00-21:30'],
    ['00:00~24;00', MON, '00:00-00:00+'],
    ['상시 개방', MON, '00:00-00:00+'],
    ['Open 24 hours', MON, '00:00-00:00+'],
    ['상시 개방(일출 후~일몰 전)', MON, '07:50-17:10'],
  ],
  'past midnight': [
    ['17:00~02:00 (라스트오더 01:00)', MON, '17:00-02:00+<01:00+'],
    ['16:00 - 02:00 the next day', MON, '16:00-02:00+'],
    ['11:00~익일 08:00', MON, '11:00-08:00+'],
    ['18:00~05:00 (준비시간 01:00~02:00)', MON, '18:00-01:00+ 02:00+-05:00+'],
  ],
  'breaks and shifts': [
    ['11:00~21:00 (준비시간 15:00~17:00, 마지막 주문 20:00)', MON, '11:00-15:00 17:00-21:00<20:00'],
    ['11:00~21:00<br>15:00~17:00 브레이크타임<br />20:30 라스트오더', MON, '11:00-15:00 17:00-21:00<20:30'],
    ['- 11:00~21:00 - 준비시간(평일) 15:00~16:30', MON, '11:00-15:00 16:30-21:00'],
    ['- 11:00~21:00 - 준비시간(평일) 15:00~16:30', SAT, '11:00-21:00'],
    ['11:00~21:00 (쉬는시간 15:00~17:00) ※ 주말은 쉬는시간 없음', SAT, '11:00-21:00'],
    ['12:00~22:00 - 준비식나 16:00~17:00', MON, '12:00-16:00 17:00-22:00'],
    ['상시 개방 (일몰~일출 출입 금지)', MON, '07:50-17:10'],
    ['09:00~18:00 (점심시간 12:00~13:00)', MON, '09:00-12:00 13:00-18:00'],
    ['09:00~18:00 (12:00~13:00 제외)', MON, '09:00-12:00 13:00-18:00'],
    ['점심 12:00~15:00 / 저녁 18:00~22:00', MON, '12:00-15:00 18:00-22:00'],
    ['- 1회 10:00~11:30 - 2회 13:00~14:30 - 3회 14:30~16:00', MON, '10:00-11:30 13:00-16:00'],
  ],
  'last entry': [
    ['11:00~21:00 - 준비시간 15:00~17:00 - 마지막 주문 14:30, 20:30', MON, '11:00-15:00<14:30 17:00-21:00<20:30'],
    ['11:00~21:00 - 평일 준비시간 15:00~17:00 - 마지막 주문 14:30, 20:30', SAT, '11:00-21:00<20:30'],
    ['09:00-18:00 * Last admission 30 minutes before closing', MON, '09:00-18:00<17:30'],
    ['[3~10월] 09:00~18:00 [11~2월] 09:00~17:00 ※ 입장은 폐장 한 시간 전까지', JULY, '09:00-18:00<17:00'],
    ['월 11:00~15:00 - 월 주문 14:30 - 화~일 11:00~20:30', TUE, '11:00-20:30'],
    ['09:00~18:00 (09:00~17:00 입장)', MON, '09:00-18:00<17:00'],
    ['09:00~18:00 (매표 09:00~17:00)', MON, '09:00-18:00<17:00'],
    ['- 평일 08:00~21:00 - 주말 09:00~21:00 - 마지막 주문 20:30', MON, '08:00-21:00<20:30'],
    ['[평일] - 10:00~22:00 [주말] - 10:00~20:00 - 마지막 주문 19:30', MON, '10:00-22:00'],
  ],
  weekdays: [
    ['[평일] 10:00~22:00 [주말] 10:00~20:00', FRI, '10:00-22:00'],
    ['[평일] 10:00~22:00 [주말] 10:00~20:00', SUN, '10:00-20:00'],
    ['[평일] 10:00~22:00 [주말] 09:00~20:00', CHILDRENS_DAY, '10:00-20:00'],
    ['평일 10:00~18:00 / 주말 및 공휴일 09:00~20:00', CHILDRENS_DAY, '09:00-20:00'],
    ['화·수·목·일 11:00~24:00, 금·토 11:00~02:00 (월요일 휴무)', SAT, '11:00-02:00+'],
    ['화·수·목·일 11:00~24:00, 금·토 11:00~02:00 (월요일 휴무)', MON, 'closed'],
    ['Friday-Monday 10:00-18:00', SUN, '10:00-18:00'],
    ['Friday-Monday 10:00-18:00', TUE, 'closed'],
    ['10:00~18:00 수,토 10:00~21:00', SAT, '10:00-21:00'],
    ['10:00~20:00 (일요일은 17:00까지)', SUN, '10:00-17:00'],
    ['수영장 10:00~18:00', MON, '10:00-18:00'],
  ],
  seasons: [
    ['[3월~10월] 09:00~18:00 (입장마감 17:00) [11월~2월] 09:00~17:00', JULY, '09:00-18:00<17:00'],
    ['[3월~10월] 09:00~18:00 (입장마감 17:00) [11월~2월] 09:00~17:00', MON, '09:00-17:00'],
    ['[11월~2월] 08:00~17:00 [3월~4월 / 9월~10월] 08:00~18:00 [5월~8월] 08:00~19:00', APRIL, '08:00-18:00'],
    ['[하절기] 09:00~18:00 [동절기] 10:00~17:00', JULY, '09:00-18:00'],
    ['[하절기] 09:00~18:00 [동절기] 10:00~17:00', APRIL, '10:00-17:00'],
    ['하절기(3~10월) 09:00~18:00 동절기(11~2월) 10:00~17:00', APRIL, '09:00-18:00'],
    ['09:00~17:00(10월~2월) / 09:00~18:00(3월~9월)', APRIL, '09:00-18:00'],
    ['[March-October] weekdays 09:00-18:00, weekends 09:00-20:00 [November-February] 10:00-17:00', SAT, '10:00-17:00'],
    ['7월 15일~8월 31일 09:00~18:00', JULY, 'closed'],
    ['6~8월 06:00~19:00 / 그 외 07:00~18:00', MON, '07:00-18:00'],
  ],
  facilities: [
    ['[휴양림] 09:00~18:00 [숙박시설] 14:00~익일 11:00', MON, '09:00-18:00'],
    ['- 전망대 06:00~21:00 - 홍보관 09:30~17:30', MON, '09:30-17:30'],
    ['11:00~21:00 - 브런치 11:00~15:00', MON, '11:00-21:00'],
  ],
  'what is not sure': [
    ['점포 별로 상이함', MON, 'unknown'],
    ['14:00~익일 12:00', MON, 'unknown'],
    ['10:00, 13:00, 15:00', MON, 'unknown'],
    ['110:00~18:00', MON, 'unknown'],
    ['11:00~21:00 준비시간 14:30', MON, 'unknown'],
    ['[공연장] 19:00~22:00 [전시실] 09:00~18:00', MON, 'unknown'],
    ['하절기 09:00~18:00', APRIL, 'unknown'],
    [`09:00~18:00${' '.repeat(1000)}`, MON, 'unknown'],
    [null, MON, 'unknown'],
    [undefined, MON, 'unknown'],
  ],
};

describe.each(Object.entries(SHAPES))('%s', (_, cases) => {
  test.each(cases)('%s on %s', (hours, date, expected) => expect(read(hours, date)).toBe(expected));
});

describe('rest days', () => {
  const MOVED = '매주 월요일 (단, 공휴일인 경우 그 다음날) / 1월 1일 / 설·추석 당일';

  test.each([
    { text: '연중무휴', open: [MON, '2027-02-07'] },
    { text: '※ 전화 문의 요망', open: [MON] },
    { text: '매주 일요일~월요일', closed: [SUN, MON], open: [TUE, SAT] },
    { text: '둘째·넷째주 월요일', closed: [MON, '2027-01-25'], open: ['2027-01-18'] },
    { text: 'First & third Sunday of each month', closed: [SUN], open: ['2027-01-10'] },
    { text: '매월 마지막 주 수요일', closed: ['2027-01-27'], open: ['2027-01-20'] },
    { text: '매월 11일', closed: [MON], open: [TUE] },
    { text: '월 2회', open: [MON] },
    { text: '법정공휴일 (5월 5일 제외)', closed: ['2027-03-01'], open: [CHILDRENS_DAY, SUN] },
    { text: '일요일을 제외한 공휴일', closed: [CHILDRENS_DAY], open: ['2027-06-06', SUN] },
    { text: '공휴일 다음날', closed: ['2027-05-06'], open: [CHILDRENS_DAY] },
    { text: '설·추석 연휴', closed: ['2027-02-06', '2027-02-09', '2027-09-16'], open: ['2027-02-10'] },
    { text: '명절 전날, 당일', closed: ['2027-02-06', '2027-09-15'], open: ['2027-02-08'] },
    { text: '설날, 추석', closed: ['2027-02-07'], unknown: ['2027-02-08'] },
    {
      text: "Day of Seollal (Lunar New Year's Day) & Chuseok",
      closed: ['2027-09-15'],
      open: ['2027-09-14', '2027-01-01'],
    },
    { text: MOVED, closed: [MON, '2027-03-02', '2027-01-01', '2027-09-15'], open: [TUE, '2027-03-01', '2027-09-14'] },
    { text: '월요일 (공휴일인 경우 다음 첫 번째 평일)', closed: ['2027-02-10'], open: ['2027-02-08', '2027-02-09'] },
    { text: '수요일 (수요일이 공휴일이면 화요일 휴무)', closed: ['2027-05-04'], open: [CHILDRENS_DAY, TUE] },
    { text: 'Mondays (Tuesday if a holiday falls on Monday)', closed: ['2027-03-02'], open: ['2027-03-01'] },
    { text: '매주 월요일 ※ 월요일이 공휴일인 경우 정상 영업', closed: [MON], open: ['2027-03-01', '2027-03-02'] },
    { text: '매주 화요일 (단, 7~8월 무휴)', closed: [TUE], open: [JULY] },
    { text: '10월~3월 매주 화요일', closed: [TUE], open: [MON, JULY] },
    { text: '동절기(12월~3월)', closed: [TUE], open: [APRIL] },
    { text: '격주 일요일', unknown: [SUN], open: [SAT] },
    { text: '매주 뭘요일', unknown: [MON] },
    { text: '월요일, '.repeat(250), unknown: [TUE] },
    { text: '※ 현재 임시 휴관 중', closed: [TUE] },
  ])('$text', ({ text, open = [], closed = [], unknown = [] }) => {
    const answers = (dates) => dates.map((date) => read('09:00~18:00', date, text));
    expect(answers(open)).toEqual(open.map(() => '09:00-18:00'));
    expect(answers(closed)).toEqual(closed.map(() => 'closed'));
    expect(answers(unknown)).toEqual(unknown.map(() => 'unknown'));
  });

  test('a rest day is closed even when the hours are unknown', () => {
    expect([MON, TUE].map((date) => read(null, date, '매주 월요일'))).toEqual(['closed', 'unknown']);
  });

  test('a day that the hours leave out is unknown where the place claims never to close', () => {
    expect(read('평일 09:00~18:00', SAT, '연중무휴')).toBe('unknown');
  });

  test.each([
    ['09:00~18:00', '연중무휴', true],
    ['09:00~18:00', '없음', true],
    ['09:00~18:00', MOVED, true],
    ['화~일 09:00~18:00', null, true],
    ['09:00~18:00 (월요일 휴관)', null, true],
    ['상시 개방', null, true],
    ['09:00~18:00', null, false],
    ['평일 09:00~18:00 주말 10:00~17:00', undefined, false],
    ['09:00~18:00', '비정기적 휴무', false],
    ['09:00~18:00', '점포별 상이', false],
  ])('%s with %s states its rest days: %s', (hours, restDays, known) => {
    expect(restDaysKnown({ hours, restDays })).toBe(known);
  });
});

test('changing an answer does not change the next', () => {
  hoursOn({ hours: '09:00~18:00' }, MON)[0].to = 0;
  expect(hoursOn({ hours: '09:00~18:00' }, MON)).toEqual([{ from: 540, to: 1080 }]);
});
