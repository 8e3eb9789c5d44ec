import {
  EVERY_DAY,
  festivalDays,
  type FestivalPart,
  HOLIDAYS,
  inWeeks,
  perhaps,
  without,
  WORKING_DAYS,
} from './day-set';
import { has, isA, setsOf, type Token } from './token';

type FestivalToken = Extract<Token, { kind: 'festival' }>;

/** `월요일(1, 3주)` becomes `1, 3주 월요일`. */
function putWeeksFirst(tokens: Token[]): Token[] {
  const ordered = [...tokens];
  tokens.forEach((token, i) => {
    if (token.kind !== 'when' || !isA(tokens[i + 1], '(') || !isA(tokens[i + 2], 'weeks')) return;
    let end = i + 2;
    while (isA(tokens[end], 'weeks', 'list', 'slash')) end++;
    if (isA(tokens[end], ')')) ordered.splice(i, end - i, ...tokens.slice(i + 2, end), token, { kind: '(' });
  });
  return ordered;
}

/** `둘째, 넷째 주 월요일`: weeks of the month narrow the weekdays that follow them. */
function joinWeeks(tokens: Token[]): Token[] {
  let weeks: number[] = [];
  return tokens.flatMap((token): Token[] => {
    if (token.kind === 'weeks') weeks = [...weeks, ...token.weeks];
    if (weeks.length === 0) return [token];
    if (isA(token, 'weeks', 'list', 'slash')) return [];
    const narrowed: Token = token.kind === 'when' ? { kind: 'when', set: inWeeks(weeks, token.set) } : token;
    weeks = [];
    return [narrowed];
  });
}

function widen(part: FestivalPart, more: NonNullable<FestivalPart>): FestivalPart {
  return part === 'period' || more === 'period' ? 'period' : [...(part ?? []), ...more];
}

/** `설·추석 전날 및 당일`: the parts after a list of festivals belong to each festival in it. */
function joinFestivals(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  let listed: FestivalToken[] = [];
  let hasParts = false;
  for (const token of tokens) {
    if (token.kind === 'festival') {
      const inherited = hasParts ? null : (listed[0]?.part ?? null);
      if (hasParts) listed = [];
      hasParts = false;
      token.part ??= inherited;
      listed.push(token);
      joined.push(token);
    } else if (listed.length > 0 && isA(token, 'festivalPart', 'nextDay')) {
      const more = token.kind === 'festivalPart' ? token.part : [0, 1];
      for (const festival of listed) festival.part = widen(festival.part, more);
      hasParts = true;
    } else {
      if (!isA(token, 'list', 'slash', '(', ')')) listed = [];
      if (token.kind !== 'festivalPart') joined.push(token);
      else if (token.part === 'period') joined.push({ kind: 'when', set: perhaps(HOLIDAYS) });
    }
  }
  return joined.map((token) =>
    token.kind === 'festival' ? { kind: 'when', set: festivalDays(token.festival, token.part) } : token,
  );
}

/** The index after a bracket at `start` that holds nothing but days, or -1. */
export function endOfBracketedDays(tokens: Token[], start: number): number {
  if (!isA(tokens[start], '(') || !isA(tokens[start + 1], 'when')) return -1;
  let end = start + 1;
  while (isA(tokens[end], 'when', 'list', 'slash')) end++;
  return isA(tokens[end], ')') ? end + 1 : -1;
}

const isNamedSeason = (token: Token | undefined): boolean => token?.kind === 'when' && token.set.form === 'namedSeason';
const isMonths = (token: Token | undefined): boolean =>
  token?.kind === 'when' && token.set.axis === 'season' && !isNamedSeason(token);

const isDays = (token: Token | undefined): boolean => token?.kind === 'when' && token.set.axis === 'days';

const isWorkingWeek = (token: Token | undefined): boolean =>
  token?.kind === 'when' && token.set.form === 'weekly' && token.set.size >= 4 * 52;

/** `하절기(3월~10월)`, `평일(화~금)`: a name gives way to the days that spell it out. */
function dropGlossedNames(tokens: Token[]): Token[] {
  return tokens.filter((token, i) => {
    let next = i + 1;
    while (isA(tokens[next], 'list') && isNamedSeason(tokens[next + 1])) next += 2;
    const gloss = tokens[isA(tokens[next], '(', ']') ? next + 1 : next];
    if (isNamedSeason(token)) return !isMonths(gloss) && !isMonths(tokens[isA(tokens[i - 1], '(') ? i - 2 : i - 1]);
    if (token.kind === 'when' && token.set === WORKING_DAYS && isWorkingWeek(tokens[i + 1])) return false;
    const isWeekly = (other: Token | undefined): boolean => other?.kind === 'when' && other.set.form === 'weekly';
    return !(isWeekly(token) && isWeekly(gloss) && endOfBracketedDays(tokens, i + 1) > 0);
  });
}

/** `주말, 공휴일만 운영` becomes its other days and `휴무`, unless it speaks of a part, a break or the time before it. */
function closeOtherDays(tokens: Token[]): Token[] {
  const only = tokens.findIndex((token, i) => token.kind === 'only' && isA(tokens[i + 1], 'open'));
  let start = only;
  while (isA(tokens[start - 1], 'list') || isDays(tokens[start - 1])) start--;
  const days = setsOf(tokens.slice(start, only));
  if (only < 0 || days.length === 0 || isA(tokens[start - 1], 'word', 'break', 'range', '(')) return tokens;
  const others: Token = { kind: 'when', set: without(days, EVERY_DAY) };
  return [...tokens.slice(0, start), others, { kind: 'closed' }, ...tokens.slice(only + 2)];
}

/** Turns every way of naming days into `when` tokens. */
export function joinDayPhrases(tokens: Token[]): Token[] {
  let joined = has(tokens, 'weeks') ? joinWeeks(putWeeksFirst(tokens)) : tokens;
  if (has(joined, 'festival', 'festivalPart')) joined = joinFestivals(joined);
  return has(joined, 'when') ? closeOtherDays(dropGlossedNames(joined)) : joined;
}
