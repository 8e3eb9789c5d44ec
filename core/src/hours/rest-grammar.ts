import { type DaySet, EVERY_DAY, OTHERWISE, perhaps, recurs, within, without } from './day-set';
import { partsNamed } from './facilities';
import { applyHolidayRule, isHolidayRule } from './moved-rest-days';
import { endOfBracketedDays } from './phrases';
import { has, isA, setsOf, type Token } from './token';

export interface RestDays {
  closed: DaySet[];
  /** The text surely states its rest days, or that there are none. */
  stated: boolean;
  /** The text opens by saying that there are none. */
  neverCloses: boolean;
  /** The parts of the place whose rest days these are. Empty if any are not tied to a part. */
  parts: string[];
}

interface Clause {
  tokens: Token[];
  /** In brackets or after a note mark, where it qualifies the main text. */
  aside: boolean;
}

/** `첫째 수요일(10월~3월)` becomes `10월~3월 첫째 수요일`. */
function putSeasonsFirst(tokens: Token[]): Token[] {
  const ordered = [...tokens];
  tokens.forEach((token, i) => {
    const end = endOfBracketedDays(tokens, i + 1);
    if (end < 0 || token.kind !== 'when' || !recurs(token.set)) return;
    const inside = tokens.slice(i + 2, end - 1);
    if (setsOf(inside).some((set) => set.axis !== 'season')) return;
    ordered.splice(i, end - i, { kind: 'list' }, ...inside, token, { kind: 'list' });
  });
  return ordered;
}

/** `(7월~8월)을 제외한 화요일`: the brackets set nothing aside. */
function unbracketExcluded(tokens: Token[]): Token[] {
  const brackets = tokens.flatMap((_, i) => {
    const end = endOfBracketedDays(tokens, i);
    return isA(tokens[end], 'excluding') && isA(tokens[end + 1], 'when', 'weekly') && !isA(tokens[i - 1], 'when')
      ? [i, end - 1]
      : [];
  });
  return tokens.filter((_, i) => !brackets.includes(i));
}

function splitClauses(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [{ tokens: [], aside: false }];
  let depth = 0;
  let inNote = false;
  tokens.forEach((token, i) => {
    if (token.kind === '(') depth++;
    if (token.kind === ')') depth = Math.max(0, depth - 1);
    if (depth === 0 && isA(token, 'note', 'line')) inNote = token.kind === 'note';
    const aside = depth > 0 || inNote;
    const endsItem = token.kind === 'slash' && !(aside && isA(tokens[i - 1], 'when'));
    const current = clauses[clauses.length - 1] as Clause;
    if (endsItem || isA(token, '(', ')', 'note', 'line', '[')) clauses.push({ tokens: [], aside });
    else if (token.kind === 'if' && !aside && has(current.tokens, 'list')) {
      // In a list, a condition begins at the last comma.
      const start = current.tokens.map(({ kind }) => kind).lastIndexOf('list');
      clauses.push({ tokens: [...current.tokens.splice(start), token], aside });
    } else current.tokens.push(token);
  });
  return clauses;
}

/** The days of a list. A season directly before days narrows them: `동절기 매주 월요일`. */
function daysListed(tokens: Token[]): DaySet[] {
  const listed: DaySet[] = [];
  let seasons: DaySet[] = [];
  let unsure = false;
  const words = tokens.filter(
    (token) => token.kind !== 'weekly' && !(token.kind === 'when' && token.set === OTHERWISE),
  );
  words.forEach((token, i) => {
    if (token.kind === 'sometimes') unsure = true;
    if (token.kind !== 'when') return;
    const set = unsure || isA(words[i + 1], 'sometimes', 'partOfDay') ? perhaps(token.set) : token.set;
    unsure = false;
    if (set.axis === 'season') seasons.push(set);
    else {
      const narrowed = seasons.length > 0 && recurs(set) && isA(words[i - 1], 'when');
      listed.push(...(narrowed ? [within(seasons, set)] : [...seasons, set]));
      seasons = [];
    }
  });
  return [...listed, ...seasons];
}

