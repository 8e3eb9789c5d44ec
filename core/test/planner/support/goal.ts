import type { Goal } from '../../../src/planner/solver/goals';

/** A half day from the first fan spot in which nothing gives way. */
export const IDEAL: Goal = { stops: 5, spots: 1, fed: true, inTime: true, cafe: true, lead: 0 };
