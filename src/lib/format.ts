import { inKorea, pickText, placeName, toClock, type Language, type Names } from '@kfan/core';
import type { TFunction } from 'i18next';
import type { Settings } from '@/store/use-settings';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** Below this, a distance reads better in metres or feet. */
const SHORT_DISTANCE_M = { km: 2000, mi: METRES_PER_MILE / 4 };

export type Format = {
  language: Language;
  /** A text in the fan's language, or else English, or else Korean. */
  text: (names: Names) => string;
  /** The same, but a name known only in Korean is romanised. */
  name: (names: Names) => string;
  /** The Korean name, unless `name` already shows it. */
  korean: (names: Names) => string | undefined;
  date: (date: string) => string;
  dateWithYear: (date: string) => string;
  weekday: (date: string) => string;
  /** An instant as Korea's date and time. */
  instant: (instant: string) => string;
  duration: (minutes: number) => string;
  distance: (metres: number) => string;
  money: (amount: number, currency: string) => string;
};

/** Making an Intl formatter is slow on a phone, so each is made once. */
function dateFormat(language: Language, options: Intl.DateTimeFormatOptions): (date: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) =>
    (format ??= new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' })).format(new Date(date));
}

/** Formats for one language and unit. Dates are calendar dates, whatever the phone's time zone. */
export function createFormat(t: TFunction, language: Language, units: Settings['units']): Format {
  const date = dateFormat(language, { weekday: 'short', month: 'short', day: 'numeric' });
  const tenths = (value: number): string => value.toLocaleString(language, { maximumFractionDigits: 1 });
  const currencies: Record<string, Intl.NumberFormat> = {};
  const name = (names: Names): string => placeName(names, language);

  return {
    language,
    text: (names) => pickText(names, language),
    name,
    korean: (names) => (names.ko === name(names) ? undefined : names.ko),
    date,
    dateWithYear: dateFormat(language, { year: 'numeric', month: 'short', day: 'numeric' }),
    weekday: dateFormat(language, { weekday: 'short' }),
    instant(instant) {
      const korea = inKorea(new Date(instant));
      return t('units.koreaTime', { date: date(korea.date), time: toClock(korea.minutes) });
    },
    duration(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return t('units.minutes', { minutes });
      return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursMinutes', { hours, minutes });
    },
    distance(metres) {
      if (metres >= SHORT_DISTANCE_M[units]) {
        return t(`units.${units}`, { value: tenths(metres / (units === 'km' ? 1000 : METRES_PER_MILE)) });
      }
      return units === 'km'
        ? t('units.m', { value: Math.round(metres) })
        : t('units.ft', { value: Math.round(metres / METRES_PER_FOOT) });
    },
    money: (amount, currency) =>
      (currencies[currency] ??= new Intl.NumberFormat(language, { style: 'currency', currency })).format(amount),
  };
}
