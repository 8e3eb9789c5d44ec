/** Judges a planned day against the course rules, and each of its notes against every place in reach. */
import { isLunarHoliday } from '../../../src/hours';
import type { Day, Note } from '../../../src/model/course';
import { findDay, isRepeat, range, shortestOrder } from './brute-force';
import {
  Rulebook,
  SIZE,
  STAY,
  doorOf,
  feeds,
  fillersAreNearSpots,
  isAtLeast,
  isSpot,
  isSpotInDisguise,
  legMinutes,
  meritsOf,
  metres,
  minutesOf,
} from './rulebook';
import type { Merits, Site, Walk } from './rulebook';

export interface Verdict {
  faults: string[];
  /** Rules that gave way where there were too many days to try them all. None that was tried did better. */
  unsettled: string[];
}

interface Case {
  day: Day;
  walk: Walk;
  rules: Rulebook;
  /** The title's fan spots and every filler within 5 km of one. */
  sites: Site[];
}

const failed = (checks: Record<string, boolean>) => Object.keys(checks).filter((name) => !checks[name]);
const idsOf = (sites: Site[]) => sites.map(({ id }) => id).join(' ');

function timetableFaults({ day, walk }: Case): string[] {
  return day.stops.flatMap((stop, at) => {
    const [before, site, after] = [walk.sites[at - 1], walk.sites[at], walk.sites[at + 1]];
    const reach = before ? walk.begins[at - 1] + STAY[before.kind] + legMinutes(before, site) : walk.start;
    return failed({
      order: stop.order === at + 1,
      pin: stop.lat === site.lat && stop.lng === site.lng,
      arrive: minutesOf(stop.arrive) === walk.begins[at],
      wait: stop.waitMin === walk.begins[at] - reach,
      stay: stop.stayMin === STAY[site.kind],
      travel: stop.travelToNextMin === (after ? legMinutes(site, after) : null),
      mode: stop.travelMode === (after ? (metres(site, after) < 1200 ? 'walk' : 'bus') : null),
      meal: stop.meal === feeds(site),
      confirmed: stop.hoursConfirmed === doorOf(site, day.date).confirmed,
      open: !stop.closed,
    }).map((fault) => `stop ${at + 1}: ${fault}`);
  });
}

function dayFaults({ day, walk, rules, sites }: Case): string[] {
  const missing = sites.filter((site) => isSpot(site) && !walk.sites.includes(site));
  const reasonOf = (spot: Site) => (rules.lastBegin(spot) >= minutesOf(day.startTime) ? 'noRoom' : 'closed');
  return failed({
    'has a fan spot': walk.sites.some(isSpot),
    'at most the cap': walk.sites.length <= SIZE[day.length].max,
    'fillers near its fan spots': fillersAreNearSpots(walk.sites),
    'no place twice': walk.sites.every((a, at) => walk.sites.slice(0, at).every((b) => !isRepeat(a, b))),
    'shortest order': shortestOrder(rules, walk, day.length) === walk.travel,
    'left out':
      day.leftOut.map(({ spotId, reason }) => spotId + reason).join() ===
      missing.map((spot) => spot.id + reasonOf(spot)).join(),
    'from the terminal': day.fromTerminalMin === legMinutes(day.terminal, walk.sites[0]),
    'to the terminal': day.toTerminalMin === legMinutes(walk.sites.at(-1)!, day.terminal),
  });
}

function noteFaults({ day, walk, rules, sites }: Case): string[] {
  const has = (note: Note) => day.notes.includes(note);
  const merits = meritsOf(walk, day.length);
  const nearby = sites.filter((site) => walk.sites.some((spot) => isSpot(spot) && metres(spot, site) <= 5000));
  const anyRestaurant = nearby.some((site) => site.kind === 'restaurant' && rules.lastBegin(site) >= walk.start);
  return failed({
    size: (has('fewStops') || has('shortDay')) === merits.size < SIZE[day.length].min,
    longDay: has('longDay') === !merits.inTime,
    lunch: merits.fed ? !has('noLunch') : has('noLunch') !== has('noRestaurant'),
    noRestaurant: !has('noRestaurant') || (!anyRestaurant && !walk.sites.some(feeds)),
    noCafe: has('noCafe') === !merits.cafe,
    lateStart: has('lateStart') === walk.start > minutesOf(day.startTime),
    fillerFirst: has('fillerFirst') === !isSpot(walk.sites[0]),
    hoursUnconfirmed: has('hoursUnconfirmed') === day.stops.some((stop) => !stop.hoursConfirmed),
    holidayHours: has('holidayHours') === isLunarHoliday(day.date),
    ferryNotIncluded: has('ferryNotIncluded') === day.stops.some((stop) => stop.cautions?.includes('ferry')),
  }).map((fault) => `note: ${fault}`);
}

