import { expect, it } from 'vitest';
import { firstRoute } from '../../../src/planner/solver/first-order';
import { recipesFor } from '../../../src/planner/solver/recipe';
import { IDEAL } from '../support/goal';
import { open, problemIn, spot } from '../support/world';

function orderOf(spots: ReturnType<typeof spot>[]) {
  const problem = problemIn({ spots, places: [], startTime: '14:00' });
  const [recipe] = recipesFor({ ...IDEAL, stops: 4, spots: 0b1111, cafe: false }, problem);
  return firstRoute(problem, recipe)?.order;
}

it('undoes a detour of nearest neighbour by 2-opt', () => {
  expect(orderOf([spot('a', 0), spot('b', 150), spot('c', -225), spot('d', 750)])).toEqual([0, 2, 1, 3]);
});

it('gives up at a dead end, which the exact search then avoids', () => {
  expect(orderOf([spot('a', 0), spot('b', 150), spot('c', 300), spot('d', 750, open('09:00~15:15'))])).toBeUndefined();
});
