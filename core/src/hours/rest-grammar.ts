import { type DaySet, EVERY_DAY, OTHERWISE, perhaps, recurs, within, without } from './day-set';
import { applyHolidayRule, isHolidayRule } from './moved-rest-days';
import { partsNamed } from './part-names';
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

/** `(7월~8월)을 제외한 화요일`, `성수기(7월~8월)는 무휴`: brackets that the sentence goes on from set nothing aside. */
function unbracketSubjects(tokens: Token[]): Token[] {
  const brackets = tokens.flatMap((_, i) => {
    const end = endOfBracketedDays(tokens, i);
    if (end < 0 || isA(tokens[i - 1], 'when')) return [];
    const isSeason = setsOf(tokens.slice(i, end)).every((set) => set.axis === 'season');
    const goesOn = isA(tokens[end], 'excluding')
      ? isA(tokens[end + 1], 'when', 'weekly')
      : isSeason && isA(tokens[end], 'when', 'weekly', 'neverClosed');
    return goesOn ? [i, end - 1] : [];
  });
  // `[5월~12월] - 매주 월요일`: nor does a heading end before its first line.
  const endsHeading = (i: number): boolean => isA(tokens[i - 1], ']') && isA(tokens[i - 2], 'when');
  return tokens.filter(
    (token, i) => !brackets.includes(i) && token.kind !== ']' && !(token.kind === 'line' && endsHeading(i)),
  );
}

/** Whether a clause lists rest days before its condition. An aside does only if it names a weekday in both. */
function followsList({ tokens, aside }: Clause): boolean {
  const comma = tokens.map(({ kind }) => kind).lastIndexOf('list');
  if (comma < 0) return false;
  return !aside || [tokens.slice(0, comma), tokens.slice(comma)].every((part) => setsOf(part).some(recurs));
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
    // `월요일 휴무, 공휴일 정상 운영`: a comma between what closes and what opens.
    const turns =
      token.kind === 'list' &&
      isA(tokens[i + 1], 'when') &&
      !has(current.tokens, 'if') &&
      (isA(tokens[i - 1], 'open') || (isA(tokens[i - 1], 'closed') && isA(tokens[i + 2], 'open')));
    if (endsItem || turns || isA(token, '(', ')', 'note', 'line', '[')) clauses.push({ tokens: [], aside });
    else if (token.kind === 'if' && followsList(current)) {
      // In a list, a condition begins at the last comma.
      const start = current.tokens.map(({ kind }) => kind).lastIndexOf('list');
      clauses.push({ tokens: [...current.tokens.splice(start), token], aside });
    } else if (token.kind === 'neverClosed' && has(current.tokens, 'closed')) {
      // `월~목 휴장, 6월~9월은 휴장 없음`: what never closes begins after what does.
      const start = current.tokens.map(({ kind }) => kind).lastIndexOf('closed') + 1;
      clauses.push({ tokens: [...current.tokens.splice(start), token], aside: true });
    } else current.tokens.push(token);
  });
  return clauses;
}

/** `겨울철 결빙 시 통제` closes for the weather, and not for the season. */
const isWeather = (token: Token | undefined): boolean =>
  token?.kind === 'word' && /^(?:우천|강설|결빙|폭[설우]|기상|악천후|날씨|눈$)/.test(token.text);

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
    if (token.kind !== 'when' || (token.set.axis === 'season' && isWeather(words[i + 1]))) return;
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

/** A bare `제외` with days on both sides means `제외한`. */
const excludes = (token: Token, i: number, tokens: Token[]): boolean =>
  token.kind === 'excluding' || (token.kind === 'except' && isA(tokens[i - 1], 'when') && isA(tokens[i + 1], 'when'));