/** For each rule that gave way, looks for a day that keeps it and all the rules before it. */
function concessions({ day, walk, rules, sites }: Case): Verdict {
  const { length } = day;
  const merits = meritsOf(walk, length);
  const best: Merits = { size: SIZE[length].min, spots: sites.filter(isSpot).length, fed: 1, inTime: 1, cafe: 1 };
  const least: Merits = { size: 1, spots: 1, fed: 0, inTime: 0, cafe: 0 };
  const verdict: Verdict = { faults: [], unsettled: [] };
  const expectNone = (name: string, among: Site[], wanted: Merits, start = walk.start, leads?: Site[]) => {
    const found = findDay(rules, among, { start, length, merits: wanted, leads });
    if (found === 'unsettled') verdict.unsettled.push(name);
    else if (found) verdict.faults.push(`${name} gave way, but this day works: ${idsOf(found)}`);
  };

  const kept = { ...least };
  for (const rule of Object.keys(best) as (keyof Merits)[]) {
    if (merits[rule] < best[rule]) expectNone(rule, sites, { ...kept, [rule]: merits[rule] + 1 });
    kept[rule] = merits[rule];
  }
  const asked = minutesOf(day.startTime);
  if (walk.start > asked) expectNone('start time', sites, { ...least, size: merits.size }, asked);

  const [first] = walk.sites;
  const closer = walk.sites.filter(
    (spot) => isSpot(spot) && (!isSpot(first) || metres(day.terminal, spot) < metres(day.terminal, first)),
  );
  const sameSpots = sites.filter((site) => !isSpot(site) || walk.sites.includes(site));
  if (closer.length > 0) expectNone('first stop', sameSpots, merits, walk.start, closer);
  return verdict;
}

/** A filler that could simply be slipped in shows that the day does not have the most stops. */
function roomFaults({ day, walk, rules, sites }: Case): string[] {
  if (walk.sites.length === SIZE[day.length].max) return [];
  const merits = meritsOf(walk, day.length);
  const fits = (site: Site, at: number) => {
    const longer = rules.follow(walk.sites.toSpliced(at, 0, site), walk.start);
    return longer && isAtLeast(meritsOf(longer, day.length), merits) && fillersAreNearSpots(longer.sites);
  };
  const spare = sites.filter((site) => !walk.sites.some((other) => isRepeat(other, site)));
  const extra = spare.find((site) => range(1, walk.sites.length).some((at) => fits(site, at)));
  return extra ? [`there is room for ${extra.id}`] : [];
}

/** `places` are the title's fan spots, and the fillers that a visitor would go to. */
export function checkDay(day: Day, places: Site[]): Verdict {
  const spots = places.filter(isSpot);
  const sites = places.filter((site) => isSpot(site) || !spots.some((spot) => isSpotInDisguise(site, spot)));
  const stops = day.stops.map(({ refId }) => sites.find(({ id }) => id === refId));
  if (!stops.every((site) => site !== undefined)) return { faults: ['a stop is no allowed place'], unsettled: [] };

  const rules = new Rulebook(day.date);
  const walk = rules.follow(stops, minutesOf(day.stops[0].arrive) - day.stops[0].waitMin);
  if (!walk) return { faults: ['a door is shut, a meal is mistimed or there is a third cafe'], unsettled: [] };
  if (walk.start < minutesOf(day.startTime)) return { faults: ['starts early'], unsettled: [] };

  const subject = { day, walk, rules, sites };
  const { faults, unsettled } = concessions(subject);
  const checks = [timetableFaults, dayFaults, noteFaults, roomFaults];
  return { faults: [...checks.flatMap((check) => check(subject)), ...faults], unsettled };
}

/** For a reroll that says it has little to change: a kept filler that an unused one could simply replace. */
export function findEasyChange(day: Day, avoid: string[], places: Site[]): string | undefined {
  const rules = new Rulebook(day.date);
  const stops = day.stops.map(({ refId }) => places.find(({ id }) => id === refId)!);
  const start = minutesOf(day.stops[0].arrive) - day.stops[0].waitMin;
  const merits = meritsOf(rules.follow(stops, start)!, day.length);
  const spots = places.filter(isSpot);
  const fresh = places.filter(
    (site) =>
      !isSpot(site) &&
      !avoid.includes(site.id) &&
      !spots.some((spot) => isSpotInDisguise(site, spot)) &&
      !stops.some((other) => isRepeat(other, site)),
  );
  const works = (sites: Site[]) => {
    const walk = rules.follow(sites, start);
    return walk && isAtLeast(meritsOf(walk, day.length), merits) && fillersAreNearSpots(sites);
  };
  const isKept = (site: Site) => !isSpot(site) && avoid.includes(site.id);
  return fresh.find((site) => stops.some((old, at) => isKept(old) && works(stops.with(at, site))))?.id;
}
