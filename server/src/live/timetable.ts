import { addDays, daysBetween, weekdayOf, type BusOption } from '@kfan/core';
import { BUS_SERVICES, fetchBuses, type BusKind, type BusRoute } from '../sources/buses';
import { asIssued, type Subject } from './cache';
import type { Lookup } from './lookup';

export interface Timetable {
  buses: BusOption[];
  /** Whether an empty list is the services' own answer, for every pair of ids and for a day that they publish. */
  answered: boolean;
}

const KINDS = Object.keys(BUS_SERVICES) as BusKind[];
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function isWeekend(date: string): boolean {
  return weekdayOf(date) % 6 === 0;
}

/** A route keeps one copy for each day of the week, which the same day of the next week replaces. */
function subjectOf({ kind, from, to }: BusRoute, weekday: number): Subject {
  return { source: `${kind}Buses`, key: `${from.join()} ${to.join()} ${weekday}` };
}

async function publishedOn(lookup: Lookup, route: BusRoute, date: string): Promise<Timetable> {
  const answer = await lookup.ask({
    ...subjectOf(route, weekdayOf(date)),
    issue: { date, hour: 0 },
    fetch: asIssued(() => fetchBuses(lookup.gateway, route, date)),
  });
  return { buses: answer?.current ? answer.value : [], answered: answer?.current ?? false };
}

/** The stored copies of a route that have buses, latest day first. */
function storedCopies(lookup: Lookup, route: BusRoute): { date: string; buses: BusOption[] }[] {
  return WEEKDAYS.flatMap((weekday) => {
    const buses = lookup.peek<BusOption[]>(subjectOf(route, weekday));
    return buses?.[0] ? { date: buses[0].date, buses } : [];
  }).sort((a, b) => b.date.localeCompare(a.date));
}

/**
 * The trip's own day where it is published, and else the nearest day that is. Weekends run to another timetable, so a
 * stored copy from the trip's part of the week is preferred to that. Any copy will do when the service is silent.
 */
async function routeTimetable(lookup: Lookup, route: BusRoute, date: string): Promise<Timetable> {
  if (route.from.length === 0 || route.to.length === 0) return { buses: [], answered: true };

  let day = addDays(lookup.today, Math.min(daysBetween(lookup.today, date), BUS_SERVICES[route.kind].daysAhead));
  let published = await publishedOn(lookup, route, day);
  if (published.answered && published.buses.length === 0 && day !== lookup.today) {
    // Only today is sure to be published.
    day = lookup.today;
    published = await publishedOn(lookup, route, day);
  }
  if (published.answered && (published.buses.length === 0 || isWeekend(day) === isWeekend(date))) return published;

  const copies = storedCopies(lookup, route);
  const alike = copies.find((copy) => isWeekend(copy.date) === isWeekend(date));
  const copy = alike ?? (published.answered ? undefined : copies[0]);
  return { ...published, buses: copy?.buses ?? published.buses };
}

/** Express and intercity buses between two sets of terminal ids, most frequent first. */
export async function timetableFor(lookup: Lookup, from: string[], to: string[], date: string): Promise<Timetable> {
  const timetables = await Promise.all(
    KINDS.map((kind) => {
      const ids = (codes: string[]): string[] => codes.filter((code) => code.startsWith(BUS_SERVICES[kind].idPrefix));
      return routeTimetable(lookup, { kind, from: ids(from), to: ids(to) }, date);
    }),
  );
  return {
    buses: timetables.flatMap(({ buses }) => buses).sort((a, b) => b.runsPerDay - a.runsPerDay),
    answered: timetables.every(({ answered }) => answered),
  };
}
