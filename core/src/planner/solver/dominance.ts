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

function keyOf(order: number[]): string {
  const before = order.slice(0, -1).sort((a, b) => a - b);
  return String.fromCharCode(...before, order[order.length - 1]!);
}

/** Being early is no advantage while a door is yet to open, since the wait for it might be too long. */
function everyDoorHasOpened({ visits }: Problem, left: Quota, time: number): boolean {
  return visits.every(({ takes, windows }) => !covers(left, takes) || windows[windows.length - 1]!.from <= time);
}

export function createDominance(problem: Problem): Dominance {
  const tried = new Map<string, Standing[]>();
  return (order, left, standing) => {
    if (order.length < FEWEST_TO_REORDER) return false;
    const key = keyOf(order);
    const rivals = tried.get(key) ?? [];
    for (const { leave, cost } of rivals) {
      if (cost > standing.cost || leave > standing.leave) continue;
      if (leave === standing.leave || everyDoorHasOpened(problem, left, leave)) return true;
    }
    tried.set(key, [...rivals, standing]);
    return false;
  };
}
