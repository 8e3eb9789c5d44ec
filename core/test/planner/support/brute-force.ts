/** Answers questions about all possible days by trying them. It shares no code with the planner's search. */
import type { Length } from '../../../src/model/course';
import {
  SIZE,
  STAY,
  feeds,
  fillersAreNearSpots,
  isAtLeast,
  isSpot,
  legMinutes,
  meritsOf,
  metres,
  namesakes,
  poursCoffee,
  setOff,
  type Merits,
  type Rulebook,
  type Site,
  type Walk,
} from './rulebook';

/** The least travel of any order of a day's stops, from its first stop, that is as good a day. */
export function shortestOrder(rules: Rulebook, day: Walk, length: Length): number {
  const wanted = meritsOf(day, length);
  const tryAll = (walk: Walk | null, rest: Site[]): number => {
    if (walk === null || walk.travel > day.travel) return Infinity;
    if (rest.length === 0) return isAtLeast(meritsOf(walk, length), wanted) ? walk.travel : Infinity;
    const without = (site: Site) => rest.filter((other) => other !== site);
    return Math.min(...rest.map((site) => tryAll(rules.visit(walk, site), without(site))));
  };
  return tryAll(rules.visit(setOff(day.start), day.sites[0]), day.sites.slice(1));
}

export function isRepeat(a: Site, b: Site): boolean {
  if (a === b) return true;
  if (a.kind !== b.kind || isSpot(a)) return false;
  const gap = metres(a, b);
  return a.kind === 'sight' ? gap <= 30 || (gap <= 1100 && namesakes(a, b)) : gap <= 100 && namesakes(a, b);
}

export interface Question {
  start: number;
  length: Length;
  merits: Merits;
  /** The sites that may come first; any, if left out. */
  leads?: Site[];
}

const MAX_TRIES = 1_000_000;

/** A day from `sites` with at least these merits; null if there is none; `unsettled` if there are too many to try. */
export function findDay(rules: Rulebook, sites: Site[], question: Question): Site[] | null | 'unsettled' {
  const { start, length, merits, leads } = question;
  const open = sites.filter((site) => rules.lastBegin(site) >= start);
  const spots = open.filter(isSpot);
  const lastBegin = (among: Site[]) => Math.max(-1, ...among.map((site) => rules.lastBegin(site)));
  const lastCafe = lastBegin(open.filter(poursCoffee));
  const lastEnd = Math.max(...open.map((site) => rules.lastBegin(site) + STAY[site.kind]));
  const deadline = Math.min(lastEnd, merits.inTime ? start + SIZE[length].hours * 60 : Infinity);
  const lunchPlaces = open.filter((site) => feeds(site) && rules.lastBegin(site) >= 690);
  const canLunch = lunchPlaces.some((site) => range(690, 840).some((time) => rules.canBegin(site, time)));
  const tried = new Set<string>();
  let tries = 0;

  /** Plain counting: whether what the walk still lacks could fit in the stops and the minutes that are left. */
  function isHopeless(walk: Walk): boolean {
    const here = walk.sites.at(-1);
    const ahead = spots.filter((spot) => !walk.sites.includes(spot) && rules.lastBegin(spot) >= walk.time);
    const spotsDue = Math.max(0, merits.spots - walk.sites.filter(isSpot).length);
    const cafeDue = merits.cafe === 1 && !walk.sites.some(poursCoffee);
    if (ahead.length < spotsDue || (cafeDue && lastCafe < walk.time)) return true;

    const stopsDue = Math.max(spotsDue, merits.size - walk.sites.length);
    const cafesLeft = Math.min(2, open.filter(poursCoffee).length) - walk.sites.filter(poursCoffee).length;
    const quick = Math.min(stopsDue, ahead.length);
    const middling = Math.max(0, Math.min(stopsDue - quick, cafesLeft));
    const stays = quick * 30 + middling * 45 + (stopsDue - quick - middling) * 60;
    // The travel rule rounds each leg and favours the bus at 1.2 km, so a detour can save a few minutes.
    const toSpots = here && spotsDue > 0 ? ahead.map((spot) => legMinutes(here, spot)).sort((a, b) => a - b) : [];
    const earliestEnd = walk.time + stays + Math.max(0, (toSpots[spotsDue - 1] ?? 0) - 5);
    const lunchDue = merits.fed === 1 && !walk.lunch && start <= 780 && earliestEnd > 750;
    if (earliestEnd > deadline || (lunchDue && (!canLunch || walk.time > 840))) return true;

    const extra = Number(cafeDue && !ahead.some(poursCoffee)) + Number(lunchDue && !ahead.some(feeds));
    return walk.sites.length + spotsDue + extra > SIZE[length].max;
  }

  function search(walk: Walk): Site[] | null | 'unsettled' {
    if (isAtLeast(meritsOf(walk, length), merits) && fillersAreNearSpots(walk.sites)) return walk.sites;
    if (walk.sites.length === SIZE[length].max || isHopeless(walk)) return null;
    const state = [walk.sites.map(({ id }) => id).sort(), walk.sites.at(-1)?.id, walk.time, walk.lunch].join();
    if (tried.has(state)) return null;
    tried.add(state);
    for (const site of walk.sites.length === 0 ? (leads ?? open) : open) {
      if (++tries > MAX_TRIES) return 'unsettled';
      const next = rules.visit(walk, site);
      const found = next && !walk.sites.some((other) => isRepeat(other, site)) ? search(next) : null;
      if (found) return found;
    }
    return null;
  }
  return search(setOff(start));
}

export const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, at) => from + at);
