/** The exact mixes of stops that would meet a goal, less those that plain arithmetic rules out. */
import type { Length } from '../../model/course';
import { beginAt } from '../opening';
import { PRICE_MIN } from '../places/price';
import { DAY_SIZE, LAST_END, LUNCH_DUE, MAX_CAFES, STAY_MIN, isCafe, isRestaurant } from '../rules';
import type { Goal } from './goals';
import type { Problem, Visit } from './problem';
import { ONE, covers, spotQuota, type Quota, type Slot } from './quota';

export interface Recipe {
  quota: Quota;
  /** The fan spots in the quota, as bits. */
  spots: number;
  /** The visits that may come first. */
  leads: number[];
  /** The last stay ends by then. */
  deadline: number;
  /** The price of the mix itself, in minutes. */
  price: number;
  /** The minutes that the stays leave for travel and waits. */
  spareMin: number;
}

export function isAllowed(visit: Visit, recipe: Pick<Recipe, 'spots'>): boolean {
  return (visit.nearSpots & recipe.spots) !== 0;
}

function deadlineOf(goal: Goal, hasLunch: boolean, start: number, length: Length): number {
  const skipsLunch = goal.fed && !hasLunch && start <= LUNCH_DUE.startsBy;
  if (skipsLunch) return LUNCH_DUE.endsAfter;
  return goal.inTime ? Math.min(start + DAY_SIZE[length].maxMin, LAST_END) : LAST_END;
}

export function recipesFor(goal: Goal, { visits, start }: Problem, length: Length): Recipe[] {
  const usable = visits.filter((visit) => isAllowed(visit, goal));
  const supply = (slot: Slot): number => usable.filter((visit) => visit.slot === slot).length;
  const spots = new Map(usable.flatMap(({ spot, place }) => (spot === null ? [] : [[spot, place]])));
  const spotCafes = [...spots.values()].filter(isCafe).length;
  const spotMeals = [...spots.values()].filter(isRestaurant).length;
  const spotsQuota = [...spots.keys()].reduce((sum, spot) => sum + spotQuota(spot), 0);
  const leads = [...visits.keys()].filter((at) => {
    const visit = visits[at]!;
    return visit.spot === goal.lead && isAllowed(visit, goal) && beginAt(visit.windows, start) !== null;
  });
  if (leads.length === 0) return [];

  const mostCafes = goal.cafe ? Math.min(Math.max(MAX_CAFES, spotCafes), supply('cafe')) : 0;
  const recipes: Recipe[] = [];
  for (let cafes = Math.max(goal.cafe ? 1 : 0, spotCafes); cafes <= mostCafes; cafes++)
    for (let dinners = 0; dinners <= Math.min(1, supply('dinner')); dinners++)
      for (let lunches = goal.fed ? Math.min(1, supply('lunch')) : 0; lunches >= 0; lunches--) {
        const fillerCafes = cafes - spotCafes;
        const fillerMeals = lunches + dinners - spotMeals;
        const sights = goal.stops - spots.size - fillerCafes - fillerMeals;
        if (fillerMeals < 0 || sights < 0 || sights > supply('sight')) continue;

        const quota = spotsQuota + sights * ONE.sight + cafes * ONE.cafe + lunches * ONE.lunch + dinners * ONE.dinner;
        const deadline = deadlineOf(goal, lunches > 0, start, length);
        const staysMin =
          spots.size * STAY_MIN.fanspot +
          sights * STAY_MIN.sight +
          fillerCafes * STAY_MIN.cafe +
          fillerMeals * STAY_MIN.restaurant;
        recipes.push({
          quota,
          spots: goal.spots,
          leads: leads.filter((at) => covers(quota, visits[at]!.takes)),
          deadline,
          price: cafes > 1 ? PRICE_MIN.secondCafe : 0,
          spareMin: deadline - start - staysMin,
        });
      }
  return recipes.filter((recipe) => recipe.leads.length > 0 && recipe.spareMin >= goal.stops - 1);
}
