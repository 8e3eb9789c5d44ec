import { spotsOf, toMinutes, type City, type Day, type Forecast, type Title } from '@kfan/core';
import { fetchCrowds, type CrowdLevel } from '../sources/crowd';
import { DAILY, newestIssue } from '../sources/issues';
import { airFor } from './air';
import { asIssued } from './cache';
import type { Dated, Lookup } from './lookup';
import { weatherFor, type Outing } from './weather';

const NO_WEATHER = { tempHigh: null, tempLow: null, condition: null, precipPct: null };

function outingOf({ date, startTime, stops }: Day): Outing {
  const end = Math.max(...stops.map((stop) => toMinutes(stop.arrive) + stop.stayMin));
  return { date, fromHour: Math.floor(toMinutes(startTime) / 60), toHour: Math.ceil(end / 60) };
}

/** Crowds are forecast by district: that of the title's foremost spot among the stops. */
async function crowdFor(lookup: Lookup, title: Title, day: Day): Promise<Dated<CrowdLevel> | null> {
  const spots = spotsOf(title);
  const spot = spots.find(({ id }) => day.stops.some((stop) => stop.refId === id)) ?? spots[0];
  const district = spot?.districtCodes[0];
  if (!district) return null;
  const answer = await lookup.ask({
    source: 'crowd',
    key: district,
    issue: newestIssue(DAILY, lookup.now),
    fetch: asIssued(() => fetchCrowds(lookup.gateway, district)),
  });
  const value = answer?.value[day.date];
  return answer && value ? { value, fetchedAt: answer.fetchedAt } : null;
}

function instant(time: number | null | undefined): string | null {
  return time ? new Date(time).toISOString() : null;
}

/** Weather, air and crowds for a course, each of which can be missing alone. Null when all three are. */
export async function forecastFor(lookup: Lookup, title: Title, city: City, day: Day): Promise<Forecast | null> {
  const [weather, { fetchedAt: airAt, ...air }, crowd] = await Promise.all([
    weatherFor(lookup, city, outingOf(day)),
    airFor(lookup, city, day.date),
    crowdFor(lookup, title, day),
  ]);
  const times = { weatherAt: instant(weather?.fetchedAt), airAt: instant(airAt), crowdAt: instant(crowd?.fetchedAt) };
  const [fetchedAt] = Object.values(times)
    .filter((time) => time !== null)
    .sort();
  if (!fetchedAt) return null;
  return { ...(weather?.value ?? NO_WEATHER), ...air, crowd: crowd?.value ?? null, ...times, fetchedAt };
}
