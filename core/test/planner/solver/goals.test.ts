import { expect, it } from 'vitest';
import { goalsInOrder, type Goal } from '../../../src/planner/solver/goals';
import { TERMINAL, problemIn, spot } from '../support/world';

const { visits } = problemIn({ spots: [spot('far', 900), spot('near', 0)], places: [] });
const goals = [...goalsInOrder(visits, TERMINAL, 'half')];
const best: Goal = { stops: 5, spots: 0b11, fed: true, inTime: true, cafe: true, lead: 1 };

it('first wants everything, from the fan spot closest to the terminal', () => {
  expect(goals[0]).toEqual(best);
});

it('gives up the least important thing first', () => {
  const concessions: Partial<Goal>[] = [
    { stops: 4 },
    { lead: 0 },
    { lead: null },
    { cafe: false },
    { inTime: false },
    { fed: false },
    { spots: 0b01, lead: 0 },
    { spots: 0b10 },
    { stops: 3 },
  ];
  const turns = concessions.map((less) =>
    goals.findIndex((goal) => JSON.stringify(goal) === JSON.stringify({ ...best, ...less })),
  );
  expect(turns[0]).toBe(1);
  expect(turns).toEqual(turns.toSorted((a, b) => a - b));
});

it('never gives up the last fan spot', () => {
  expect(goals.filter(({ spots }) => spots === 0)).toEqual([]);
});
