import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../../src/planner/choose-stops';
import { isConceivable } from '../../../src/planner/solver/conceivable';
import { IDEAL } from '../support/goal';
import { anyWorld, open, outingIn, problemIn, spot } from '../support/world';

const EVERYTHING = new Set(['sight', 'cafe', 'lunch', 'dinner'] as const);

it('hopes for a cafe only while some are not on the list', () => {
  const problem = problemIn({ spots: [spot('a', 0)], places: [] });
  expect(isConceivable(IDEAL, problem, EVERYTHING)).toBe(true);
  expect(isConceivable(IDEAL, problem, new Set(['sight', 'lunch']))).toBe(false);
});

it('rules out a first stop from which another fan spot cannot be reached before it shuts', () => {
  const problem = problemIn({ spots: [spot('a', 0), spot('b', 15_000, open('09:00~11:00'))], places: [] });
  expect(isConceivable({ ...IDEAL, spots: 0b11 }, problem, EVERYTHING)).toBe(false);
  expect(isConceivable({ ...IDEAL, spots: 0b11, lead: 1 }, problem, EVERYTHING)).toBe(true);
});

it('never rules out, from the fan spots alone, a goal that some fillers meet', () => {
  const property = fc.property(anyWorld(5, 15), (world) => {
    const { met } = solve(problemIn(world).visits, outingIn(world));
    fc.pre(met !== null);
    expect(isConceivable(met!, problemIn({ ...world, places: [] }), EVERYTHING)).toBe(true);
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});
