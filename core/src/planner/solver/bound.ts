/**
 * The search's lower bound: a table over (visit, quota left) of what the rest of the day must at least cost, and
 * between which times it can be begun at all.
 *
 * It solves an easier problem, in which a place may be visited again, though not straight after the next stop. So it
 * never overstates a cost and never rules out a time that works.
 */
import { MAX_WAIT_MIN } from '../rules';
import type { Problem, Visit } from './problem';
import { covers, type Quota } from './quota';

/** Larger than any cost or time, and small enough to add up as an integer. */
export const NEVER = 1_000_000;

/** The rest of a day, seen from the end of one visit. */
export interface Rest {
  cost: number;
  /** The place that the cheapest rest goes to first, and the least cost of going anywhere else. */
  next: number;
  otherCost: number;
  /** Leaving earlier would mean too long a wait somewhere, and leaving later a shut door or a late end. */
  leaveFrom: number;
  leaveBy: number;
}

/** For a quota, the rest after each visit. Rows are worked out when first asked for. */
export type Bound = (left: Quota) => Rest[];

/** The least cost of `rest` for a route that came from `place`, and so cannot go back there. */
export function costAvoiding(rest: Rest, place: number): number {
  return rest.next === place ? rest.otherCost : rest.cost;
}

/** The first and last time to get to a visit so as to leave it in time for `rest`; null if there is none. */
function reachTimes({ windows, stayMin }: Visit, rest: Rest): { from: number; to: number } | null {
  let from = NEVER;
  let to = -NEVER;
  for (const window of windows) {
    const first = Math.max(window.from, rest.leaveFrom - stayMin);
    const last = Math.min(window.to, rest.leaveBy - stayMin);
    if (first > last) continue;
    from = Math.min(from, first === window.from ? first - MAX_WAIT_MIN : first);
    to = last;
  }
  return from <= to ? { from, to } : null;
}

export function createBound({ visits, travel, placeOf }: Problem, deadline: number): Bound {
  const firstLeave = visits.map(({ windows, stayMin }) => windows[0]!.from + stayMin);
  const lastLeave = visits.map(({ windows, stayMin }) => windows[windows.length - 1]!.to + stayMin);
  const rows = new Map<Quota, Rest[]>();
  rows.set(
    0,
    visits.map(() => ({ cost: 0, next: -1, otherCost: 0, leaveFrom: 0, leaveBy: deadline })),
  );

  function fillRow(left: Quota): Rest[] {
    const row = visits.map(() => ({ cost: NEVER, next: -1, otherCost: NEVER, leaveFrom: NEVER, leaveBy: -NEVER }));
    for (let to = 0; to < visits.length; to++) {
      const visit = visits[to]!;
      if (!covers(left, visit.takes)) continue;
      const after = bound(left - visit.takes)[to]!;
      const reach = reachTimes(visit, after);
      if (reach === null) continue;
      const legs = travel[to]!;
      const place = placeOf[to]!;
      for (let from = 0; from < visits.length; from++) {
        const leg = legs[from]!;
        const leaveFrom = reach.from - leg;
        const leaveBy = reach.to - leg;
        if (placeOf[from] === place || leaveBy < firstLeave[from]! || leaveFrom > lastLeave[from]!) continue;
        const cost = leg + visit.price + costAvoiding(after, placeOf[from]!);
        if (cost >= NEVER) continue;
        const rest = row[from]!;
        if (leaveFrom < rest.leaveFrom) rest.leaveFrom = leaveFrom;
        if (leaveBy > rest.leaveBy) rest.leaveBy = leaveBy;
        if (cost < rest.cost) {
          if (rest.next !== place) rest.otherCost = rest.cost;
          rest.cost = cost;
          rest.next = place;
        } else if (cost < rest.otherCost && rest.next !== place) rest.otherCost = cost;
      }
    }
    rows.set(left, row);
    return row;
  }

  const bound: Bound = (left) => rows.get(left) ?? fillRow(left);
  return bound;
}
