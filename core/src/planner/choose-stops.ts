/** Finds the best day: on the shortlist first, then among ever more places before any rule is let give way. */
import type { StopPlace } from '../model/course';
import { DAY_SIZE, LAST_END } from './rules';
import { shortlist, type Outing } from './shortlist';
import { isConceivable } from './solver/conceivable';
import { goalsInOrder, type Goal } from './solver/goals';
import { buildProblem, spotVisits, type Problem, type Visit } from './solver/problem';
import { leadsFor, recipesFor } from './solver/recipe';
import { Search } from './solver/search';

export interface Choice {
  /** In visiting order. */
  places: StopPlace[];
  start: number;
}

export interface Attempt {
  problem: Problem;
  /** Null if no goal could be met. */
  met: Goal | null;
  stops: Visit[];
  /** The better goals that failed, best first. */
  missed: Goal[];
}

/** How many times the shortlist's size each further look is. The last takes in every place. */
const WIDER = [3, 9, Infinity];
/** Keeps a hopeless look among hundreds of places short. */
const MAX_WIDE_STEPS = 20_000;
/** Keeps a freak list of places from holding up the server. */
const MAX_STEPS = 50_000;
const START_STEP_MIN = 30;

const visitsOn = (problem: Problem, order: number[]): Visit[] => order.map((at) => problem.visits[at]!);

/** The same places in their shortest order, which among so few is always quick to prove. */
function reorder(stops: Visit[], goal: Goal, whole: Problem): Visit[] {
  const own = whole.visits.filter(({ place }) => stops.some((stop) => stop.place === place));
  const problem = buildProblem(own, whole);
  return visitsOn(problem, new Search(problem).cheapest(recipesFor(goal, problem)).best!.order);
}

/** The best goal that these visits can meet, by the cheapest route. Past `maxSteps`, only the order is still exact. */
export function solve(visits: Visit[], outing: Outing, maxSteps = MAX_STEPS): Attempt {
  const problem = buildProblem(visits, outing);
  const search = new Search(problem);
  const missed: Goal[] = [];
  for (const goal of goalsInOrder(visits, outing.area.terminal, outing.length)) {
    const { best, isProven } = search.cheapest(recipesFor(goal, problem), maxSteps);
    if (best) {
      const stops = visitsOn(problem, best.order);
      return { problem, met: goal, stops: isProven ? stops : reorder(stops, goal, problem), missed };
    }
    missed.push(goal);
  }
  return { problem, met: null, stops: [], missed };
}

/** The stops of some route among `visits` that meets the earliest of `goals` that any does. */
function findBetter(visits: Visit[], goals: Goal[], outing: Outing): Visit[] {
  if (goals.every((goal) => leadsFor(goal, { visits, start: outing.start }).length === 0)) return [];
  const problem = buildProblem(visits, outing);
  const search = new Search(problem);
  for (const goal of goals) {
    const route = search.any(recipesFor(goal, problem), MAX_WIDE_STEPS);
    if (route) return visitsOn(problem, route.order);
  }
  return [];
}

/** Whether a goal would only add stops to a day that has enough. */
function onlyAddsStops(goal: Goal, { met, problem }: Attempt): boolean {
  if (met === null || met.stops < DAY_SIZE[problem.length].minStops) return false;
  return (['spots', 'fed', 'inTime', 'cafe', 'lead'] as const).every((key) => goal[key] === met[key]);
}

/** A wider look only has to show that a better day exists. Its stops then join the shortlist for the exact search. */
function bestDay(outing: Outing): Visit[] {
  let list = shortlist(outing, 1);
  let attempt = solve(list.visits, outing);
  for (const breadth of WIDER) {
    if (list.unlisted.size === 0) break;
    const hopes = attempt.missed
      .filter((goal) => breadth < Infinity || !onlyAddsStops(goal, attempt))
      .filter((goal) => isConceivable(goal, attempt.problem, list.unlisted));
    if (hopes.length === 0) break;
    list = shortlist(outing, breadth);
    const better = findBetter(list.visits, hopes, outing);
    if (better.length === 0) continue;
    const ids = new Set([...attempt.problem.visits, ...better].map(({ place }) => place.refId));
    const visits = list.visits.filter(({ place }) => ids.has(place.refId));
    attempt = solve(visits, outing);
  }
  return attempt.stops;
}

/** Every half hour after the start, and each time at which a fan spot opens. */
function laterStarts({ area, date, start }: Outing): number[] {
  const starts = new Set(spotVisits(area.spots, date, start).map(({ windows }) => windows[0]!.from));
  for (let time = start + START_STEP_MIN; time < LAST_END; time += START_STEP_MIN) starts.add(time);
  return [...starts].filter((time) => time > start).sort((a, b) => a - b);
}

/** The day to plan. It starts late only where that brings it nearer the minimum size. A fan spot must be open. */
export function chooseStops(outing: Outing): Choice {
  let { start } = outing;
  let stops = bestDay(outing);
  const { minStops } = DAY_SIZE[outing.length];
  for (const time of stops.length < minStops ? laterStarts(outing) : []) {
    const later = { ...outing, start: time };
    if (solve(shortlist(later, 1).visits, later).stops.length <= stops.length) continue;
    start = time;
    stops = bestDay(later);
    if (stops.length >= minStops) break;
  }
  return { places: stops.map(({ place }) => place), start };
}
