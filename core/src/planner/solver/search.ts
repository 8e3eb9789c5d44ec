/** Branch and bound: chooses the stops and their order together. */
import { beginAt } from '../opening';
import { NEVER, createBound, type Bound, type Option } from './bound';
import { createDominance, type Dominance, type Standing } from './dominance';
import { firstRoute } from './first-order';
import type { Problem } from './problem';
import { sightsIn, type Quota } from './quota';
import { isAllowed, type Recipe } from './recipe';
import { WAIT_WEIGHT, type Route } from './route';
import { refund, tollsFor, type Tolls } from './tolls';

/** What one run of the search has found, and when it stops. */
interface Run {
  best: Route | null;
  stepsLeft: number;
  stopAtFirst: boolean;
}

/** The tree of routes for one recipe, and the part-route at which the search now stands. */
interface Tree {
  problem: Problem;
  recipe: Recipe;
  tolls: Tolls;
  isDominated: Dominance;
  order: number[];
  /** By site. */
  used: boolean[];
}

/** A part-route, and the ways in which it may go on. */
interface Fork extends Standing {
  options: Option[];
}

interface Step extends Fork {
  at: number;
  /** No route through this step costs less. */
  atLeast: number;
}

export interface Outcome {
  /** The cheapest route that the search came upon. */
  best: Route | null;
  /** Whether it ruled out every other, which it has unless it ran out of steps. */
  isProven: boolean;
}

const toBeat = (run: Run): number => run.best?.cost ?? NEVER;

/** The visits that can come next and may still cost less than `limit`, the most promising first. */
function nextSteps(tree: Tree, last: Fork, left: Quota, limit: number): Step[] {
  const { problem, recipe, tolls, order, used } = tree;
  const legs = order.length === 0 ? null : problem.travel[order[order.length - 1]!]!;
  const mostRefund = refund(tolls, problem, used, sightsIn(left));
  const steps: Step[] = [];
  for (const { at, site, price, after } of last.options) {
    const leg = legs ? legs[at]! : 0;
    const restCost = after.next >= 0 && used[after.next] ? after.otherCost : after.cost;
    const floor = last.cost + leg + price + restCost - mostRefund;
    if (floor >= limit || restCost === NEVER || used[site]) continue;

    const visit = problem.visits[at]!;
    const begin = beginAt(visit.windows, last.leave + leg);
    if (begin === null || !isAllowed(visit, recipe)) continue;
    const leave = begin + visit.stayMin;
    if (leave < after.leaveFrom || leave > after.leaveBy) continue;

    const cost = last.cost + leg + visit.price + (begin - last.leave - leg) * WAIT_WEIGHT;
    used[site] = true;
    const atLeast = cost + restCost - refund(tolls, problem, used, sightsIn(left - visit.takes));
    used[site] = false;
    if (atLeast < limit) steps.push({ at, leave, cost, atLeast, options: after.options });
  }
  return steps.sort((a, b) => a.atLeast - b.atLeast);
}

function extend(tree: Tree, last: Fork, left: Quota, run: Run): void {
  const { problem, order, used } = tree;
  if (left === 0) {
    run.best = { order: [...order], cost: last.cost };
    if (run.stopAtFirst) run.stepsLeft = 0;
    return;
  }
  if (tree.isDominated(order, left, last)) return;
  for (const step of nextSteps(tree, last, left, toBeat(run))) {
    if (step.atLeast >= toBeat(run) || run.stepsLeft-- <= 0) return;
    order.push(step.at);
    used[problem.siteOf[step.at]!] = true;
    extend(tree, step, left - problem.visits[step.at]!.takes, run);
    used[problem.siteOf[step.at]!] = false;
    order.pop();
  }
}

/** The bound's tables are kept from one run to the next, so ask one search about all of a problem's goals. */
export class Search {
  private readonly problem: Problem;
  private readonly tolls: Tolls;
  private readonly bound: Bound;

  constructor(problem: Problem) {
    this.problem = problem;
    this.tolls = tollsFor(problem);
    this.bound = createBound(problem, this.tolls.of);
  }

  /** The cheapest route that follows one of the recipes. */
  cheapest(recipes: Recipe[], maxSteps = Infinity): Outcome {
    const run = { best: null, stepsLeft: maxSteps, stopAtFirst: false };
    return { best: this.solve(recipes, run), isProven: run.stepsLeft >= 0 };
  }

  /** Some route that follows one of the recipes, if one turns up within `maxSteps`. For long lists of visits. */
  any(recipes: Recipe[], maxSteps: number): Route | null {
    return this.solve(recipes, { best: null, stepsLeft: maxSteps, stopAtFirst: true });
  }

  private solve(recipes: Recipe[], run: Run): Route | null {
    const { problem, tolls } = this;
    for (const recipe of recipes) {
      if (recipe.price >= toBeat(run)) continue;
      const first = firstRoute(problem, recipe);
      if (first && first.cost < toBeat(run)) run.best = first;
      if (run.best && run.stopAtFirst) break;

      const isDominated = createDominance(problem);
      const tree = { problem, recipe, tolls, isDominated, order: [], used: problem.visits.map(() => false) };
      extend(tree, { leave: problem.start, cost: recipe.price, options: this.bound(recipe) }, recipe.quota, run);
    }
    return run.best;
  }
}
