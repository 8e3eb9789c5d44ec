/** A quick test that spares a search among hundreds of places for a goal that none of them could meet. */
import type { Goal } from './goals';
import type { Problem } from './problem';
import type { Slot } from './quota';
import { leadsFor, mixesFor } from './recipe';

/** The travel rule rounds each leg and rides faster than it walks, so a detour can be this much quicker. */
const DETOUR_SAVES_MIN = 4;

/** Whether the fan spots in `left` could follow visit `from` in time, if waits were free and there were no fillers. */
function spotsCanFollow(problem: Problem, from: number | null, leave: number, left: number, deadline: number): boolean {
  if (left === 0) return leave <= deadline;
  return problem.visits.some(({ spot, windows, stayMin }, at) => {
    if (spot === null || !(left & (1 << spot))) return false;
    const reach = from === null ? leave : leave + Math.max(1, problem.travel[from]![at]! - DETOUR_SAVES_MIN);
    const window = windows.find(({ to }) => reach <= to);
    if (!window) return false;
    return spotsCanFollow(problem, at, Math.max(reach, window.from) + stayMin, left - (1 << spot), deadline);
  });
}

/** False when no further fillers for the `plentiful` slots, however well placed, could meet the goal. */
export function isConceivable(goal: Goal, problem: Problem, plentiful: ReadonlySet<Slot>): boolean {
  const { lead, spots } = goal;
  const { start, visits } = problem;
  return mixesFor(goal, problem, plentiful).some(({ deadline }) =>
    lead === null
      ? spotsCanFollow(problem, null, start, spots, deadline)
      : leadsFor(goal, problem).some((at) =>
          spotsCanFollow(problem, at, start + visits[at]!.stayMin, spots - (1 << lead), deadline),
        ),
  );
}
