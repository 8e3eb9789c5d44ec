const DAY_MS = 86_400_000;

/** Korea is nine hours ahead of UTC all year, so no time-zone data is needed. */
const KOREA_OFFSET_MS = 9 * 3_600_000;

export const MINUTES_PER_DAY = 1440;

/** A course can be planned from today to this many days ahead. */
export const DAYS_AHEAD = 10;

/** The date and the minutes from midnight in Korea at an instant. */
export function inKorea(instant: Date): { date: string; minutes: number } {
  const shifted = new Date(instant.getTime() + KOREA_OFFSET_MS);
  return { date: shifted.toISOString().slice(0, 10), minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes() };
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** The dates that can be planned at an instant, today in Korea first. */
export function plannableDates(now: Date): string[] {
  const today = inKorea(now).date;
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(today, days));
}

export function toMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

/** `HH:mm`; minutes past 1440 wrap into the next day. */
export function toClock(minutes: number): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60) % 24)}:${pad(minutes % 60)}`;
}
