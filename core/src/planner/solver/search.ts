/** Branch and bound: chooses the stops and their order together. */
import { beginAt } from '../opening';
import { NEVER, costAvoiding, createBound, type Bound } from './bound';
import { firstRoute } from './first-order';
import type { Problem } from './problem';
import { covers, type Quota } from './quota';
import { isAllowed, type Recipe } from './recipe';
import type { Route } from './route';

export interface Search {
  /** The cheapest route that follows one of the recipes; null only if there is none. */
  cheapest(recipes: Recipe[]): Route | null;
  /** Some route that follows one of the recipes, if one turns up within `maxSteps`. For long lists of visits. */
  any(recipes: Recipe[], maxSteps: number): Route | null;
}

interface Step {
  at: number;
  leave: number;
  cost: number;
  /** No route through this step costs less. */
  atLeast: number;
}

/** What one run of the search has found, and when it stops. */
interface Run {
  best: Route | null;
  stepsLeft: number;
  stopAtFirst: boolean;
}

function explore(problem: Problem, recipe: Recipe, bound: Bound, run: Run): void {
  const { visits, travel, placeOf } = problem;
  const allowed = [...visits.keys()].filter((at) => isAllowed(visits[at]!, recipe));
  const used = visits.map(() => false);
  const order: number[] = [];

  /** The visits that can follow `last` and may still beat the best route, the most promising first. */
  function nextSteps(last: Step, left: Quota): Step[] {
    const isFirst = order.length === 0;
    const toBeat = run.best?.cost ?? NEVER;
    const steps: Step[] = [];
    for (const at of isFirst ? recipe.leads : allowed) {
      const visit = visits[at]!;
      if (used[placeOf[at]!] || !covers(left, visit.takes)) continue;
      const leg = isFirst ? 0 : travel[last.at]![at]!;
      const rest = bound(left - visit.takes)[at]!;
      const cost = last.cost + leg + visit.price;
      const atLeast = cost + (used[rest.next] ? costAvoiding(rest, rest.next) : rest.cost);
      if (atLeast >= toBeat) continue;
      const begin = beginAt(visit.windows, last.leave + leg);
      if (begin === null) continue;
      const leave = begin + visit.stayMin;
      if (leave >= rest.leaveFrom && leave <= rest.leaveBy) steps.push({ at, leave, cost, atLeast });
    }
    return steps.sort((a, b) => a.atLeast - b.atLeast);
  }

  function extend(last: Step, left: Quota): void {
    if (left === 0) {
      run.best = { order: [...order], cost: last.cost };
      if (run.stopAtFirst) run.stepsLeft = 0;
      return;
    }
    for (const step of nextSteps(last, left)) {
      if (step.atLeast >= (run.best?.cost ?? NEVER) || run.stepsLeft-- <= 0) return;
      order.push(step.at);
      used[placeOf[step.at]!] = true;
      extend(step, left - visits[step.at]!.takes);
      used[placeOf[step.at]!] = false;
      order.pop();
    }
  }

  extend({ at: -1, leave: problem.start, cost: recipe.price, atLeast: 0 }, recipe.quota);
}

export function createSearch(problem: Problem): Search {
  const bounds = new Map<number, Bound>();

  function solve(recipes: Recipe[], run: Run): Route | null {
    for (const recipe of recipes) {
      const first = firstRoute(problem, recipe);
      if (first && first.cost < (run.best?.cost ?? NEVER)) run.best = first;
    }
    for (const recipe of recipes) {
      if (run.best && run.stopAtFirst) break;
      const bound = bounds.get(recipe.deadline) ?? createBound(problem, recipe.deadline);
      bounds.set(recipe.deadline, bound);
      explore(problem, recipe, bound, run);
    }
    return run.best;
  }

  return {
    cheapest: (recipes) => solve(recipes, { best: null, stepsLeft: Infinity, stopAtFirst: false }),
    any: (recipes, maxSteps) => solve(recipes, { best: null, stepsLeft: maxSteps, stopAtFirst: true }),
  };
}
