import { dayOf, isFestivalPeriod } from './calendar';

export interface Span {
  from: number;
  to: number;
  lastEntry?: number;
}

interface OpeningText {
  hours?: string | null;
  restDays?: string | null;
}

const WEEKLY = /^매주 ([일월화수목금토])요일/;

export function restDaysKnown({ restDays }: OpeningText): boolean {
  return restDays === '연중무휴' || WEEKLY.test(restDays ?? '');
}

export function hoursOn({ hours, restDays }: OpeningText, date: string): Span[] | null {
  if (WEEKLY.exec(restDays ?? '')?.[1] === '일월화수목금토'[dayOf(date).weekday]) return [];
  if (hours === '상시 개방') return [{ from: 0, to: 1440 }];
  const match = /^(\d\d):(\d\d)~(\d\d):(\d\d)$/.exec(hours ?? '');
  if (!match) return null;
  const from = Number(match[1]) * 60 + Number(match[2]);
  const to = Number(match[3]) * 60 + Number(match[4]);
  return [{ from, to: to > from ? to : to + 1440 }];
}

export function isLunarHoliday(date: string): boolean {
  return isFestivalPeriod(dayOf(date), 'seollal') || isFestivalPeriod(dayOf(date), 'chuseok');
}
