import { expect, it } from 'vitest';
import { createDominance } from '../../../src/planner/solver/dominance';
import { ONE } from '../../../src/planner/solver/quota';
import { problemIn, spot, town } from '../support/world';

const problem = problemIn({ spots: [spot('a', 0)], places: town() });

function afterTrying(order: number[], left: number, leave: number, cost: number) {
  const isDominated = createDominance(problem);
  isDominated([0, 1, 2, 3], left, { leave: 800, cost: 20 });
  return isDominated(order, left, { leave, cost });
}

it('skips a dearer and later order of the same stops', () => {
  expect(afterTrying([0, 2, 1, 3], ONE.sight, 805, 25)).toBe(true);
});

it('keeps a later one while a door is yet to open, since the earlier may wait too long', () => {
  expect(afterTrying([0, 2, 1, 3], ONE.dinner, 805, 25)).toBe(false);
  expect(afterTrying([0, 2, 1, 3], ONE.dinner, 800, 25)).toBe(true);
});

it('keeps one that is cheaper, earlier or ends elsewhere', () => {
  expect(afterTrying([0, 2, 1, 3], ONE.sight, 805, 19)).toBe(false);
  expect(afterTrying([0, 2, 1, 3], ONE.sight, 799, 25)).toBe(false);
  expect(afterTrying([0, 1, 3, 2], ONE.sight, 805, 25)).toBe(false);
});
