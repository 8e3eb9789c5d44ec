/** Remembers the part-routes that the search has tried, so that it skips a worse order of the same stops. */
import type { Problem } from './problem';
import { covers, type Quota } from './quota';

/** Where a part-route stands: when it leaves its last stop, and what it has cost. */
export interface Standing {
  leave: number;
  cost: number;
}

/** Tells whether an earlier part-route through the same visits, ending at the same one, makes this one pointless. */
export type Dominance = (order: number[], left: Quota, standing: Standing) => boolean;

/** With the first and last stops fixed, it takes two between them to have another order. */
const FEWEST_TO_REORDER = 4;

/** The last visit, then the set of all the visits at 16 to a character. */
function keyOf(order: number[], visitCount: number): string {
  const words = new Array<number>(1 + Math.ceil(visitCount / 16)).fill(0);
  words[0] = order[order.length - 1]!;
  for (const at of order) words[1 + (at >> 4)]! |= 1 << (at & 15);
  return String.fromCharCode(...words);
}

/** Being early is no advantage while a door is yet to open, since the wait for it might be too long. */
function everyDoorHasOpened({ visits }: Problem, left: Quota, time: number): boolean {
  return visits.every(({ takes, windows }) => !covers(left, takes) || windows[windows.length - 1]!.from <= time);
}

export function createDominance(problem: Problem): Dominance {
  const tried = new Map<string, Standing[]>();
  return (order, left, standing) => {
    if (order.length < FEWEST_TO_REORDER) return false;
    const key = keyOf(order, problem.visits.length);
    const rivals = tried.get(key) ?? [];
    for (const { leave, cost } of rivals) {
      if (cost > standing.cost || leave > standing.leave) continue;
      if (leave === standing.leave || everyDoorHasOpened(problem, left, leave)) return true;
    }
    rivals.push(standing);
    tried.set(key, rivals);
    return false;
  };
}
