import * as gazette from '@hyunbinseo/holidays-kr/all';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { addDays, daysBetween, weekdayOf } from '../time';
import { memoise } from './memoise';

export type Festival = 'seollal' | 'chuseok';

/** What opening hours can depend on, for one date. */
export interface Day {
  date: string;
  month: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekday: number;
  isLastWeek: boolean;
  /** A public holiday other than a plain Sunday. Null in a year that no library covers. */
  holiday: boolean | null;
  /** Days since each lunar festival of this year, negative before it. Null in a year that no library covers. */
  since: Record<Festival, number> | null;
}

const GAZETTED: Record<string, object | undefined> = gazette;
const FIXED_WITH_SUBSTITUTE = ['03-01', '05-01', '05-05', '07-17', '08-15', '10-03', '10-09', '12-25'];
const FIXED_WITHOUT_SUBSTITUTE = ['01-01', '06-06'];

function fromLunar(year: number, month: number, day: number): string | null {
  const calendar = new KoreanLunarCalendar();
  if (!calendar.setLunarDate(year, month, day, false)) return null;
  const solar = calendar.getSolarCalendar();
  return new Date(Date.UTC(solar.year, solar.month - 1, solar.day)).toISOString().slice(0, 10);
}

export const isWeekend = (weekday: number): boolean => weekday === 0 || weekday === 6;

/** The holidays that the law fixes for a year. Only the gazette adds election days and one-off holidays. */
export function statutoryHolidays(year: number): Set<string> | null {
  const [seollal, buddha, chuseok] = [fromLunar(year, 1, 1), fromLunar(year, 4, 8), fromLunar(year, 8, 15)];
  if (!seollal || !buddha || !chuseok) return null;
  const inYear = (monthDay: string): string => `${year}-${monthDay}`;
  const festivals = [seollal, chuseok].flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]);
  const singles = [buddha, ...FIXED_WITH_SUBSTITUTE.map(inYear)];
  const holidays = new Set([...festivals, ...singles, ...FIXED_WITHOUT_SUBSTITUTE.map(inYear)]);
  const lost = [
    ...festivals.filter((date) => weekdayOf(date) === 0),
    ...singles.filter((date, i) => isWeekend(weekdayOf(date)) || festivals.includes(date) || singles.indexOf(date) < i),
  ];
  for (let date of lost) {
    while (holidays.has(date) || isWeekend(weekdayOf(date))) date = addDays(date, 1);
    holidays.add(date);
  }
  return holidays;
}

const yearOf = memoise(8, (year: number) => {
  const gazetted = GAZETTED[`y${year}`];
  return {
    holidays: gazetted ? new Set(Object.keys(gazetted)) : statutoryHolidays(year),
    seollal: fromLunar(year, 1, 1),
    chuseok: fromLunar(year, 8, 15),
  };
});

export const dayOf = memoise(1024, (date: string): Day => {
  const { holidays, seollal, chuseok } = yearOf(Number(date.slice(0, 4)));
  return {
    date,
    month: Number(date.slice(5, 7)),
    dayOfMonth: Number(date.slice(8, 10)),
    weekday: weekdayOf(date),
    isLastWeek: addDays(date, 7).slice(5, 7) !== date.slice(5, 7),
    holiday: holidays && holidays.has(date),
    since: seollal && chuseok ? { seollal: daysBetween(seollal, date), chuseok: daysBetween(chuseok, date) } : null,
  };
});

export const dayBefore = memoise(1024, (day: Day): Day => dayOf(addDays(day.date, -1)));
export const dayAfter = memoise(1024, (day: Day): Day => dayOf(addDays(day.date, 1)));

/** The festival's three days, or the substitute holiday that follows them. */
export function isFestivalPeriod(day: Day, festival: Festival): boolean {
  const since = day.since?.[festival];
  return since !== undefined && (Math.abs(since) <= 1 || (since === 2 && day.holiday === true));
}
