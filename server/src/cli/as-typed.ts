// Options as people type them. What could mean two things is passed on unchanged, for the request's schema to refuse.
import { addDays, inKorea } from '@kfan/core';

const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$|^(\d{4})(\d\d)(\d\d)$/;
const TIME = /^(\d\d?)(?:[:.]?(\d\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/;

function tidy(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

function twoDigits(part: string | number): string {
  return String(part).padStart(2, '0');
}

/** `tomorrow`, `2027/1/8`, `2027. 1. 8.` or `20270108` as YYYY-MM-DD. */
export function dateAsTyped(typed: string, now: Date): string {
  const daysAhead = ['today', 'tomorrow'].indexOf(tidy(typed));
  if (daysAhead >= 0) return addDays(inKorea(now).date, daysAhead);
  return YEAR_FIRST.exec(tidy(typed))?.slice(1).filter(Boolean).map(twoDigits).join('-') ?? typed;
}

/** `9`, `9.30`, `0930` or `2 pm` as HH:mm. */
export function timeAsTyped(typed: string): string {
  const [, hour, minutes = '00', half] = TIME.exec(tidy(typed)) ?? [];
  if (!hour || (half && Number(hour) > 12)) return typed;
  return `${twoDigits(half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour)}:${minutes}`;
}

/** `Full day` as `full`. */
export function lengthAsTyped(typed: string): string {
  return tidy(typed).replace(/[ -]?day$/, '');
}
