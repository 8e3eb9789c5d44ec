import { daysBetween, type City, type Forecast } from '@kfan/core';
import { issueBefore, newestIssue, type Issue } from '../sources/issues';
import {
  fetchMidSky,
  fetchMidTemperature,
  FIRST_MID_DAY,
  MID_SCHEDULE,
  MORNING_ISSUE,
  type HalfDay,
  type MidSky,
} from '../sources/weather-mid';
import { fetchShortForecast, SHORT_SCHEDULE, type ShortDay } from '../sources/weather-short';
import type { Dated, Lookup } from './lookup';

export type Weather = Pick<Forecast, 'tempHigh' | 'tempLow' | 'condition' | 'precipPct'>;

/** A course's date, and the hours of the day in which it begins and ends. */
export interface Outing {
  date: string;
  fromHour: number;
  toHour: number;
}

/** The last issue that holds its own day's low, and the first that reaches day 4. */
const EARLY_ISSUE = 2;
const EVENING_ISSUE = 17;
const NOON = 12;

function commonest<T>(values: T[]): T | null {
  const count = (value: T): number => values.filter((each) => each === value).length;
  return values.reduce<T | null>((best, value) => (best === null || count(value) > count(best) ? value : best), null);
}

function extreme(pick: (...values: number[]) => number, values: number[]): number | null {
  return values.length > 0 ? pick(...values) : null;
}

function summarise(day: ShortDay, { fromHour, toHour }: Outing): Weather {
  const all = Object.values(day.hours);
  const during = Object.entries(day.hours).flatMap(([hour, slot]) =>
    +hour >= fromHour && +hour <= toHour ? slot : [],
  );
  const slots = during.length > 0 ? during : all;
  const temps = all.flatMap((slot) => slot.temp ?? []);
  const chances = slots.flatMap((slot) => slot.precipPct ?? []);
  return {
    tempHigh: day.high ?? extreme(Math.max, temps),
    tempLow: day.low ?? extreme(Math.min, temps),
    condition: commonest(slots.flatMap((slot) => slot.falling ?? [])) ?? commonest(slots.flatMap((s) => s.sky ?? [])),
    precipPct: extreme(Math.max, chances),
  };
}

async function shortTerm(lookup: Lookup, city: City, outing: Outing, newest: Issue): Promise<Dated<Weather> | null> {
  const grid = { nx: city.weatherGridX, ny: city.weatherGridY };
  const dayIn = async (edition: string, issue: Issue): Promise<Dated<ShortDay> | null> => {
    const answer = await lookup.ask({
      source: 'shortWeather',
      key: `${edition} ${grid.nx},${grid.ny}`,
      issue,
      fetch: (wanted) => fetchShortForecast(lookup.gateway, grid, wanted),
    });
    const value = answer?.value[outing.date];
    return answer && value ? { value, fetchedAt: answer.fetchedAt } : null;
  };

  const needsEarly = outing.date === newest.date && newest.hour > EARLY_ISSUE;
  const [latest, early] = await Promise.all([
    dayIn('newest', newest),
    needsEarly ? dayIn('early', { date: newest.date, hour: EARLY_ISSUE }) : null,
  ]);
  const main = latest ?? early;
  if (!main) return null;
  const day = { ...early?.value, ...main.value, hours: { ...early?.value.hours, ...main.value.hours } };
  return { value: summarise(day, outing), fetchedAt: main.fetchedAt };
}

/** The wetter of the halves of the day that the course is out in. */
function wetterHalf({ morning, afternoon }: MidSky, { fromHour }: Outing): HalfDay {
  return fromHour < NOON && (morning.precipPct ?? 0) > (afternoon.precipPct ?? 0) ? morning : afternoon;
}

async function midTerm(lookup: Lookup, city: City, outing: Outing): Promise<Dated<Weather> | null> {
  const newest = newestIssue(MID_SCHEDULE, lookup.now);
  const needsMorning = newest.hour !== MORNING_ISSUE && daysBetween(newest.date, outing.date) === FIRST_MID_DAY;
  const [edition, issue] = needsMorning ? ['morning', issueBefore(MID_SCHEDULE, newest)] : ['newest', newest];
  const [skies, temperatures] = await Promise.all([
    lookup.ask({
      source: 'midWeather',
      key: `${edition} sky ${city.midLandRegion}`,
      issue,
      fetch: (wanted) => fetchMidSky(lookup.gateway, city.midLandRegion, wanted),
    }),
    lookup.ask({
      source: 'midWeather',
      key: `${edition} temperature ${city.midTempRegion}`,
      issue,
      fetch: (wanted) => fetchMidTemperature(lookup.gateway, city.midTempRegion, wanted),
    }),
  ]);
  const times = [skies, temperatures].flatMap((answer) => (answer?.value[outing.date] ? answer.fetchedAt : []));
  if (times.length === 0) return null;

  const sky = skies?.value[outing.date];
  const half = sky && wetterHalf(sky, outing);
  const temperature = temperatures?.value[outing.date];
  return {
    value: {
      tempHigh: temperature?.high ?? null,
      tempLow: temperature?.low ?? null,
      condition: half?.sky ?? null,
      precipPct: half?.precipPct ?? null,
    },
    fetchedAt: Math.min(...times),
  };
}

/** The short-term forecast as far as it reaches, then the mid-term one. Day 10 has none before 06:00. */
export async function weatherFor(lookup: Lookup, city: City, outing: Outing): Promise<Dated<Weather> | null> {
  const issue = newestIssue(SHORT_SCHEDULE, lookup.now);
  const ahead = daysBetween(issue.date, outing.date);
  if (ahead < FIRST_MID_DAY) return shortTerm(lookup, city, outing, issue);

  const inShortTerm = ahead === FIRST_MID_DAY && issue.hour >= EVENING_ISSUE;
  return (inShortTerm ? await shortTerm(lookup, city, outing, issue) : null) ?? midTerm(lookup, city, outing);
}
