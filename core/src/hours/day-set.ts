import { type Day, dayAfter, dayBefore, type Festival, isFestivalPeriod, isWeekend } from './calendar';

/** Three-valued truth, ordered so that "and" is the minimum and "or" the maximum. */
export const NO = 0;
export const MAYBE = 0.5;
export const YES = 1;
export type Truth = number;

/** Dates that a text names: "weekends", "March to October", "Chuseok". */
export interface DaySet {
  /** Seasons and days combine ("summer weekends"); two sets on one axis are alternatives. */
  axis: 'season' | 'days';
  form: 'weekly' | 'monthly' | 'holiday' | 'afterHoliday' | 'yearly' | 'namedSeason' | 'otherwise';
  /** Roughly how many days of a year it holds. Where two rules meet, the smaller set's wins. */
  size: number;
  covers: (day: Day) => Truth;
}

export const truthOf = (fact: boolean | null): Truth => (fact === null ? MAYBE : Number(fact));

export function anyCovers(sets: DaySet[], day: Day): Truth {
  let truth = NO;
  for (const set of sets) truth = Math.max(truth, set.covers(day));
  return truth;
}

export const recurs = (set: DaySet): boolean => set.form === 'weekly' || set.form === 'monthly';

export function weekdays(days: number[]): DaySet {
  return { axis: 'days', form: 'weekly', size: days.length * 52, covers: (day) => truthOf(days.includes(day.weekday)) };
}

export const EVERY_DAY = weekdays([0, 1, 2, 3, 4, 5, 6]);

/** A holiday in the week may follow either the working days' hours or the weekend's. */
const workingDay = (day: Day): Truth => (isWeekend(day.weekday) ? NO : day.holiday ? MAYBE : YES);
export const WORKING_DAYS: DaySet = { axis: 'days', form: 'weekly', size: 260, covers: workingDay };
export const WEEKENDS: DaySet = { axis: 'days', form: 'weekly', size: 104, covers: (day) => YES - workingDay(day) };

export const HOLIDAYS: DaySet = { axis: 'days', form: 'holiday', size: 20, covers: (day) => truthOf(day.holiday) };

/** 휴일, "days off": always the public holidays, and often the weekend too. */
export const DAYS_OFF: DaySet = {
  ...HOLIDAYS,
  size: 50,
  covers: (day) => Math.max(truthOf(day.holiday), isWeekend(day.weekday) ? MAYBE : NO),
};

export const AFTER_HOLIDAYS: DaySet = {
  axis: 'days',
  form: 'afterHoliday',
  size: 19,
  covers: (day) => Math.min(truthOf(dayBefore(day).holiday), day.holiday ? MAYBE : YES),
};

export const BEFORE_HOLIDAYS: DaySet = { ...AFTER_HOLIDAYS, covers: (day) => truthOf(dayAfter(day).holiday) };

export const MONTH_ENDS: DaySet = {
  axis: 'days',
  form: 'monthly',
  size: 12,
  covers: (day) => truthOf(dayAfter(day).dayOfMonth === 1),
};

/** "Otherwise": every other rule is narrower. */
export const OTHERWISE: DaySet = { axis: 'season', form: 'otherwise', size: Infinity, covers: () => YES };

export const LAST_WEEK = -1;

export function inWeeks(weeks: number[], set: DaySet): DaySet {
  const inWeek = (day: Day): boolean =>
    weeks.includes(Math.ceil(day.dayOfMonth / 7)) || (day.isLastWeek && weeks.includes(LAST_WEEK));
  return {
    axis: 'days',
    form: 'monthly',
    size: 12 * weeks.length,
    covers: (day) => (inWeek(day) ? set.covers(day) : NO),
  };
}

export function daysOfMonth(days: number[]): DaySet {
  return {
    axis: 'days',
    form: 'monthly',
    size: 12 * days.length,
    covers: (day) => truthOf(days.includes(day.dayOfMonth)),
  };
}

/** From one month and day to another (301 is 1 March), wrapping over New Year. */
export function dates(first: number, last: number): DaySet {
  const covers = (day: Day): Truth => {
    const date = day.month * 100 + day.dayOfMonth;
    return truthOf(first <= last ? date >= first && date <= last : date >= first || date <= last);
  };
  const size = 1 + ((last - first + 1200) % 1200) * 0.3;
  return { axis: first === last ? 'days' : 'season', form: 'yearly', size, covers };
}

export function namedSeason(sureMonths: number[], possibleMonths: number[]): DaySet {
  const covers = ({ month }: Day): Truth =>
    sureMonths.includes(month) ? YES : possibleMonths.includes(month) ? MAYBE : NO;
  return { axis: 'season', form: 'namedSeason', size: 30 * (sureMonths.length + possibleMonths.length), covers };
}

/** Days counted from a lunar festival, its whole holiday, or (null) its day and perhaps the rest of the holiday. */
export type FestivalPart = number[] | 'period' | null;

export function festivalDays(festival: Festival, part: FestivalPart): DaySet {
  const covers = (day: Day): Truth => {
    const since = day.since?.[festival];
    if (since === undefined) return MAYBE;
    if (Array.isArray(part)) return truthOf(part.includes(since));
    if (!isFestivalPeriod(day, festival)) return NO;
    return since === 0 || part === 'period' ? YES : MAYBE;
  };
  return { axis: 'days', form: 'yearly', size: 3, covers };
}

/** The same days, where the text does not commit to them ("every other Sunday"). */
export function perhaps(set: DaySet): DaySet {
  return { ...set, covers: (day) => Math.min(MAYBE, set.covers(day)) };
}

export function within(seasons: DaySet[], set: DaySet): DaySet {
  return { ...set, covers: (day) => Math.min(anyCovers(seasons, day), set.covers(day)) };
}

export function without(exceptions: DaySet[], set: DaySet): DaySet {
  return { ...set, covers: (day) => Math.min(YES - anyCovers(exceptions, day), set.covers(day)) };
}
