import { dayOf, isFestivalPeriod } from './calendar';
import { anyCovers, type DaySet, NO, YES } from './day-set';
import { spansOn } from './evaluate';
import { parseHours } from './hours-grammar';
import { memoise } from './memoise';
import { joinDayPhrases } from './phrases';
import { parseRestDays } from './rest-grammar';
import type { Block, Span } from './schedule';
import { splitStatements } from './statements';
import { isA, type Token } from './token';
import { tokenise } from './tokenise';
import { inReadingOrder } from './word-order';

export type { Span } from './schedule';

interface Texts {
  hours?: string | null;
  restDays?: string | null;
}

/** Longer texts are not read. */
const MAX_TEXT_LENGTH = 2000;
/** Room for every distinct text of the national place list. */
const CACHED_TEXTS = 8192;

const tokensOf = (text: string): Token[] => (text.length > MAX_TEXT_LENGTH ? [] : joinDayPhrases(tokenise(text)));

const readRestDays = memoise(CACHED_TEXTS, (text: string) => parseRestDays(tokensOf(text)));

const readHours = memoise(
  CACHED_TEXTS,
  (text: string): { facilities: Block[][]; closed: DaySet[]; stated: boolean } => {
    const tokens = tokensOf(text);
    const { statements, closed } = splitStatements(inReadingOrder(tokens));
    const blocks = parseHours(statements);
    const names = [...new Set(blocks.map((block) => block.facility))];
    const facilities = names.map((name) => blocks.filter((block) => block.facility === name));
    return { facilities, closed, stated: closed.length > 0 || tokens.some((token) => isA(token, 'neverClosed')) };
  },
);

/** The open spans of a date in minutes from its midnight: none on a closed day, and null when the text is not sure. */
export function hoursOn(texts: Texts, date: string): Span[] | null {
  const day = dayOf(date);
  const hours = readHours(texts.hours ?? '');
  const rest = readRestDays(texts.restDays ?? '');
  const closed = rest.closed.length > 0 ? anyCovers(rest.closed, day) : anyCovers(hours.closed, day);
  if (closed === YES) return [];
  const spans = spansOn(hours.facilities, day);
  if (spans?.length === 0) return rest.stated && rest.closed.length === 0 ? null : spans;
  return closed === NO ? spans : null;
}

/** Whether the text surely states its rest days, or that there are none. */
export function restDaysKnown(texts: Texts): boolean {
  return readRestDays(texts.restDays ?? '').stated || readHours(texts.hours ?? '').stated;
}

/** Whether a date is in the Seollal or Chuseok holidays, when published hours often do not hold. */
export function isLunarHoliday(date: string): boolean {
  const day = dayOf(date);
  return isFestivalPeriod(day, 'seollal') || isFestivalPeriod(day, 'chuseok');
}
