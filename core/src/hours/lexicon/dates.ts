import type { Festival } from '../calendar';
import * as sets from '../day-set';
import type { Lexeme, Token } from '../token';

const when = (set: sets.DaySet): Token => ({ kind: 'when', set });
const named = (pattern: string, ...all: sets.DaySet[]): Lexeme => [pattern, () => all.map(when)];
const numbersIn = (text: string): number[] => (text.match(/\d+/g) ?? []).map(Number);

// Weekdays. A lone syllable is a weekday only outside a word: 수 is Wednesday, but not in 수영장.
const KOREAN_DAYS = '일월화수목금토';
const ENGLISH_DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const SHORT_DAYS = `(?<![가-힣\\d]|[할될을릴] )(?!일일)[${KOREAN_DAYS}]{1,6}(?:요일?|(?![가-힣])(?! (?:있|없|때|경우)| ?\\d ?회(?!차))|(?=휴무|휴관|은|는))`;
const ENGLISH_DAY = String.raw`\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b\.?`;
const WEEKDAY = `(?:[${KOREAN_DAYS}] ?요일|${SHORT_DAYS}|${ENGLISH_DAY})`;
/** In `월요일, 일요일을 제외한 공휴일` the list of weekdays ends at the comma, since only a weekend is left out of holidays. */
const NEXT_ITEM = '(?<!토|토요일) ?, ?(?:토(?:요일)? ?[,·] ?)?일요일을? ?제외한? ?(?:법정 ?)?(?:공휴일|국경일)';
const WEEKDAY_PARTS = new RegExp(`[${KOREAN_DAYS}]|${ENGLISH_DAYS.join('|')}|[~-]|부터|to|through`, 'g');

function readWeekdays(text: string): Token[] {
  const days: number[] = [];
  let through = false;
  for (const part of text.replace(/요일?/g, '').match(WEEKDAY_PARTS) ?? []) {
    const day = Math.max(KOREAN_DAYS.indexOf(part), ENGLISH_DAYS.indexOf(part));
    if (day >= 0) {
      const previous = days[days.length - 1] ?? day;
      if (through)
        for (let between = (previous + 1) % 7; between !== day; between = (between + 1) % 7) days.push(between);
      days.push(day);
    }
    through = day < 0;
  }
  return [when(sets.weekdays([...new Set(days)]))];
}

// Weeks of the month.
const ORDINALS = ['첫|first', '둘|두|second', '셋|세|third', '넷|네|fourth', '다섯|fifth'].map(
  (word) => new RegExp(word),
);
const WEEK = String.raw`(?:첫|둘|두|셋|세|넷|네|다섯) ?(?:번 ?)?[째쨰재쩨](?: ?주)?|첫 ?주|[홀짝]수 ?주차?|마지막 ?주?(?= ?[일월화수목금토,·])|(?<!\d)(?:[1-5] ?[,·/] ?)*[1-5] ?(?:번 ?째|째|번|주[차째]?)(?: ?주)?|\b(?:first|second|third|fourth|fifth|last|[1-5](?:st|nd|rd|th))\b(?! (?:day|week|order|entr|admi|tick|call|board|floor))`;

function readWeeks(text: string): Token[] {
  if (/마지막|last/.test(text)) return [{ kind: 'weeks', weeks: [sets.LAST_WEEK] }];
  if (/[홀짝]수/.test(text)) return [{ kind: 'weeks', weeks: text.includes('홀') ? [1, 3, 5] : [2, 4] }];
  const spelled = ORDINALS.findIndex((word) => word.test(text));
  return [{ kind: 'weeks', weeks: spelled < 0 ? numbersIn(text) : [spelled + 1] }];
}

