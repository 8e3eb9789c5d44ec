import { daysBetween, type City, type Forecast } from '@kfan/core';
import { fetchDailyAir, fetchStations, fetchWeeklyAir } from '../sources/air';
import { HOURLY, newestIssue } from '../sources/issues';
import { asIssued, type Answer } from './cache';
import type { Lookup } from './lookup';

export type Air = Pick<Forecast, 'airGrade' | 'airOutlook' | 'airStatus'> & { fetchedAt: number | null };

/** How many days ahead the four grades can reach, and the days that the two-level outlook covers. */
const LAST_GRADE_DAY = 2;
const FIRST_OUTLOOK_DAY = 2;
const LAST_OUTLOOK_DAY = 6;

/** A station's reading stands for the present this long. */
const READING_LIFE_MS = 3 * 3_600_000;

/** Each table covers the whole country, which keeps the service's 500 calls a day out of reach. */
function hourlyTable<T>(key: string, fetch: (lookup: Lookup) => Promise<T>) {
  return (lookup: Lookup): Promise<Answer<T> | null> =>
    lookup.ask({ source: 'air', key, issue: newestIssue(HOURLY, lookup.now), fetch: asIssued(() => fetch(lookup)) });
}

const stations = hourlyTable('stations', ({ gateway }) => fetchStations(gateway));
const grades = hourlyTable('daily', ({ gateway, today }) => fetchDailyAir(gateway, today));
const outlooks = hourlyTable('weekly', ({ gateway, today }) => fetchWeeklyAir(gateway, today));

export async function refreshAir(lookup: Lookup): Promise<void> {
  await Promise.all([stations(lookup), grades(lookup), outlooks(lookup)]);
}

/** Today, the city's station. Otherwise, or when the station is silent, its region's forecast. */
export async function airFor(lookup: Lookup, city: City, date: string): Promise<Air> {
  const ahead = daysBetween(lookup.today, date);
  const [measured, daily, weekly] = await Promise.all([
    ahead === 0 ? stations(lookup) : undefined,
    ahead <= LAST_GRADE_DAY ? grades(lookup) : undefined,
    ahead >= FIRST_OUTLOOK_DAY && ahead <= LAST_OUTLOOK_DAY ? outlooks(lookup) : undefined,
  ]);
  const found = { airGrade: null, airOutlook: null, airStatus: 'found' } as const;

  const reading = measured?.value[city.airStation];
  if (measured && reading && lookup.now.getTime() - reading.measuredAt <= READING_LIFE_MS) {
    return { ...found, airGrade: reading.grade, fetchedAt: measured.fetchedAt };
  }
  const airGrade = daily?.value[date]?.[city.airRegion];
  if (daily && airGrade) return { ...found, airGrade, fetchedAt: daily.fetchedAt };
  const airOutlook = weekly?.value[date]?.[city.airRegion];
  if (weekly && airOutlook) return { ...found, airOutlook, fetchedAt: weekly.fetchedAt };

  const allAnswered = [measured, daily, weekly].every((answer) => answer === undefined || answer?.current);
  return { ...found, airStatus: allAnswered ? 'notForecast' : 'unavailable', fetchedAt: null };
}
