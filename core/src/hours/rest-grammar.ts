import { type Day, dayAfter, dayBefore, isWeekend } from './calendar';
import { type DaySet, HOLIDAYS, MAYBE, NO, perhaps, type Truth, truthOf, within, without } from './day-set';
import { isA, setsOf, type Token } from './token';

export interface RestDays {
  closed: DaySet[];
  /** The text surely states its rest days, or that there are none. */
  stated: boolean;
}

interface Clause {
  tokens: Token[];
  /** In brackets or after a note mark, where it qualifies the main text. */
  aside: boolean;
}

const has = (tokens: Token[], ...kinds: Token['kind'][]): boolean => tokens.some((token) => isA(token, ...kinds));
const recurs = (set: DaySet): boolean => set.form === 'weekly' || set.form === 'monthly';

function splitClauses(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [{ tokens: [], aside: false }];
  let depth = 0;
  let inNote = false;
  for (const token of tokens) {
    if (token.kind === '(') depth++;
    if (token.kind === ')') depth = Math.max(0, depth - 1);
    if (depth === 0 && isA(token, 'note', 'line', ')')) inNote = token.kind === 'note';
    const splits = isA(token, '(', ')', 'note', 'line', '[') || (token.kind === 'slash' && depth === 0 && !inNote);
    if (splits) clauses.push({ tokens: [], aside: depth > 0 || inNote });
    else clauses[clauses.length - 1]?.tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.length > 0);
}

/** The days of a list. A season directly before days narrows them: `동절기 매주 월요일`. */
function daysListed(tokens: Token[]): DaySet[] {
  const listed: DaySet[] = [];
  let seasons: DaySet[] = [];
  let unsure = false;
  tokens.forEach((token, i) => {
    if (token.kind === 'sometimes') unsure = true;
    if (token.kind !== 'when') return;
    const set = unsure || isA(tokens[i + 1], 'sometimes') ? perhaps(token.set) : token.set;
    unsure = false;
    if (set.axis === 'season') return void seasons.push(set);
    if (seasons.length > 0 && recurs(set) && !isA(tokens[i - 1], 'list') && !isA(tokens[i - 2], 'list')) {
      listed.push(within(seasons, set));
    } else listed.push(...seasons, set);
    seasons = [];
  });
  return [...listed, ...seasons];
}

/** Whether a rest day that fell on a holiday has moved to this day. */
function movedTo(day: Day, rest: DaySet, toWorkingDay: boolean): Truth {
  const isOff = (other: Day): boolean => other.holiday === true || (toWorkingDay && isWeekend(other.weekday));
  if (toWorkingDay && isOff(day)) return NO;
  let truth = NO;
  let earlier = dayBefore(day);
  for (let gap = 1; gap === 1 || isOff(earlier); gap++) {
    const fell = Math.min(rest.covers(earlier), truthOf(earlier.holiday));
    // "The next day" does not say what happens when that is a holiday too.
    truth = Math.max(truth, toWorkingDay || (gap === 1 && !day.holiday) ? fell : Math.min(fell, MAYBE));
    if (!isOff(earlier)) break;
    earlier = dayBefore(earlier);
  }
  return truth;
}

/** `월요일이 공휴일인 경우 그 다음날`: what becomes of the regular rest days on a holiday. */
function applyHolidayRule(closed: DaySet[], tokens: Token[]): DaySet[] {
  const condition = tokens.findIndex((token) => token.kind === 'if');
  const outcome = condition === 0 ? tokens : tokens.slice(condition);
  const subjects = setsOf(tokens.slice(0, condition)).filter(recurs);
  const targets = condition === 0 ? [] : setsOf(outcome).filter(recurs);
  const moves = has(tokens, 'nextDay', 'nextWorkingDay') || setsOf(outcome).some((set) => set.form === 'afterHoliday');
  if (!moves && targets.length === 0 && has(outcome, 'closed') && !has(outcome, 'open', 'except', 'none')) {
    return [...closed, ...subjects.map((set) => within([HOLIDAYS], set))];
  }
  return closed.flatMap((rest) => {
    if (!recurs(rest)) return [rest];
    const kept = without([subjects.length > 0 ? within(subjects, HOLIDAYS) : HOLIDAYS], rest);
    const toWorkingDay = has(tokens, 'nextWorkingDay');
    if (moves) return [kept, { ...HOLIDAYS, covers: (day: Day) => movedTo(day, rest, toWorkingDay) }];
    return [
      kept,
      ...targets.map((target) => ({ ...HOLIDAYS, covers: (day: Day) => movedWithinWeek(day, rest, target) })),
    ];
  });
}

/** `공휴일인 경우 화요일 휴무`: the named weekday next to the holiday closes instead. */
function movedWithinWeek(day: Day, rest: DaySet, target: DaySet): Truth {
  const fell = [dayBefore(day), dayAfter(day)].map((other) => Math.min(rest.covers(other), truthOf(other.holiday)));
  return Math.min(target.covers(day), Math.max(...fell));
}

function isHolidayRule(tokens: Token[]): boolean {
  return has(tokens, 'if') && setsOf(tokens).some((set) => set.form === 'holiday' || set.form === 'afterHoliday');
}

/** `일요일을 제외한 공휴일`, `holidays except Sundays`. */
function applyExcluding(closed: DaySet[], tokens: Token[]): DaySet[] {
  const at = tokens.findIndex((token) => token.kind === 'excluding');
  const [before, after] = [daysListed(tokens.slice(0, at)), daysListed(tokens.slice(at))];
  const [excluded, ...others] = before.reverse();
  if (!excluded) return exceptFromLast(closed, after);
  return [...closed, ...others, ...after.map((set) => without([excluded], set))];
}

function exceptFromLast(closed: DaySet[], exceptions: DaySet[]): DaySet[] {
  return closed.map((set, i) => (i === closed.length - 1 ? without(exceptions, set) : set));
}

function applyClause(closed: DaySet[], { tokens, aside }: Clause): DaySet[] {
  if (isHolidayRule(tokens)) return applyHolidayRule(closed, tokens);
  if (has(tokens, 'excluding')) return applyExcluding(closed, tokens);
  const days = daysListed(tokens);
  if (has(tokens, 'except')) return exceptFromLast(closed, days);
  if (has(tokens, 'open', 'neverClosed') && !has(tokens, 'closed')) {
    if (has(tokens, 'word')) return aside ? closed : [...closed, ...days.map(perhaps)];
    if (aside) return closed.map((set) => (recurs(set) ? without(days, set) : set));
    if (has(tokens, 'open')) return closed;
  }
  const isRemark = has(tokens, 'range', 'clock') || (aside && has(tokens, 'word') && !has(tokens, 'closed'));
  return [...closed, ...(isRemark ? days.map(perhaps) : days)];
}

export function parseRestDays(tokens: Token[]): RestDays {
  const clauses = splitClauses(tokens);
  const closed = clauses.reduce(applyClause, []);
  const main = clauses.flatMap((clause) => (clause.aside ? [] : clause.tokens));
  const stated = has(main, 'when', 'neverClosed', 'none', 'always') && !has(main, 'varies', 'sometimes');
  return { closed, stated };
}
