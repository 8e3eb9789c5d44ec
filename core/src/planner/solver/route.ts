/** A solution: visits in order, with what they cost. */
import { beginAt } from '../opening';
import type { Problem } from './problem';
import type { Recipe } from './recipe';

/** Waiting only breaks ties: all the waits of a day together weigh less than one minute of travel. */
export const WAIT_WEIGHT = 1 / 256;

export interface Route {
  /** Positions in the problem's visits. */
  order: number[];
  /** Minutes of travel plus prices. Prices do not depend on the order, so the cheapest order is the shortest. */
  cost: number;
}

/** The route through `order`, or null if a door is shut, a wait is too long or the day ends late. */
export function followRoute({ visits, travel, start }: Problem, recipe: Recipe, order: number[]): Route | null {
  let time = start;
  let cost = recipe.price;
  for (const [step, at] of order.entries()) {
    const visit = visits[at]!;
    const leg = step === 0 ? 0 : travel[order[step - 1]!]![at]!;
    const begin = beginAt(visit.windows, time + leg);
    if (begin === null) return null;
    cost += leg + visit.price + (begin - time - leg) * WAIT_WEIGHT;
    time = begin + visit.stayMin;
  }
  return time <= recipe.deadline ? { order, cost } : null;
}
