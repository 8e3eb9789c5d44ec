import { type Day, dayAfter, dayBefore, isWeekend } from './calendar';
import { type DaySet, HOLIDAYS, MAYBE, NO, recurs, type Truth, truthOf, within, without, YES } from './day-set';
import { has, isA, setsOf, type Token } from './token';

const fellOnHoliday = (rest: DaySet, day: Day): Truth => Math.min(rest.covers(day), truthOf(day.holiday));

/** Whether a rest day that fell on a holiday has moved forward to this day. */
function movedForward(rest: DaySet, day: Day, toWorkingDay: boolean): Truth {
  const isOff = (other: Day): boolean => other.holiday === true || (toWorkingDay && isWeekend(other.weekday));
  if (toWorkingDay && isOff(day)) return NO;
  let truth = NO;
  for (let earlier = dayBefore(day), gap = 1; isOff(earlier); earlier = dayBefore(earlier), gap++) {
    // "The next day" does not say what happens when that is a holiday too.
    const isSure = toWorkingDay || (gap === 1 && !day.holiday);
    truth = Math.max(truth, Math.min(fellOnHoliday(rest, earlier), isSure ? YES : MAYBE));
  }
  return day.holiday === null ? fellOnHoliday(rest, dayBefore(day)) : truth;
}

/** `공휴일인 경우 화요일 휴무`: the named weekday beside the holiday closes instead. */
function movedBeside(rest: DaySet, day: Day, target: DaySet): Truth {
  return Math.min(
    target.covers(day),
    Math.max(fellOnHoliday(rest, dayBefore(day)), fellOnHoliday(rest, dayAfter(day))),
  );
}

const isHoliday = (set: DaySet): boolean => set.form === 'holiday' || set.form === 'afterHoliday';

/** Where the condition stands: at an "if", or where `공휴일은 개관하고 다음날 휴관` leaves it unsaid. */
function conditionIn(tokens: Token[]): number {
  const said = tokens.findIndex((token) => token.kind === 'if');
  if (said >= 0 || !has(tokens, 'nextDay', 'nextWorkingDay')) return said;
  return tokens.findIndex((token, i) => token.kind === 'open' && isA(tokens[i - 1], 'when'));
}

export function isHolidayRule(tokens: Token[]): boolean {
  return conditionIn(tokens) >= 0 && setsOf(tokens).some(isHoliday);
}

/** `월요일이 공휴일인 경우 그 다음날`: what becomes of the regular rest days on a holiday. */
export function applyHolidayRule(closed: DaySet[], tokens: Token[]): DaySet[] {
  const condition = conditionIn(tokens);
  const [before, after] = [setsOf(tokens.slice(0, condition)), setsOf(tokens.slice(condition))];
  // Korean puts the condition before its "if", and English after it.
  const [premise, outcome] = before.some(isHoliday) ? [before, after] : [after, before];
  const subjects = premise.filter(recurs);
  const targets = outcome.filter(recurs);
  const alsoClosed = outcome.filter((set) => set.form === 'yearly');
  const movesForward = has(tokens, 'nextDay', 'nextWorkingDay') || after.some((set) => set.form === 'afterHoliday');
  const opens = movesForward || targets.length > 0 || has(tokens, 'open', 'except', 'none');
  if (!opens) return [...closed, ...subjects.map((set) => within([HOLIDAYS], set))];

  const openHolidays = subjects.length > 0 ? within(subjects, HOLIDAYS) : HOLIDAYS;
  const toWorkingDay = has(tokens, 'nextWorkingDay');
  const moved = (rest: DaySet): DaySet['covers'][] =>
    movesForward
      ? [(day) => movedForward(rest, day, toWorkingDay)]
      : targets.map((target) => (day) => movedBeside(rest, day, target));
  return [
    ...closed.map((set) => (recurs(set) ? without([openHolidays], set) : set)),
    ...closed
      .filter(recurs)
      .flatMap(moved)
      .map((covers) => ({ ...HOLIDAYS, covers })),
    ...alsoClosed,
  ];
}
