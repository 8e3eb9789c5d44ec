/** Finds the best day: on the shortlist first, then among ever more places before any rule is let give way. */
import type { StopPlace } from '../model/course';
import { DAY_SIZE, LAST_END, STAY_MIN } from './rules';
import { shortlist, type Outing } from './shortlist';
import { goalsInOrder, type Goal } from './solver/goals';
import { buildProblem, spotVisits, type Problem, type Visit } from './solver/problem';
import { isConceivable, recipesFor } from './solver/recipe';
import { createSearch } from './solver/search';

export interface Choice {
  /** In visiting order. */
  places: StopPlace[];
  start: number;
}

interface Attempt {
  /** Empty if no goal could be met. */
  stops: Visit[];
  /** The better goals that failed, best first. */
  missed: Goal[];
  problem: Problem;
}

/** How many times the shortlist's size each further look is. */
const WIDER = [3, 9, 27];
const MAX_STEPS = 5000;
const START_STEP_MIN = 30;

const visitsOn = (problem: Problem, order: number[]): Visit[] => order.map((at) => problem.visits[at]!);

/** The best goal that these visits can meet, by the cheapest route. Exact. */
function solve(visits: Visit[], outing: Outing): Attempt {
  const problem = buildProblem(visits, outing);
  const search = createSearch(problem);
  const missed: Goal[] = [];
  for (const goal of goalsInOrder(visits, outing.area.terminal, outing.length)) {
    const route = search.cheapest(recipesFor(goal, problem));
    if (route) return { stops: visitsOn(problem, route.order), missed, problem };
    missed.push(goal);
  }
  return { stops: [], missed, problem };
}

/** The stops of some route among `visits` that meets the earliest of `goals` that any does. */
function findBetter(visits: Visit[], goals: Goal[], outing: Outing): Visit[] {
  const problem = buildProblem(visits, outing);
  const search = createSearch(problem);
  for (const goal of goals) {
    const route = search.any(recipesFor(goal, problem), MAX_STEPS);
    if (route) return visitsOn(problem, route.order);
  }
  return [];
}

function bestDay(outing: Outing, breadths: number[]): Visit[] {
  let list = shortlist(outing, 1);
  let attempt = solve(list.visits, outing);
  for (const breadth of breadths) {
    if (list.unlisted.size === 0) break;
    const hopes = attempt.missed.filter((goal) => isConceivable(goal, attempt.problem, list.unlisted));
    if (hopes.length === 0) break;
    list = shortlist(outing, breadth);
    const better = findBetter(list.visits, hopes, outing);
    if (better.length === 0) continue;
    const ids = new Set([...attempt.problem.visits, ...better].map(({ place }) => place.refId));
    attempt = solve(
      list.visits.filter(({ place }) => ids.has(place.refId)),
      outing,
    );
  }
  return attempt.stops;
}

/** The day to plan. It starts late only where that brings it nearer the minimum size. A fan spot must be open. */
export function chooseStops(outing: Outing): Choice {
  const { minStops } = DAY_SIZE[outing.length];
  let best = { stops: bestDay(outing, WIDER), start: outing.start };
  const later = new Set<number>();
  for (let start = outing.start + START_STEP_MIN; start <= LAST_END - STAY_MIN.fanspot; start += START_STEP_MIN)
    later.add(start);
  for (const { windows } of spotVisits(outing.area.spots, outing.date, outing.start)) later.add(windows[0]!.from);
  for (const start of [...later].sort((a, b) => a - b)) {
    if (best.stops.length >= minStops) break;
    const stops = bestDay({ ...outing, start }, []);
    if (stops.length > best.stops.length) best = { stops, start };
  }
  return { places: best.stops.map(({ place }) => place), start: best.start };
}
