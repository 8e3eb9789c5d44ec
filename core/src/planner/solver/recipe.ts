/** The exact mixes of stops that would meet a goal, less those that plain arithmetic rules out. */
import { LEAST_LEG_MIN } from '../../geo';
import { beginAt } from '../opening';
import { PRICE_MIN } from '../places/price';
import { DAY_SIZE, LAST_END, LUNCH, LUNCH_DUE, MAX_CAFES, STAY_MIN, isCafe, isRestaurant } from '../rules';
import type { Goal } from './goals';
import type { Problem, Visit } from './problem';
import { ONE, covers, spotQuota, type Quota, type Slot } from './quota';

export interface Recipe {
  quota: Quota;
  /** The fan spots in the quota, as bits. */
  spots: number;
  /** The visits that may come first. */
  leads: number[];
  /** When its stays would end if every leg were as short as can be. */
  soonestEnd: number;
  /** The last stay ends by then. */
  deadline: number;
  /** The price of the mix itself, in minutes. */
  price: number;
}

type Mix = Omit<Recipe, 'leads'>;

export function isAllowed(visit: Visit, { spots }: { spots: number }): boolean {
  return (visit.nearSpots & spots) !== 0;
}

function deadlineOf(goal: Goal, hasLunch: boolean, { start, length }: Problem): number {
  if (goal.fed && !hasLunch && start <= LUNCH_DUE.startsBy) return LUNCH_DUE.endsAfter;
  return goal.inTime ? Math.min(start + DAY_SIZE[length].maxMin, LAST_END) : LAST_END;
}

function priceOfMix(cafes: number, dinners: number, start: number): number {
  return (cafes > 1 ? PRICE_MIN.secondCafe : 0) + (dinners > 0 && start < LUNCH.from ? PRICE_MIN.dawdlingDinner : 0);
}

/** `plentiful` slots are taken never to run out; the others have only the problem's visits. */
export function mixesFor(goal: Goal, problem: Problem, plentiful: ReadonlySet<Slot>): Mix[] {
  const usable = problem.visits.filter((visit) => isAllowed(visit, goal));
  const supply = (slot: Slot): number =>
    plentiful.has(slot)
      ? Infinity
      : new Set(usable.filter((visit) => visit.slot === slot).map(({ site }) => site)).size;
  const spots = new Map(usable.filter(({ spot }) => spot !== null).map(({ spot, place }) => [spot!, place]));
  const spotCafes = [...spots.values()].filter(isCafe).length;
  const spotMeals = [...spots.values()].filter(isRestaurant).length;
  const spotsQuota = [...spots.keys()].reduce((sum, spot) => sum + spotQuota(spot), 0);
  const mostSights = supply('sight');
  const mostCafes = goal.cafe ? Math.min(Math.max(MAX_CAFES, spotCafes), supply('cafe')) : 0;
  const mostLunches = goal.fed ? Math.min(1, supply('lunch')) : 0;
  const mostDinners = Math.min(1, supply('dinner'));

  const mixes: Mix[] = [];
  for (let cafes = Math.max(goal.cafe ? 1 : 0, spotCafes); cafes <= mostCafes; cafes++)
    for (let dinners = 0; dinners <= mostDinners; dinners++)
      for (let lunches = mostLunches; lunches >= 0; lunches--) {
        const fillerCafes = cafes - spotCafes;
        const fillerMeals = lunches + dinners - spotMeals;
        const sights = goal.stops - spots.size - fillerCafes - fillerMeals;
        if (fillerMeals < 0 || sights < 0 || sights > mostSights) continue;

        const deadline = deadlineOf(goal, lunches > 0, problem);
        const staysMin =
          spots.size * STAY_MIN.fanspot +
          sights * STAY_MIN.sight +
          fillerCafes * STAY_MIN.cafe +
          fillerMeals * STAY_MIN.restaurant;
        const soonestEnd = problem.start + staysMin + (goal.stops - 1) * LEAST_LEG_MIN;
        if (soonestEnd > deadline) continue;

        const quota = spotsQuota + sights * ONE.sight + cafes * ONE.cafe + lunches * ONE.lunch + dinners * ONE.dinner;
        mixes.push({
          quota,
          spots: goal.spots,
          soonestEnd,
          deadline,
          price: priceOfMix(cafes, dinners, problem.start),
        });
      }
  return mixes;
}

export function leadsFor(goal: Goal, { visits, start }: Pick<Problem, 'visits' | 'start'>): number[] {
  return [...visits.keys()].filter((at) => {
    const visit = visits[at]!;
    return visit.spot === goal.lead && isAllowed(visit, goal) && beginAt(visit.windows, start) !== null;
  });
}

/** False for an early first stop after which every door is still shut. */
function hasSequel({ visits, travel, siteOf, start }: Problem, lead: number): boolean {
  const leave = beginAt(visits[lead]!.windows, start)! + visits[lead]!.stayMin;
  return visits.some(
    ({ windows }, at) => siteOf[at] !== siteOf[lead] && beginAt(windows, leave + travel[lead]![at]!) !== null,
  );
}

export function recipesFor(goal: Goal, problem: Problem): Recipe[] {
  const leads = leadsFor(goal, problem).filter((lead) => goal.stops === 1 || hasSequel(problem, lead));
  if (leads.length === 0) return [];
  return mixesFor(goal, problem, new Set())
    .map((mix) => ({ ...mix, leads: leads.filter((at) => covers(mix.quota, problem.visits[at]!.takes)) }))
    .filter((recipe) => recipe.leads.length > 0);
}
