import type { Festival } from './calendar';
import type { DaySet, FestivalPart } from './day-set';

/** Minutes from midnight, or a time that moves with the month. */
export type Moment = number | 'sunrise' | 'sunset';

export interface Range {
  from: Moment;
  to: Moment;
}

export type Mark = 'line' | 'list' | 'slash' | 'note' | '(' | ')' | '[' | ']';

export type Keyword =
  | 'always'
  | 'break'
  | 'lunch'
  | 'entry'
  | 'from'
  | 'until'
  | 'lodging'
  | 'checkIn'
  | 'checkOut'
  | 'closed'
  | 'suspended'
  | 'neverClosed'
  | 'open'
  | 'none'
  | 'except'
  | 'excluding'
  | 'if'
  | 'nextDay'
  | 'nextWorkingDay'
  | 'sometimes'
  | 'partOfDay'
  | 'garbled'
  | 'only'
  | 'houseRule'
  | 'varies'
  | 'weekly';

export type Token =
  | { kind: Mark | Keyword }
  | { kind: 'word'; text: string }
  | { kind: 'clock'; at: number }
  | { kind: 'range'; range: Range }
  | { kind: 'beforeClosing' | 'extension'; minutes: number }
  | { kind: 'when'; set: DaySet }
  | { kind: 'weeks'; weeks: number[] }
  | { kind: 'festival'; festival: Festival; part: FestivalPart }
  | { kind: 'festivalPart'; part: NonNullable<FestivalPart> };

/** A pattern with no capturing groups, and the tokens that its text stands for. */
export type Lexeme = [pattern: string, read: (text: string) => Token[]];

export function isA(token: Token | undefined, ...kinds: Token['kind'][]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function has(tokens: Token[], ...kinds: Token['kind'][]): boolean {
  for (const token of tokens) if (kinds.includes(token.kind)) return true;
  return false;
}

export function setsOf(tokens: Token[]): DaySet[] {
  const sets: DaySet[] = [];
  for (const token of tokens) if (token.kind === 'when') sets.push(token.set);
  return sets;
}
