import { expect, it } from 'vitest';
import { PRICE_MIN } from '../../../src/planner/places/price';
import { ONE, spotQuota } from '../../../src/planner/solver/quota';
import { recipesFor } from '../../../src/planner/solver/recipe';
import { IDEAL } from '../support/goal';
import { open, problemIn, spot, town } from '../support/world';

const world = { spots: [spot('a', 0)], places: town() };
const base = spotQuota(0) + ONE.lunch + ONE.cafe;

it('starts with one lunch, one cafe and sights, and prices a second cafe', () => {
  const recipes = recipesFor(IDEAL, problemIn(world));
  expect(recipes[0]).toMatchObject({ quota: base + 2 * ONE.sight, leads: [0], deadline: 16 * 60, price: 0 });
  expect(recipes.find(({ quota }) => quota === base + ONE.cafe + ONE.sight)?.price).toBe(PRICE_MIN.secondCafe);
});

it('counts a fan spot that is a cafe as the cafe', () => {
  const problem = problemIn({ ...world, spots: [spot('a', 0, { venue: 'cafe' })] });
  expect(recipesFor(IDEAL, problem)[0].quota).toBe(base + 3 * ONE.sight);
  expect(recipesFor({ ...IDEAL, cafe: false }, problem)).toEqual([]);
});

it('lets an early day go without lunch only if it is over by 12:30', () => {
  const recipes = recipesFor(IDEAL, problemIn({ ...world, startTime: '08:00' }));
  expect(recipes.find(({ quota }) => quota === base - ONE.lunch + 3 * ONE.sight)?.deadline).toBe(750);
});

it('has none where the stays alone run past 21:00, or the first door opens too late', () => {
  expect(recipesFor({ ...IDEAL, stops: 8 }, problemIn({ ...world, length: 'full', startTime: '15:00' }))).toEqual([]);
  expect(recipesFor(IDEAL, problemIn({ ...world, spots: [spot('a', 0, open('10:31~18:00'))] }))).toEqual([]);
});
