import { expect, it } from 'vitest';
import { recipesFor } from '../../../src/planner/solver/recipe';
import { WAIT_WEIGHT, followRoute } from '../../../src/planner/solver/route';
import { IDEAL } from '../support/goal';
import { open, problemIn, spot, town } from '../support/world';

const spots = [spot('a', 0), spot('b', 750, open('11:00~18:00')), spot('c', 1500, open('11:30~18:00'))];
const problem = problemIn({ spots, places: town() });
const [recipe] = recipesFor(IDEAL, problem);

it('costs its travel, with waits only as a tie-break', () => {
  expect(followRoute(problem, recipe, [0, 1, 2])?.cost).toBe(20 + 20 * WAIT_WEIGHT);
});

it('is no route if a wait is too long or it ends late', () => {
  expect(followRoute(problem, recipe, [0, 2, 1])).toBeNull();
  expect(followRoute(problem, { ...recipe, deadline: 12 * 60 }, [0, 1, 2])).toBeNull();
});