// Months and dates.
const ENGLISH_MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NUMBER = String.raw`(?<![\d:])(?:1[0-2]|0?[1-9])`;
const KOREAN_DATE = String.raw`${MONTH_NUMBER} ?월(?!요일)(?: ?\d{1,2} ?일| ?(?:초순?|중순|하순|말일?))?`;
const ENGLISH_DATE = String.raw`\b(?:(?:early|mid|late)[ -])?(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! (?:be|ch|cl|va|di|not))|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?(?: \d{1,2}(?:st|nd|rd|th)?(?![\d:]))?`;
const DOTTED_DATE = String.raw`${MONTH_NUMBER}[./] ?\d{1,2}(?![\d:])\.?일?`;
const DATE = `(?:${KOREAN_DATE}|${ENGLISH_DATE})`;
const THROUGH = / ?(?:~|(?<!mid)-|부터|\bto\b) ?(?:익년도?|다음 ?해|이듬해|차년도)? ?/;

/** The first and last month-and-day that a date may mean: a whole month, a part of one, or one day. */
function readDate(text: string): [first: number, last: number] {
  const english = ENGLISH_MONTHS.findIndex((name) => text.includes(name));
  const [month = 0, day] = english < 0 ? numbersIn(text) : [english + 1, ...numbersIn(text)];
  const start = /중순|mid/.test(text) ? 15 : /하순|말|late/.test(text) ? 21 : 1;
  const end = /중순|mid/.test(text) ? 15 : /초|early/.test(text) ? 10 : 31;
  return [month * 100 + (day ?? start), month * 100 + (day ?? end)];
}

function readDates(text: string): Token[] {
  const [first = '', last = first] = text.split(THROUGH);
  const [from] = readDate(first);
  const sameMonth = last !== first && /^\d+ ?일?$/.test(last);
  return [when(sets.dates(from, sameMonth ? from - (from % 100) + parseInt(last, 10) : readDate(last)[1]))];
}

const festival = (pattern: string, ...festivals: Festival[]): Lexeme => [
  pattern,
  (text) =>
    festivals.map((name) => ({
      kind: 'festival',
      festival: name,
      part: text.includes('before') ? [-1, 0] : text.includes('day of ') ? [0] : null,
    })),
];
const DAY_OF = '(?:(?:day before (?:and|&) (?:the )?)?day of )?';
const yearly = (pattern: string, date: number): Lexeme => named(pattern, sets.dates(date, date));
const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const HOLIDAY = String.raw`(?:(?:법정|국가|대체|임시|관공서의?|국) ?)?(?:공휴일|국경일)|빨간 ?날|법정 ?휴[무관]?일|(?:public|national|legal|official) holidays?`;

