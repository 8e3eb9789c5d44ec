/** Lists every route of a recipe, to hold the search and its bound against. */
import type { Problem } from '../../../src/planner/solver/problem';
import { covers } from '../../../src/planner/solver/quota';
import { isAllowed, type Recipe } from '../../../src/planner/solver/recipe';
import { followRoute, type Route } from '../../../src/planner/solver/route';

export function allRoutes(problem: Problem, recipe: Recipe, order: number[] = [], left = recipe.quota): Route[] {
  const route = followRoute(problem, recipe, order);
  if (route === null) return [];
  if (left === 0) return [route];
  return (order.length === 0 ? recipe.leads : [...problem.visits.keys()]).flatMap((at) => {
    const visit = problem.visits[at];
    const isNew = order.every((seen) => problem.visits[seen].site !== visit.site);
    if (!isNew || !covers(left, visit.takes) || !isAllowed(visit, recipe)) return [];
    return allRoutes(problem, recipe, [...order, at], left - visit.takes);
  });
}
