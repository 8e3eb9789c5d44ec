// The rules of Title detail's form: which date it opens on, and what stands in the way of a choice.
import {
  addDays,
  canVisit,
  DEFAULT_START,
  EARLIEST_START,
  inKorea,
  LATEST_START,
  plannableDates,
  toClock,
  toMinutes,
  type Length,
  type Title,
} from '@kfan/core';

/** What the fan has picked. Date and time are left out until they pick one. */
export type Picks = { length: Length; date?: string; startTime?: string };

export type Obstacle =
  | { kind: 'timeOutOfRange' }
  | { kind: 'closed'; nextDate?: string }
  | { kind: 'passed'; now: string; startNow?: string; tomorrow: string };

export type DayChoices = {
  length: Length;
  date: string;
  startTime: string;
  dates: { date: string; open: boolean }[];
  obstacle?: Obstacle;
};

/** The next five-minute mark at which a day may start, if there is one. */
export function startTimeFrom(minutes: number): string | undefined {
  const mark = Math.max(toMinutes(EARLIEST_START), Math.ceil(minutes / 5) * 5);
  return mark <= toMinutes(LATEST_START) ? toClock(mark) : undefined;
}

export function dayChoices(title: Title, picks: Picks, now: Date): DayChoices {
  const { length, startTime = DEFAULT_START[length] } = picks;
  const korea = inKorea(now);
  const inRange = startTime >= EARLIEST_START && startTime <= LATEST_START;
  const dates = plannableDates(now).map((date) => ({
    date,
    open: !inRange || canVisit(title, date, length, startTime),
  }));
  const passed = (date: string): boolean => date === korea.date && toMinutes(startTime) < korea.minutes;
  const picked = dates.find(({ date }) => date === picks.date);
  const { date, open } = picked ??
    dates.find((day) => day.open && !passed(day.date)) ?? { date: korea.date, open: false };

  function obstacle(): Obstacle | undefined {
    if (!inRange) return { kind: 'timeOutOfRange' };
    if (!open) return { kind: 'closed', nextDate: dates.find((day) => day.open && day.date > date)?.date };
    if (!passed(date)) return undefined;
    return {
      kind: 'passed',
      now: toClock(korea.minutes),
      startNow: startTimeFrom(korea.minutes),
      tomorrow: addDays(date, 1),
    };
  }

  return { length, date, startTime, dates, obstacle: obstacle() };
}
