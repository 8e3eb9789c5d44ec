/** A quick first route, by nearest neighbour and 2-opt, for the exact search to beat. */
import { beginAt } from '../opening';
import type { Problem } from './problem';
import { covers } from './quota';
import { isAllowed, type Recipe } from './recipe';
import { followRoute, type Route } from './route';

/** Goes on to the cheapest open place that the recipe still needs. Null at a dead end. */
function nearestNeighbour({ visits, travel, siteOf, start }: Problem, recipe: Recipe): number[] | null {
  const order: number[] = [];
  let time = start;
  for (let left = recipe.quota; left !== 0;) {
    const legs = order.length === 0 ? null : travel[order[order.length - 1]!]!;
    let next = { at: -1, cost: Infinity, begin: 0 };
    for (const at of legs ? visits.keys() : recipe.leads) {
      const visit = visits[at]!;
      const leg = legs?.[at] ?? 0;
      if (leg + visit.price >= next.cost || !covers(left, visit.takes) || !isAllowed(visit, recipe)) continue;
      const begin = beginAt(visit.windows, time + leg);
      if (begin === null || order.some((seen) => siteOf[seen] === siteOf[at])) continue;
      next = { at, cost: leg + visit.price, begin };
    }
    if (next.at === -1) return null;
    order.push(next.at);
    time = next.begin + visits[next.at]!.stayMin;
    left -= visits[next.at]!.takes;
  }
  return order;
}

/** Reverses stretches after the first stop for as long as that gives a shorter valid route. */
function twoOpt(problem: Problem, recipe: Recipe, route: Route): Route {
  const { order } = route;
  for (let from = 1; from < order.length - 1; from++) {
    for (let to = from + 2; to <= order.length; to++) {
      const turned = [...order.slice(0, from), ...order.slice(from, to).reverse(), ...order.slice(to)];
      const other = followRoute(problem, recipe, turned);
      if (other && other.cost < route.cost) return twoOpt(problem, recipe, other);
    }
  }
  return route;
}

export function firstRoute(problem: Problem, recipe: Recipe): Route | null {
  const order = nearestNeighbour(problem, recipe);
  const route = order && followRoute(problem, recipe, order);
  return route && twoOpt(problem, recipe, route);
}
