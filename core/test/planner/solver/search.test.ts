import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { goalsInOrder } from '../../../src/planner/solver/goals';
import { recipesFor } from '../../../src/planner/solver/recipe';
import { followRoute } from '../../../src/planner/solver/route';
import { Search } from '../../../src/planner/solver/search';
import { allRoutes } from '../support/all-routes';
import { IDEAL } from '../support/goal';
import { TERMINAL, anyWorld, filler, open, problemIn, spot } from '../support/world';

it('finds what trying every route finds, for each goal up to the first that can be met', () => {
  const property = fc.property(anyWorld(6, 12), (world) => {
    const problem = problemIn(world);
    const search = new Search(problem);
    for (const goal of goalsInOrder(problem.visits, TERMINAL, world.length)) {
      const recipes = recipesFor(goal, problem);
      const costs = recipes.flatMap((recipe) => allRoutes(problem, recipe)).map(({ cost }) => cost);
      const found = search.cheapest(recipes).best;
      expect(found?.cost ?? Infinity).toBe(costs.reduce((a, b) => Math.min(a, b), Infinity));
      expect(search.any(recipes, Infinity) === null).toBe(found === null);
      if (!found) continue;
      expect(recipes.map((recipe) => followRoute(problem, recipe, found.order))).toContainEqual(found);
      return;
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

it('takes the farther place where the nearer one would leave too long a wait for lunch', () => {
  const places = [
    filler('cafe', 'near', 75),
    filler('cafe', 'far', 900),
    filler('restaurant', 'lunch', 150, open('11:30~14:00')),
  ];
  const problem = problemIn({ spots: [spot('a', 0)], places, startTime: '09:30' });
  const route = new Search(problem).cheapest(recipesFor({ ...IDEAL, stops: 3 }, problem)).best;
  expect(route?.order.map((at) => problem.visits[at].site)).toEqual(['a', 'far', 'lunch']);
});