/** `일요일을 제외한 공휴일`, `holidays except Sundays`. */
function applyExcluding(closed: DaySet[], tokens: Token[]): DaySet[] {
  const at = tokens.findIndex(excludes);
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

function applyClause(closed: DaySet[], clause: Clause, neverCloses: boolean): DaySet[] {
  const tokens = clause.tokens.filter((token) => !isA(token, 'until', 'only'));
  if (has(tokens, 'garbled')) return [...closed, perhaps(EVERY_DAY)];
  if (has(tokens, 'suspended')) return [...closed, EVERY_DAY];
  if (clause.aside && has(tokens, 'houseRule') && !has(tokens, 'closed')) return closed;
  if (isHolidayRule(tokens)) return applyHolidayRule(closed, tokens);
  const days = daysListed(tokens);
  // `연중무휴 (명절 제외)`: the exceptions to never closing are the rest days.
  if (neverCloses && closed.length === 0 && has(tokens, 'except', 'excluding')) return days;
  if (tokens.some(excludes)) return applyExcluding(closed, tokens);
  // A weekly rest day that cannot be read could be any day.
  if (has(tokens, 'weekly') && days.length === 0 && !clause.aside && closed.length === 0) return [perhaps(EVERY_DAY)];
  if (has(tokens, 'except')) return exceptFromLast(closed, days);
  if (namesOpenDays(tokens)) {
    if (has(tokens, 'word')) return clause.aside ? closed : [...closed, ...days.map(perhaps)];
    const opensOver = (set: DaySet): boolean =>
      recurs(set) || (set.form === 'holiday' && days.every((day) => day.axis === 'days' && day.form === 'yearly'));
    return clause.aside ? closed.map((set) => (opensOver(set) ? without(days, set) : set)) : closed;
  }
  const isRemark = has(tokens, 'sometimes', 'if') || (has(tokens, 'word', 'open') && !has(tokens, 'closed'));
  const unsure = has(tokens, 'range', 'clock') || (clause.aside && isRemark);
  return [...closed, ...(unsure ? days.map(perhaps) : days)];
}

/** `출렁다리 연중무휴 / 수상레저 매주 월요일`: after one part that never closes, any name is another part's. */
function partsAfterOpenPart(tokens: Token[]): string[] {
  const at = tokens.findIndex((token) => isA(token, 'when', 'neverClosed', 'always'));
  if (!isA(tokens[at], 'neverClosed', 'always') || !has(tokens.slice(0, at), 'word')) return [];
  const later = tokens.slice(
    at,
    tokens.findIndex((token) => token.kind === 'when'),
  );
  return later.flatMap((token) => (token.kind === 'word' ? token.text : []));
}

function partsClosed(clauses: Clause[]): string[] {
  const others = partsAfterOpenPart(clauses.flatMap(({ tokens }) => tokens));
  if (others.length > 0) return others;
  const names = clauses
    .filter(({ tokens }) => has(tokens, 'suspended') || (has(tokens, 'when') && !isHolidayRule(tokens)))
    .map(({ tokens }) => tokens.slice(tokens.findIndex((token) => token.kind === 'neverClosed') + 1))
    // `월요일은 포장만 가능` names the part that stays open.
    .map((tokens) => (has(tokens, 'open') ? [] : partsNamed(tokens)));
  return names.every((named) => named.length > 0) ? names.flat() : [];
}

export function parseRestDays(tokens: Token[]): RestDays {
  if (tokens.length === 0) return { closed: [], stated: false, neverCloses: false, parts: [] };
  const clauses = splitClauses(putSeasonsFirst(unbracketSubjects(tokens)));
  const first = tokens.find((token) => isA(token, 'when', 'neverClosed', 'none'));
  const neverCloses = isA(first, 'neverClosed', 'none');
  const closed = clauses.reduce<DaySet[]>((days, clause) => applyClause(days, clause, neverCloses), []);
  const main = clauses.flatMap((clause) => (clause.aside ? [] : clause.tokens));
  const stated = has(main, 'when', 'neverClosed', 'none', 'always') && !has(main, 'varies', 'sometimes');
  return { closed, stated, neverCloses, parts: partsClosed(clauses) };
}
