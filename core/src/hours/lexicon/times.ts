import { MINUTES_PER_DAY } from '../../time';
import { memoise } from '../memoise';
import type { Lexeme, Moment, Token } from '../token';

const NOON = 720;
const MERIDIEM = String.raw`(?:[ap]\.?m\b\.?)`;
const DAY_PART = `(?:오전|오후|새벽|아침|저녁|밤|낮|\\b[ap]m)`;
const DIGITAL = String.raw`\d{1,2} ?[:;] ?[0-5]\d(?::00)?(?: ?[시분](?:(?![가-힣])|(?=까지|부터)))?`;
const SPOKEN = String.raw`\d{1,2} ?시(?!간)(?: ?\d{1,2} ?분(?! ?전)| ?반)?`;
const CLOCK = String.raw`(?:(?:${DAY_PART} ?)?(?<!\d)(?:${DIGITAL}|${SPOKEN}|\d{1,2}(?= ?${MERIDIEM}))(?: ?${MERIDIEM}(?! ?\d))?|자정|정오|midnight|noon)`;
const SUN = String.raw`(?:(?:일출|일몰|해질 ?(?:때|녘|무렵)|sunrise|sunset)(?: ?(?:시간|시|직?[전후]|이[전후])(?![가-힣])| ?시(?![간설작]))?)`;
const NEXT_DAY = String.raw`(?:\(?(?:익일|다음 ?[날일]|명일|(?:the )?(?:next|following) day)\)?)`;
/** `1800`, `18.00` and `18` are times only beside a sure one. */
const BARE = String.raw`(?<![\d:.])\d{1,2}(?:\.?[0-5]0)?(?![\d:.]|(?!까지|시|입장)[가-힣]| ?(?:[월일회부분인명층번]|min))`;
const HOUR = String.raw`(?:09|1\d|2[0-4])(?![\d:.]| ?[월일회부분인명층번세])`;
const TO = String.raw` ?(?:~+|-(?: ?-)?|부터 ?~?|에서|to|until) ?(?:${NEXT_DAY} ?)?`;
const END = `(?:${CLOCK}|${SUN})`;
const RANGE = String.raw`(?:${END}${TO}(?:${END}|${BARE})|${BARE} ?~ ?${CLOCK}|${BARE}-${SPOKEN}|(?<![\d:.-])${HOUR} ?[~-] ?${HOUR}(?!-))(?!\d| ?~ ?\d)(?: ?${NEXT_DAY}(?! ?\d))?(?: ?까지)?`;

/** `개장 09:00 / 폐장 18:00`. */
const OPEN_AND_SHUT = String.raw`(?:개[장관]|오픈|입장)(?: ?시간)?[ :]*\d\d?:\d\d[ ,/~\n-]*(?:폐[장관]|마감|퇴장)(?: ?시간)?[ :]*(?:익일 ?)?\d\d?:\d\d`;

const MOMENTS = new RegExp(`${END}|${BARE}`, 'g');
const SAYS_NEXT_DAY = new RegExp(`${NEXT_DAY}|새벽|오전|am`);

function readMoment(text: string): Moment {
  if (/일출|sunrise/.test(text)) return 'sunrise';
  if (/일몰|해질|sunset/.test(text)) return 'sunset';
  if (/자정|midnight/.test(text)) return MINUTES_PER_DAY;
  const digits = /(\d{1,2})\D*(\d\d?)?/.exec(text.replace(/^(\d\d?)(\d\d)$/, '$1:$2'));
  if (!digits) return NOON;
  const minutes = Number(digits[1]) * 60 + (text.includes('반') ? 30 : Number(digits[2] ?? 0));
  const inTwelve = minutes >= NOON && minutes < NOON + 60;
  if (inTwelve && /밤|새벽|오전|a\.?m/.test(text)) return minutes - NOON;
  return minutes < NOON && /오후|저녁|밤|p\.?m|낮 ?[1-6](?!\d)/.test(text) ? minutes + NOON : minutes;
}

