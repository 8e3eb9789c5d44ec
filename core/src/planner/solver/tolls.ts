/**
 * Keeps the bound honest where a few sights are much cheaper than the rest, and its easier problem would go round
 * and round them.
 *
 * The bound's table charges a toll on each visit to such a sight. A real route passes each one once at most, so
 * refunding the most that it could pay leaves a true lower bound, while going round no longer pays. (This is a
 * Lagrangian relaxation of "each sight once", with the multipliers set in one step.)
 */
import { DAY_SIZE } from '../rules';
import type { Problem } from './problem';

export interface Tolls {
  /** Minutes for each visit; 0 for most. */
  of: Int16Array;
  /** The visits that have one, highest first. */
  highestFirst: number[];
}

/** A day usually has a fan spot, a lunch and a cafe beside its sights. */
const OTHER_STOPS = 3;
/** A full toll would overcharge the cheap sights that lie far from the route, so a third is let off, up to this. */
const MOST_LET_OFF_MIN = 4;

/** About what a sight adds to a route: its price, and half of the way to each of its two nearest sights. */
function typicalCost({ visits, travel }: Problem, at: number, sights: number[]): number {
  let nearest = Infinity;
  let second = Infinity;
  for (const other of sights) {
    const leg = other === at ? Infinity : travel[at]![other]!;
    second = Math.min(second, Math.max(nearest, leg));
    nearest = Math.min(nearest, leg);
  }
  return visits[at]!.price + (nearest + second) / 2;
}

/** Tolls that bring the cheapest sights up towards the dearest one that a day would need. */
export function tollsFor(problem: Problem): Tolls {
  const of = new Int16Array(problem.visits.length);
  const sights = [...problem.visits.keys()].filter((at) => problem.visits[at]!.slot === 'sight');
  if (sights.length < 3) return { of, highestFirst: [] };
  const cheapest = sights
    .map((at) => ({ at, cost: typicalCost(problem, at, sights) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, DAY_SIZE[problem.length].maxStops - OTHER_STOPS);
  const level = cheapest[cheapest.length - 1]!.cost;
  for (const { at, cost } of cheapest)
    of[at] = Math.floor(level - cost - Math.min((level - cost) / 3, MOST_LET_OFF_MIN));
  return { of, highestFirst: cheapest.map(({ at }) => at).filter((at) => of[at]! > 0) };
}

/** The most that `count` more sights could pay in tolls, none of them at a site that is `used`. */
export function refund({ of, highestFirst }: Tolls, { siteOf }: Problem, used: boolean[], count: number): number {
  let sum = 0;
  for (let index = 0, due = count; index < highestFirst.length && due > 0; index++) {
    const at = highestFirst[index]!;
    if (used[siteOf[at]!]) continue;
    sum += of[at]!;
    due--;
  }
  return sum;
}
