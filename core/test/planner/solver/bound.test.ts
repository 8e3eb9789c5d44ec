import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../../src/planner/choose-stops';
import { PRICE_MIN } from '../../../src/planner/places/price';
import { createBound } from '../../../src/planner/solver/bound';
import { ONE, sightsIn, spotQuota } from '../../../src/planner/solver/quota';
import { recipesFor } from '../../../src/planner/solver/recipe';
import { refund, tollsFor } from '../../../src/planner/solver/tolls';
import { allRoutes } from '../support/all-routes';
import { anyWorld, filler, outingIn, problemIn, spot } from '../support/world';

it('is never above the cost of a real route, once its tolls are refunded', () => {
  const property = fc.property(anyWorld(5, 10), (world) => {
    const { problem, met } = solve(problemIn(world).visits, outingIn(world));
    fc.pre(met !== null);
    const tolls = tollsFor(problem);
    for (const recipe of recipesFor(met!, problem)) {
      const bound = createBound(problem, tolls.of);
      for (const { order, cost } of allRoutes(problem, recipe).slice(0, 200)) {
        const left = recipe.quota - problem.visits[order[0]].takes;
        const rest =
          bound(recipe).find(({ at }) => at === order[0])!.after.cost - refund(tolls, problem, [], sightsIn(left));
        expect(recipe.price + problem.visits[order[0]].price + rest).toBeLessThanOrEqual(cost);
      }
    }
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

const problem = problemIn({
  spots: [spot('a', 0)],
  places: [filler('restaurant', 'r', 750), filler('sight', 's', 300)],
});
const bound = createBound(problem, new Int16Array(problem.visits.length));

const afterSpot = (left: number, stops: number) => {
  const soonestEnd = problem.start + 30 + stops * 61;
  return bound({ quota: spotQuota(0) + left, spots: 1, leads: [0], soonestEnd, deadline: 21 * 60, price: 0 })[0]?.after;
};

it('knows between which times the rest of a day can be begun', () => {
  expect(afterSpot(ONE.lunch, 1)).toMatchObject({
    cost: 10 + PRICE_MIN.notStarter,
    leaveFrom: 690 - 30 - 10,
    leaveBy: 840 - 10,
  });
});

it('does not go back and forth between two sites', () => {
  expect(afterSpot(ONE.sight + ONE.lunch, 2)).toBeDefined();
  expect(afterSpot(2 * ONE.sight + ONE.lunch, 3)).toBeUndefined();
});
