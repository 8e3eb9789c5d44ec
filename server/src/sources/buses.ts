import { catalogue, daysBetween, MINUTES_PER_DAY, toClock, type BusOption, type Names } from '@kfan/core';
import { z } from 'zod';
import { compactDate, dashedDate, textField, type Gateway } from './gateway';

export type BusKind = BusOption['kind'];

/** `daysAhead` is how far the timetable is published. Later days answer with no rows, exactly like "no route". */
export const BUS_SERVICES = {
  express: { path: '1613000/ExpBusInfo/GetStrtpntAlocFndExpbusInfo', idPrefix: 'NAEK', daysAhead: 2 },
  intercity: { path: '1613000/SuburbsBusInfo/GetStrtpntAlocFndSuberbsBusInfo', idPrefix: 'NAI', daysAhead: 0 },
} as const;

/** A departure up to 03:00 is a night coach, the end of a day's service. */
const LAST_NIGHT_COACH = 3 * 60;

/** A lone run at 23:59 appears to be the intercity service's placeholder. */
const PLACEHOLDER_DEPARTURE = MINUTES_PER_DAY - 1;

/** Twelve digits for express and fourteen for intercity. */
const TIME = /^\d{12}/;

const rowSchema = z.object({
  depPlaceNm: textField,
  arrPlaceNm: textField,
  depPlandTime: textField.pipe(z.string().regex(TIME)),
  arrPlandTime: textField,
  gradeNm: textField,
  charge: textField,
});

interface Run {
  from: string;
  to: string;
  ids: { from: string; to: string };
  grade: string;
  /** Minutes from the midnight that begins the day. Past 1440 for a night coach. */
  departure: number;
  rideMin: number | null;
  fareKrw: number | null;
}

/** Midnight can be written as hour 24. */
function minutesSince(date: string, time: string): number {
  const minutes = Number(time.slice(8, 10)) * 60 + Number(time.slice(10, 12));
  return daysBetween(date, dashedDate(time)) * MINUTES_PER_DAY + minutes;
}

/** A terminal's further ids carry its name with the id added: `동서울(030)`. */
function terminalName(name: string): string {
  return name.replace(/\s*\(\d+\)$/, '');
}

/** The start place with the fewest ids is the most exact: Dong Seoul rather than Seoul. */
function namesOf(id: string, ko: string): Names {
  const places = catalogue.startPlaces.filter((place) => place.terminalCodes.includes(id));
  return places.sort((a, b) => a.terminalCodes.length - b.terminalCodes.length)[0]?.names ?? { ko };
}

function toRun(row: z.infer<typeof rowSchema>, date: string, ids: Run['ids']): Run {
  const departure = minutesSince(date, row.depPlandTime);
  const rideMin = TIME.test(row.arrPlandTime) ? minutesSince(date, row.arrPlandTime) - departure : 0;
  const fareKrw = Math.round(Number(row.charge));
  return {
    from: terminalName(row.depPlaceNm),
    to: terminalName(row.arrPlaceNm),
    ids,
    grade: row.gradeNm,
    departure: departure <= LAST_NIGHT_COACH ? departure + MINUTES_PER_DAY : departure,
    rideMin: rideMin > 0 ? rideMin : null,
    fareKrw: fareKrw > 0 ? fareKrw : null,
  };
}

function summarise(kind: BusKind, date: string, runs: [Run, ...Run[]]): BusOption {
  const [first] = runs;
  const rides = runs.flatMap((run) => run.rideMin ?? []).sort((a, b) => a - b);
  const fares = runs.flatMap((run) => run.fareKrw ?? []);
  return {
    kind,
    fromTerminal: first.from,
    toTerminal: first.to,
    fromNames: namesOf(first.ids.from, first.from),
    toNames: namesOf(first.ids.to, first.to),
    // A run can be listed twice, or under two ids of its terminal.
    runsPerDay: new Set(runs.map((run) => `${run.departure} ${run.grade}`)).size,
    firstDep: toClock(first.departure),
    lastDep: toClock(Math.max(...runs.map((run) => run.departure))),
    firstArr: first.rideMin === null ? null : toClock(first.departure + first.rideMin),
    rideMin: rides[Math.floor(rides.length / 2)] ?? null,
    fareKrw: fares.length > 0 ? Math.min(...fares) : null,
    date,
  };
}

async function fetchRuns(gateway: Gateway, kind: BusKind, from: string, to: string, date: string): Promise<Run[]> {
  const rows = await gateway({
    path: BUS_SERVICES[kind].path,
    quota: { name: `${kind} buses`, callsPerDay: 10_000 },
    pageSize: 500,
    query: { _type: 'json', depTerminalId: from, arrTerminalId: to, depPlandTime: compactDate(date) },
    row: rowSchema,
  });
  const runs = rows.map((row) => toRun(row, date, { from, to }));
  return kind === 'intercity' && runs.length === 1 && runs[0]?.departure === PLACEHOLDER_DEPARTURE ? [] : runs;
}

/** One service's terminal ids at each end of a trip. */
export interface BusRoute {
  kind: BusKind;
  from: string[];
  to: string[];
}

/** A day's buses on a route, one option for each pair of terminals. It fails unless every pair of ids is answered. */
export async function fetchBuses(gateway: Gateway, { kind, from, to }: BusRoute, date: string): Promise<BusOption[]> {
  const answers = await Promise.all(from.flatMap((a) => to.map((b) => fetchRuns(gateway, kind, a, b, date))));
  const byTerminals = new Map<string, [Run, ...Run[]]>();
  for (const run of answers.flat().sort((a, b) => a.departure - b.departure)) {
    const terminals = `${run.from}\n${run.to}`;
    byTerminals.set(terminals, [...(byTerminals.get(terminals) ?? []), run]);
  }
  return [...byTerminals.values()].map((runs) => summarise(kind, date, runs));
}