export const DATE_LEXEMES: Lexeme[] = [
  [`(?:${DATE}|${MONTH_NUMBER})${THROUGH.source}${DATE}|${DOTTED_DATE} ?~ ?${DOTTED_DATE}`, readDates],
  [String.raw`${MONTH_NUMBER} ?월 ?\d{1,2} ?일? ?~ ?\d{1,2} ?일`, readDates],
  [String.raw`${DATE}|${MONTH_NUMBER}[./]\d{1,2}일|(?<![\d:.])1[./]1(?![\d:])`, readDates],
  [String.raw`${MONTH_NUMBER}(?=(?: ?[,·/] ?\d{1,2}){1,11}(?: ?~ ?\d{1,2})? ?월(?!요일))`, readDates],
  [String.raw`매[월달] ?\d{1,2}일?(?: ?[,·] ?\d{1,2}일?)*(?<=일)`, (text) => [when(sets.daysOfMonth(numbersIn(text)))]],
  [WEEK, readWeeks],
  [`${WEEKDAY}(?:(?!${NEXT_ITEM}) ?(?:[~,·-]|부터|to|through) ?${WEEKDAY}){0,6}`, readWeekdays],
  named('(?<![가-힣\\d])주일(?![가-힣])', sets.weekdays([0])),
  named(String.raw`매일|\bdaily|every ?day`, sets.EVERY_DAY),
  named('(?:주중|평일 ?중) ?공휴일', sets.without([sets.weekdays([0, 6])], sets.HOLIDAYS)),
  named(String.raw`평 ?일|주 ?중|weekdays?`, sets.WORKING_DAYS),
  named(String.raw`주 ?말|weekends?`, sets.WEEKENDS),
  named(
    `(?:${HOLIDAY})의? ?(?:그 )?(?:다음 ?날|익일)|day (?:after|following) (?:a )?(?:${HOLIDAY})`,
    sets.AFTER_HOLIDAYS,
  ),
  named(`(?:${HOLIDAY}|휴일) ?전[날일]`, sets.BEFORE_HOLIDAYS),
  ['대체 ?공?휴일 ?포함', () => []],
  named('(?:대체|임시) ?공?휴일', sets.perhaps(sets.HOLIDAYS)),
  named(HOLIDAY, sets.HOLIDAYS),
  named('말일|마지막 ?날', sets.MONTH_ENDS),
  named('(?<!정기 ?|요일 |하는 )휴일(?!제)', sets.DAYS_OFF),
  festival(String.raw`${DAY_OF}(?:seollal|lunar new year(?:'s)?(?: day)?)(?: \((?:lunar|korean)[^)]*\))?`, 'seollal'),
  festival(String.raw`${DAY_OF}(?:chuseok|korean thanksgiving(?: day)?)(?: \(korean[^)]*\))?`, 'chuseok'),
  festival(
    '(?:설날|구정|(?<![가-힣])설(?![가-힣])|(?<![가-힣])설(?=연휴|당일|명절|추석|과|및|전날))(?: ?명절)?',
    'seollal',
  ),
  festival('추석(?: ?명절)?', 'chuseok'),
  festival('명절', 'seollal', 'chuseok'),
  ['당일', () => [{ kind: 'festivalPart', part: [0] }]],
  ['전[날일]', () => [{ kind: 'festivalPart', part: [-1] }]],
  named('(?<=(?:days?|ends?) ?(?:[,/&]|and) ?|except |excluding )holidays?', sets.HOLIDAYS),
  ['(?<!자)연휴|holidays?', () => [{ kind: 'festivalPart', part: 'period' }]],
  yearly("신정|새해 ?첫 ?날|new year(?:'s)?(?: day)?", 101),
  yearly('삼일절', 301),
  yearly("근로자의? ?날|노동절|labou?r day|workers' day", 501),
  yearly("어린이 ?날|children's day", 505),
  yearly('현충일', 606),
  yearly('광복절', 815),
  yearly('성탄절|크리스마스|christmas(?: day)?', 1225),
  named('그 ?외|나머지', sets.OTHERWISE),
  ['봄[ ,·/]*여름[ ,·/]*가을[ ,·/]*겨울', () => [{ kind: 'neverClosed' }]],
  named('봄철? ?[~-] ?가을', sets.namedSeason([4, 5, 6, 7, 8, 9, 10], [3, 11])),
  named('춘 ?[·,/]? ?추(?:[계절]기?|(?=[·,/]))|간 ?절 ?기', sets.namedSeason([4, 5, 9, 10], [3, 6, 11])),
  named('하 ?절 ?기?|하계(?! ?휴가)|여름(?! ?휴가)철?|summer', sets.namedSeason([5, 6, 7, 8, 9], [3, 4, 10, 11])),
  named('동 ?절 ?기?|동계|겨울철?|혹한기|winter', sets.namedSeason([12, 1, 2], [3, 4, 10, 11])),
  named('춘계|춘절기|봄철?|spring', sets.namedSeason([4, 5], [3])),
  named('추계|추절기|가을철?|autumn|fall(?! on|[a-z])', sets.namedSeason([10], [9, 11])),
  named('[준비]성수기|비수기|off[ -](?:peak[ -])?season', sets.namedSeason([], ALL_MONTHS)),
  named('극?성수기|peak[ -]season', sets.namedSeason([], [7, 8])),
  named('방학', sets.namedSeason([], [12, 1, 2, 6, 7, 8])),
  named('학기', sets.namedSeason([3, 4, 5, 9, 10, 11], [12, 2, 6, 7])),
];
