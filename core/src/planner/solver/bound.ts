/**
 * The search's lower bound: a table over (visit, quota left) of what the rest of the day must at least cost, and
 * between which times it can be begun at all.
 *
 * It solves an easier problem, in which a site may be visited again, though not straight after the next stop. So it
 * never overstates a cost and never rules out a time that works.
 */
import { LEAST_LEG_MIN } from '../../geo';
import { LUNCH, MAX_WAIT_MIN } from '../rules';
import type { Problem } from './problem';
import { ONE, covers, type Quota } from './quota';
import type { Recipe } from './recipe';

/** Larger than any cost or time, and small enough to add up as an integer. */
export const NEVER = 1_000_000;

/** The rest of a day, seen from the end of one visit. */
export interface Rest {
  cost: number;
  /** The site that the cheapest rest goes to first, and the least cost of going anywhere else. */
  next: number;
  otherCost: number;
  /** Leaving earlier would mean too long a wait somewhere, and leaving later a shut door or a late end. */
  leaveFrom: number;
  leaveBy: number;
  options: Option[];
}

/** One way for a day to go on: a visit, and the rest after it. */
export interface Option {
  at: number;
  site: number;
  /** With its toll. */
  price: number;
  after: Rest;
  /** The first and last time to get there so as to leave in time for `after`. */
  reachFrom: number;
  reachBy: number;
}

/** The ways to begin a recipe. Only the entries of the table that they lead to are worked out. */
export type Bound = (recipe: Recipe) => Option[];

/** The least cost of `rest` for a route that came from `site`, and so cannot go back there. */
function costAvoiding(rest: Rest, site: number): number {
  return rest.next === site ? rest.otherCost : rest.cost;
}

function optionOf({ visits, siteOf }: Problem, at: number, toll: number, after: Rest, soonest: number): Option | null {
  const { windows, stayMin, price } = visits[at]!;
  let reachFrom = NEVER;
  let reachBy = -NEVER;
  for (const window of windows) {
    const first = Math.max(window.from, after.leaveFrom - stayMin);
    const last = Math.min(window.to, after.leaveBy - stayMin);
    if (first > last || soonest > last) continue;
    reachFrom = Math.min(reachFrom, first === window.from ? first - MAX_WAIT_MIN : first);
    reachBy = last;
  }
  return reachFrom <= reachBy ? { at, site: siteOf[at]!, price: price + toll, after, reachFrom, reachBy } : null;
}

/** The best of the options that can follow visit `from`. */
function restAfter({ visits, travel, siteOf }: Problem, from: number, options: Option[], soonestLeave: number): Rest {
  const { windows, stayMin } = visits[from]!;
  const firstLeave = Math.max(soonestLeave, windows[0]!.from + stayMin);
  const lastLeave = windows[windows.length - 1]!.to + stayMin;
  const legs = travel[from]!;
  const here = siteOf[from]!;
  let cost = NEVER;
  let next = -1;
  let otherCost = NEVER;
  let leaveFrom = NEVER;
  let leaveBy = -NEVER;
  for (let index = 0; index < options.length; index++) {
    const option = options[index]!;
    const leg = legs[option.at]!;
    const earliest = option.reachFrom - leg;
    const latest = option.reachBy - leg;
    const total = leg + option.price + costAvoiding(option.after, here);
    if (option.site === here || latest < firstLeave || earliest > lastLeave || total >= NEVER) continue;
    if (earliest < leaveFrom) leaveFrom = earliest;
    if (latest > leaveBy) leaveBy = latest;
    if (total >= otherCost) continue;
    if (option.site !== next) otherCost = Math.max(cost, total);
    if (total < cost) {
      cost = total;
      next = option.site;
    }
  }
  return { cost, next, otherCost, leaveFrom, leaveBy, options };
}

/** The table's entries for one quota. `rests` are by the visit that was just made. */
interface Row {
  options: Option[];
  rests: (Rest | undefined)[];
}

interface Table {
  problem: Problem;
  tolls: Int16Array;
  /** The rest when nothing is left. */
  done: Rest;
  rows: Map<Quota, Row>;
}

/** `soonest` is the earliest that any route could get to a stop with `left` to go: all its stays, and the least legs. */
function optionAt(table: Table, at: number, left: Quota, soonest: number): Option | null {
  const { takes, windows, stayMin } = table.problem.visits[at]!;
  if (!covers(left, takes) || windows[windows.length - 1]!.to < soonest) return null;
  const after = restOf(table, at, left - takes, soonest + stayMin);
  return optionOf(table.problem, at, table.tolls[at]!, after, soonest);
}

function restOf(table: Table, from: number, left: Quota, soonestLeave: number): Rest {
  if (left === 0) return table.done;
  const { options, rests } = table.rows.get(left) ?? addRow(table, left, soonestLeave + LEAST_LEG_MIN);
  return (rests[from] ??= restAfter(table.problem, from, options, soonestLeave));
}

function addRow(table: Table, left: Quota, soonest: number): Row {
  const count = table.problem.visits.length;
  const row: Row = { options: [], rests: new Array<Rest>(count) };
  const missedLunch = covers(left, ONE.lunch) && soonest > LUNCH.to;
  for (let at = 0; at < count && !missedLunch; at++) {
    const option = optionAt(table, at, left, soonest);
    if (option) row.options.push(option);
  }
  table.rows.set(left, row);
  return row;
}

/** `tolls` are added to the visits' prices; tolls.ts says why. */
export function createBound(problem: Problem, tolls: Int16Array): Bound {
  const tables = new Map<string, Table>();
  return ({ leads, quota, deadline, soonestEnd }) => {
    // Recipes that agree on these two times agree on the times of every row, and so can share them.
    const key = `${soonestEnd} ${deadline}`;
    const done = { cost: 0, next: -1, otherCost: 0, leaveFrom: 0, leaveBy: deadline, options: [] };
    const table = tables.get(key) ?? { problem, tolls, done, rows: new Map() };
    tables.set(key, table);
    return leads.flatMap((at) => optionAt(table, at, quota, problem.start) ?? []);
  };
}