/** An end before its start is after midnight, unless it reads better as an afternoon: `9시~6시`, `10:00~08:00`. */
function endAfter(from: number, to: number, endText: string): number {
  if (to > from) return to;
  const unmarked = !SAYS_NEXT_DAY.test(endText) && from <= NOON && to !== from && to + NOON > from;
  return unmarked &&
    (to > 6 * 60 || (to > 4 * 60 && from < 10 * 60) || (from === NOON ? /^\D*[1-6]시/ : /^\D*[4-6]시/).test(endText))
    ? to + NOON
    : to + MINUTES_PER_DAY;
}

function readRange(text: string): Token[] {
  const [start = '', end = ''] = text.match(MOMENTS) ?? [];
  const [from, to] = [readMoment(start), readMoment(end)];
  if (typeof from !== 'number' || typeof to !== 'number') return [{ kind: 'range', range: { from, to } }];
  if (from > MINUTES_PER_DAY || to > MINUTES_PER_DAY + NOON) return [{ kind: 'garbled' }];
  const opening = from % MINUTES_PER_DAY;
  const endText = text.slice(start.length);
  const sharesAfternoon = /오후|pm/.test(start) && !SAYS_NEXT_DAY.test(endText) && to < NOON && to + NOON > opening;
  const closing = sharesAfternoon ? to + NOON : endAfter(opening, to, endText);
  return [{ kind: 'range', range: { from: opening, to: closing } }];
}

function readClock(text: string): Token[] {
  const at = readMoment(text);
  return typeof at === 'number' ? [{ kind: 'clock', at }] : [];
}

function minutesIn(text: string): number {
  const hours = /(\d(?:\.5)?|한|두|one|an|two) ?(?:시간|h)/.exec(text)?.[1] ?? '0';
  const wholeHours = /두|two/.test(hours) ? 2 : /\d/.test(hours) ? Number(hours) : 1;
  const minutes = text.includes('반') ? 30 : Number(/(\d+) ?(?:분|m)/.exec(text)?.[1] ?? 0);
  return wholeHours * 60 + minutes;
}

const readBefore = (text: string): Token[] => [{ kind: 'beforeClosing', minutes: minutesIn(text) }];

function readExtension(text: string): Token[] {
  const minutes = minutesIn(text);
  if (minutes > NOON) return [{ kind: 'garbled' }];
  return [{ kind: 'extension', minutes: text.includes('단축') ? -minutes : minutes }];
}

const HOURS = String.raw`(?:\d(?:\.5)?|한|두|one|an|two) ?(?:시간|hours?|hrs?)`;
const MINUTES = String.raw`\d{1,3} ?(?:분|min(?:ute)?s?)`;
const DURATION = String.raw`(?<!\d)(?:${HOURS}(?: ?${MINUTES}| ?반)?|${MINUTES})`;

/** Most texts are made of the same few hundred ranges. Each use gets a token of its own. */
const knownRange = memoise(2048, readRange);

export const TIME_LEXEMES: Lexeme[] = [
  [`${RANGE}|${OPEN_AND_SHUT}`, (text) => knownRange(text).map((token) => ({ ...token }))],
  [`${DURATION} ?(?:이?전|before(?! sunrise)|prior)(?!.{0,10}될 ?수)`, readBefore],
  [`${DURATION}씩? ?(?:단축|연장(?!.{0,5}(?:가능|[될할] ?수)))`, readExtension],
  [`~ ?${CLOCK}`, (text) => [{ kind: 'until' }, ...readClock(text)]],
  [String.raw`\d{3,}:\d\d|\d\d:\d{3}|\d\d:\d(?!\d)`, () => [{ kind: 'garbled' }]],
  [`${CLOCK}(?= ?(?:부터|에? ?(?:개[관장]|오픈|(?:영업 ?)?시작)))`, (text) => [{ kind: 'from' }, ...readClock(text)]],
  [CLOCK, readClock],
];
