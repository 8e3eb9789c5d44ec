import { addDays, inKorea } from '@kfan/core';

/** An edition of a forecast: its date and hour in Korea. */
export interface Issue {
  date: string;
  hour: number;
}

/** The hours of the day at which an agency issues, in order, and how many minutes later an issue can be read. */
export interface Schedule {
  hours: readonly number[];
  delayMin: number;
}

/** What a service gave, and the issue that it belongs to. That can be an earlier one than was asked for. */
export interface Issued<T> {
  issue: Issue;
  value: T;
}

export const DAILY: Schedule = { hours: [0], delayMin: 0 };
export const HOURLY: Schedule = { hours: Array.from({ length: 24 }, (_, hour) => hour), delayMin: 20 };

/** The last issue before an hour of a date. */
export function issueBefore({ hours }: Schedule, { date, hour }: Issue): Issue {
  const earlier = hours.findLast((each) => each < hour);
  return earlier === undefined ? { date: addDays(date, -1), hour: Math.max(...hours) } : { date, hour: earlier };
}

/** The newest issue that can be read at an instant. */
export function newestIssue(schedule: Schedule, now: Date): Issue {
  const { date, minutes } = inKorea(new Date(now.getTime() - schedule.delayMin * 60_000));
  return issueBefore(schedule, { date, hour: Math.floor(minutes / 60) + 1 });
}

/** `0500` */
export function issueTime({ hour }: Issue): string {
  return `${String(hour).padStart(2, '0')}00`;
}
