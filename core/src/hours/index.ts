import { DAYS_AHEAD } from '../time';
import { type Day, dayOf, isFestivalPeriod } from './calendar';
import { anyCovers, EVERY_DAY, NO, YES } from './day-set';
import { spansOn } from './evaluate';
import { parseHours } from './hours-grammar';
import { memoise } from './memoise';
import { joinDayPhrases } from './phrases';
import { ALL_DAY } from './ranges';
import { parseRestDays, type RestDays } from './rest-grammar';
import { separateRestDays } from './rest-in-hours';
import type { Block, Schedule, Span } from './schedule';
import { splitStatements } from './statements';
import { joinStays } from './stays';
import { has, isA, setsOf, type Token } from './token';
import { tokenise } from './tokenise';
import { inReadingOrder } from './word-order';

export type { Span } from './schedule';

interface Texts {
  hours?: string | null;
  restDays?: string | null;
}

interface Hours extends Schedule, Pick<RestDays, 'stated'> {
  /** Remembered for each date, since many places share a text and a plan asks about one date. */
  on: (day: Day) => { spans: Span[] | null };
}

/** Longer texts are unknown. */
const MAX_TEXT_LENGTH = 1000;
/** Room for every distinct text of the national place list, in Korean and English. */
const CACHED_TEXTS = 16_384;
/** Room for every date that can be planned. */
const CACHED_DATES = DAYS_AHEAD + 2;

/** Seven days with no holiday among them. */
const PLAIN_WEEK = [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`);

const tokensOf = (text: string): Token[] =>
  text.length > MAX_TEXT_LENGTH ? [{ kind: 'garbled' }] : joinDayPhrases(tokenise(text));

const readRestDays = memoise(CACHED_TEXTS, (text: string) => parseRestDays(tokensOf(text)));

/** Hours state their rest days by leaving a weekday out, or by saying "every day" or "always". */
function impliesRestDays(blocks: Block[], tokens: Token[]): boolean {
  if (has(tokens, 'neverClosed') || isA(tokens[0], 'always') || setsOf(tokens).includes(EVERY_DAY)) return true;
  const listed = (day: Day): boolean =>
    blocks.some(({ scope }) => scope.days.length === 0 || anyCovers(scope.days, day) > NO);
  return blocks.length > 0 && !PLAIN_WEEK.map(dayOf).every(listed);
}

const isAlwaysOpen = ({ main }: Schedule): boolean => main.some(({ ranges }) => ranges.includes(ALL_DAY));

const readHours = memoise(CACHED_TEXTS, (text: string): Hours => {
  const tokens = separateRestDays(tokensOf(text));
  const rest = parseRestDays(tokens.rest);
  const schedule = parseHours(splitStatements(inReadingOrder(joinStays(tokens.hours))));
  // `공원 상시 개방 / 전시관 09:00~18:00 (월요일 휴관)`: grounds with no gate do not rest with their parts.
  const restsInPart = isAlwaysOpen(schedule) && (schedule.others.length > 0 || rest.parts.length > 0);
  return {
    ...schedule,
    closed: restsInPart ? schedule.closed : [...rest.closed, ...schedule.closed],
    stated: rest.stated || impliesRestDays([...schedule.main, ...schedule.others], tokens.hours),
    on: memoise(CACHED_DATES, (day: Day) => ({ spans: spansOn(schedule, day) })),
  };
});

/** `연중무휴 (물놀이장 월요일 휴무)`: a part's rest days leave open a place that never closes, unless it is the main part. */
function restsOnlyInPart({ parts, neverCloses }: RestDays, schedule: Schedule): boolean {
  if (parts.length === 0) return false;
  const name = schedule.main[0]?.facility;
  const isMain = !!name && parts.some((part) => part.includes(name) || name.includes(part));
  return !isMain && (neverCloses || isAlwaysOpen(schedule));
}

/** The open spans of a date in minutes from its midnight: none on a closed day, and null when the text is not sure. */
export function hoursOn(texts: Texts, date: string): Span[] | null {
  const day = dayOf(date);
  const hours = readHours(texts.hours ?? '');
  const rest = readRestDays(texts.restDays ?? '');
  const closed = Math.max(
    restsOnlyInPart(rest, hours) ? NO : anyCovers(rest.closed, day),
    anyCovers(hours.closed, day),
  );
  if (closed === YES) return [];
  const spans = hours.on(day).spans?.map((span) => ({ ...span })) ?? null;
  if (spans?.length === 0) return rest.stated && rest.closed.length === 0 ? null : spans;
  return closed === NO ? spans : null;
}

/** Whether the text surely states its rest days, or that there are none. */
export function restDaysKnown(texts: Texts): boolean {
  return readRestDays(texts.restDays ?? '').stated || readHours(texts.hours ?? '').stated;
}

/** Whether the only hours given are a night's stay: `named` if the text says so, and `bare` for a mere `15:00~11:00`. */
export function nightStayIn(texts: Texts): Schedule['nightStay'] {
  return readHours(texts.hours ?? '').nightStay;
}

/** Whether a date is in the Seollal or Chuseok holidays, when published hours often do not hold. */
export function isLunarHoliday(date: string): boolean {
  const day = dayOf(date);
  return isFestivalPeriod(day, 'seollal') || isFestivalPeriod(day, 'chuseok');
}
