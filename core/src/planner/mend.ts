/** Puts the later stops of an edited day in an order that works again. It needs nothing but the day itself. */
import { LEAST_LEG_MIN } from '../geo';
import type { Day, Stop } from '../model/course';
import { toMinutes } from '../time';
import { clip, visitWindows } from './opening';
import { isLunch, retime, setOffAt } from './retime';
import { DINNER, LAST_END, LUNCH, LUNCH_DUE, isRestaurant, type Window } from './rules';
import { buildProblem, type Visit } from './solver/problem';
import { spotQuota } from './solver/quota';
import { Search } from './solver/search';

/** Every stop is a must, as a fan spot is to the planner. */
function visitOf(stop: Stop, at: number, windows: Window[]): Visit {
  const { refId, stayMin } = stop;
  return {
    place: stop,
    site: refId,
    slot: null,
    spot: at,
    nearSpots: 1,
    takes: spotQuota(at),
    stayMin,
    windows,
    price: 0,
  };
}

/** The shortest order of `later` that follows `kept` with every door open and lunch at lunchtime. */
function shortestAfter(day: Day, kept: Stop[], later: Stop[]): Stop[] | null {
  const pivot = kept[kept.length - 1]!;
  const start = toMinutes(pivot.arrive);
  const isLunchDue = setOffAt(day) <= LUNCH_DUE.startsBy && !kept.some(isLunch);
  const lunch = isLunchDue ? later.find(isRestaurant) : undefined;
  const windowsOf = (stop: Stop): Window[] => {
    const open = visitWindows(stop, day.date, stop.stayMin);
    return isRestaurant(stop) ? clip(open, stop === lunch ? LUNCH : DINNER) : open;
  };
  const visits = [
    visitOf(pivot, 0, [{ from: start, to: start }]),
    ...later.map((stop, at) => visitOf(stop, at + 1, windowsOf(stop))),
  ];
  if (visits.some(({ windows }) => windows.length === 0)) return null;

  const quota = visits.reduce((sum, { takes }) => sum + takes, 0);
  const soonestEnd = visits.reduce((time, { stayMin }) => time + stayMin, start + later.length * LEAST_LEG_MIN);
  const recipe = { quota, spots: 1, leads: [0], soonestEnd, deadline: LAST_END, price: 0 };
  const { best } = new Search(buildProblem(visits, { start, length: day.length })).cheapest([recipe]);
  return best && best.order.slice(1).map((at) => later[at - 1]!);
}

/**
 * Where a door has shut or lunch is lost, gives the stops after stop `order` the shortest order that keeps both. Where
 * one door stays shut whatever the order, a sight takes that loss and goes last. Otherwise the day comes back as it is.
 */
export function mendAfter<D extends Day>(day: D, order: number): D {
  const shut = day.stops.filter(({ closed }) => closed).length;
  const faults = shut + Number(day.notes.includes('noLunch'));
  if (faults === 0) return day;
  const kept = day.stops.slice(0, order);
  const later = day.stops.slice(order);
  const spares = faults > 1 ? later.filter(({ kind }) => kind === 'sight').reverse() : [];
  for (const last of [[], ...spares.map((sight) => [sight])]) {
    const others = later.filter((stop) => !last.includes(stop));
    const mended = shortestAfter(day, kept, others);
    if (mended) return retime({ ...day, stops: [...kept, ...mended, ...last] });
  }
  return day;
}
