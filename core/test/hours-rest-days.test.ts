import { describe, expect, test } from 'vitest';
import { restDaysKnown } from '../src/hours';
import { APRIL, CHILDRENS_DAY, CHUSEOK, FRI, JULY, MON, SAT, SUN, TUE, read } from './hours-support';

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
    { text: '매주 월요일, 일요일을 제외한 법정공휴일', closed: [MON, CHILDRENS_DAY], open: ['2027-06-06', SUN] },
    { text: '토요일, 일요일을 제외한 공휴일', closed: [CHILDRENS_DAY], open: [SAT, SUN] },
    { text: '※ 월요일, 추석, 월요일이 공휴일인 경우 화요일', closed: [MON, '2027-10-12'], open: [TUE, '2027-10-11'] },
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
    { text: '성수기(7월~8월)를 제외한 매주 화요일', closed: [TUE], open: [JULY, '2027-07-14'] },
    { text: '월요일 (공휴일일 시 다음날 휴무)', closed: ['2027-03-02'], open: ['2027-03-01', CHILDRENS_DAY] },
    { text: '월요일 (월요일이 공휴일 때에는 정상 영업)', closed: [MON], open: ['2027-03-01', CHILDRENS_DAY] },
    { text: '월요일(단, 빨간날에 정상운영)', closed: [MON], open: ['2027-03-01'] },
    { text: '봄,여름,가을,겨울', open: [MON, JULY] },
    { text: '없음, 물놀이터 월요일 휴무', open: [MON] },
    { text: '연중무휴 (매주 월요일 동물원, 식물원 휴관)', open: [MON] },
    { text: '연중무휴 (매주 월요일 전관 휴관)', closed: [MON] },
    { text: '연중무휴 (월요일은 포장 영업만 가능)', unknown: [MON] },
    { text: '전시관 월요일 휴관', closed: [MON] },
    { text: '연중무휴 ※ 월요일 브런치 휴무', open: [MON] },
    { text: '출렁다리: 연중무휴 / 수상레저: 매주 월요일', open: [MON] },
    { text: '연중무휴 (설, 추석 당일 제외)', closed: [CHUSEOK], open: [MON] },
    { text: '연중무휴 ※ 겨울철 결빙 시 통제', open: [MON] },
    { text: '매주 월요일 ※ 주말 예약 불가', closed: [MON], open: [SAT] },
    { text: '주말만 운영', closed: [MON], open: [SAT] },
    { text: '주중 공휴일', closed: [CHILDRENS_DAY], open: [MON, '2027-06-06'] },
    { text: '일요일 제외 공휴일', closed: [CHILDRENS_DAY], open: [MON, '2027-06-06'] },
    { text: '법정공휴일 (단, 어린이날은 개관)', closed: [CHUSEOK], open: [CHILDRENS_DAY] },
    { text: '공휴일(단, 공휴일과 겹친 일요일 휴무)', closed: ['2027-06-06'], open: [SUN] },
    { text: '월요일 (공휴일에는 개관하고 다음날 휴관)', closed: ['2027-03-02'], open: ['2027-03-01', CHILDRENS_DAY] },
    { text: '월요일 ※ 공휴일 정상 운영, 설·추석 당일 휴무', closed: [CHUSEOK], open: ['2027-03-01'] },
    { text: '월요일 (둘째, 넷째 주)', closed: [MON], open: ['2027-01-18'] },
    { text: '매월 홀수주 월요일', closed: ['2027-01-18'], open: [MON] },
    { text: '매주 화요일 ※ 성수기(7월~8월)에는 연중무휴', closed: [TUE], open: [JULY] },
    { text: '비수기(10월~5월)는 월~목 휴장, 성수기(6월~9월)는 휴장 없음', closed: [TUE], open: [FRI, JULY] },
    { text: '[1월~4월] - 연중무휴 [5월~12월] - 매주 화요일', closed: [JULY], open: [TUE, '2027-07-14'] },
    { text: '성수기를 제외한 모든 화요일', closed: [TUE], unknown: [JULY] },
    { text: '화요일 (단, 화요일이 장날인 경우 금요일 휴무)', closed: [TUE], unknown: [FRI] },
    { text: 'The day before and the day of Seollal & Chuseok', closed: ['2027-09-14'], open: ['2027-09-16'] },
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

  test("a facility's rest day closes the place only if the hours are that facility's", () => {
    const restDays = '공원 연중무휴 / 전시관 월요일';
    expect(read('[전시관] 09:00~18:00 [공원] 상시 개방', MON, restDays)).toBe('closed');
    expect(read('[공원] 상시 개방 [전시관] 09:00~18:00', MON, restDays)).toBe('00:00-00:00+');
    expect(read('상시 개방', MON, '홍보관 월요일 휴관')).toBe('00:00-00:00+');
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