/** `일요일을 제외한 공휴일`, `holidays except Sundays`. */
function applyExcluding(closed: DaySet[], tokens: Token[]): DaySet[] {
  const at = tokens.findIndex((token) => token.kind === 'excluding');
  const [before, after] = [daysListed(tokens.slice(0, at)), daysListed(tokens.slice(at))];
  const [excluded, ...others] = before.reverse();
  if (!excluded) return exceptFromLast(closed, after);
  if (after.length === 0)
    return [...closed, ...others, without([excluded], has(tokens, 'closed') ? EVERY_DAY : perhaps(EVERY_DAY))];
  return [...closed, ...others, ...after.map((set) => without([excluded], set))];
}

function exceptFromLast(closed: DaySet[], exceptions: DaySet[]): DaySet[] {
  if (closed.length === 0 && exceptions.length > 0) return [perhaps(EVERY_DAY)];
  return closed.map((set, i) => (i === closed.length - 1 ? without(exceptions, set) : set));
}

/** `7~8월 무휴`, `개장기간 3월~11월`: the clause's days are ones on which the place opens. */
function namesOpenDays(tokens: Token[]): boolean {
  const opensBeside = (token: Token, i: number): boolean =>
    (isA(token, 'open', 'neverClosed') && isA(tokens[i - 1], 'when')) ||
    (token.kind === 'open' && isA(tokens[i + 1], 'when'));
  return !has(tokens, 'closed') && tokens.some(opensBeside);
}

function applyClause(closed: DaySet[], clause: Clause): DaySet[] {
  const tokens = clause.tokens.filter((token) => token.kind !== 'until');
  if (has(tokens, 'garbled')) return [...closed, perhaps(EVERY_DAY)];
  if (has(tokens, 'suspended')) return [...closed, EVERY_DAY];
  if (isHolidayRule(tokens)) return applyHolidayRule(closed, tokens);
  if (has(tokens, 'excluding')) return applyExcluding(closed, tokens);
  const days = daysListed(tokens);
  // A weekly rest day that cannot be read could be any day.
  if (has(tokens, 'weekly') && days.length === 0 && !clause.aside && closed.length === 0) return [perhaps(EVERY_DAY)];
  if (has(tokens, 'except')) return exceptFromLast(closed, days);
  if (namesOpenDays(tokens)) {
    if (has(tokens, 'word')) return clause.aside ? closed : [...closed, ...days.map(perhaps)];
    return clause.aside ? closed.map((set) => (recurs(set) ? without(days, set) : set)) : closed;
  }
  const isRemark = has(tokens, 'sometimes') || (has(tokens, 'word', 'open') && !has(tokens, 'closed'));
  const unsure = has(tokens, 'range', 'clock') || (clause.aside && isRemark);
  return [...closed, ...(unsure ? days.map(perhaps) : days)];
}

function partsClosed(clauses: Clause[]): string[] {
  const names = clauses
    .filter(({ tokens }) => has(tokens, 'suspended') || (has(tokens, 'when') && !isHolidayRule(tokens)))
    .map(({ tokens }) => tokens.slice(tokens.findIndex((token) => token.kind === 'neverClosed') + 1))
    // `월요일은 포장만 가능` names the part that stays open.
    .map((tokens) => (has(tokens, 'open') ? [] : partsNamed(tokens)));
  return names.every((named) => named.length > 0) ? names.flat() : [];
}

export function parseRestDays(tokens: Token[]): RestDays {
  const clauses = splitClauses(putSeasonsFirst(unbracketExcluded(tokens)));
  const closed = clauses.reduce(applyClause, []);
  const main = clauses.flatMap((clause) => (clause.aside ? [] : clause.tokens));
  const stated = has(main, 'when', 'neverClosed', 'none', 'always') && !has(main, 'varies', 'sometimes');
  const first = tokens.find((token) => isA(token, 'when', 'neverClosed', 'none'));
  return { closed, stated, neverCloses: isA(first, 'neverClosed', 'none'), parts: partsClosed(clauses) };
}
