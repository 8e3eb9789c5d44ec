import { expect, it } from 'vitest';
import { refund, tollsFor } from '../../../src/planner/solver/tolls';
import { problemIn, row, spot } from '../support/world';

const places = [...row('sight', 'cheap', 3, 200), ...row('sight', 'dear', 4, 700, { photos: [], names: {} })];
const problem = problemIn({ spots: [spot('a', 0)], places, length: 'full' });
const tolls = tollsFor(problem);

it('tolls only the sights that are much cheaper than a day needs', () => {
  expect(tolls.highestFirst.map((at) => problem.visits[at].site).sort()).toEqual(['cheap0', 'cheap1', 'cheap2']);
});

it('refunds the highest tolls of the sights that are not yet visited', () => {
  const [first, second, third] = tolls.highestFirst;
  const used = problem.visits.map((_, at) => at === first);
  expect(refund(tolls, problem, [], 1)).toBe(tolls.of[first]);
  expect(refund(tolls, problem, used, 5)).toBe(tolls.of[second] + tolls.of[third]);
});
