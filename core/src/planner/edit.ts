/** The fan's changes to a day. They need nothing but the day itself, so they work offline. */
import { type Alternative, type PlanRequest, type SwapRequest } from '../model/api';
import { stopPlaceSchema, type Day, type Stop } from '../model/course';
import { Refusal } from '../refusal';
import { MINUTES_PER_DAY } from '../time';
import { mendAfter } from './mend';
import { endAt, isLunch, retime, untimedStop } from './retime';
import { isFanSpot } from './rules';

export const MIN_STAY_MIN = 15;
export const MAX_STAY_MIN = 300;

function stopAt(day: Day, order: number): Stop {
  const stop = day.stops[order - 1];
  if (!stop) throw new Refusal({ code: 'invalidRequest', message: `The day has no stop ${order}.`, field: 'order' });
  return stop;
}

function withStop<D extends Day>(day: D, order: number, stop: Stop): D {
  return retime({ ...day, stops: day.stops.map((other, at) => (at === order - 1 ? stop : other)) });
}

export function isLastFanSpot(day: Day, order: number): boolean {
  return isFanSpot(stopAt(day, order)) && day.stops.filter(isFanSpot).length === 1;
}

/** Puts `alternative` in place of stop `order` and retimes the rest. */
export function swapStop<D extends Day>(day: D, order: number, alternative: Alternative): D {
  const old = stopAt(day, order);
  if (isLastFanSpot(day, order) && !isFanSpot(alternative)) {
    throw new Refusal({ code: 'invalidRequest', message: 'The last fan spot swaps only for another fan spot.' });
  }
  if (day.stops.some(({ refId }) => refId === alternative.refId)) {
    throw new Refusal({ code: 'invalidRequest', message: 'That place is already in the day.' });
  }
  const leftOut = day.leftOut.filter(({ spotId }) => spotId !== alternative.refId);
  if (isFanSpot(old)) leftOut.push({ spotId: old.refId, names: old.names, reason: 'noRoom' });
  const stop = { ...untimedStop(stopPlaceSchema.parse(alternative), old.arrive), waitMin: old.waitMin };
  return withStop({ ...day, leftOut }, order, stop);
}

/** Sets a stay, kept within the limits and cut short where it would push the day past midnight. */
export function changeStay<D extends Day>(day: D, order: number, minutes: number): D {
  const stop = stopAt(day, order);
  if (Number.isNaN(minutes)) {
    throw new Refusal({ code: 'invalidRequest', message: 'A stay is a number of minutes.', field: 'minutes' });
  }
  const stayMin = Math.min(MAX_STAY_MIN, Math.max(MIN_STAY_MIN, Math.round(minutes)));
  const changed = withStop(day, order, { ...stop, stayMin });
  const overrun = endAt(changed) - (MINUTES_PER_DAY - 1);
  if (overrun <= 0 || stayMin <= stop.stayMin) return changed;
  return changeStay(day, order, Math.max(stop.stayMin, stayMin - overrun));
}

/** Takes a large site's longer stay, and reorders the stops after it if that saves lunch or a door. */
export function takeSuggestedStay<D extends Day>(day: D, order: number): D {
  const { suggestedStayMin, stayMin } = stopAt(day, order);
  return mendAfter(changeStay(day, order, suggestedStayMin ?? stayMin), order);
}

const refIds = (day: Day): string[] => day.stops.map(({ refId }) => refId);

export function swapRequestFor(day: Day, order: number): SwapRequest {
  const stop = stopAt(day, order);
  const request = {
    titleId: day.titleId,
    refId: stop.refId,
    date: day.date,
    arrive: stop.arrive,
    exclude: refIds(day),
  };
  if (isLastFanSpot(day, order)) return { ...request, only: 'fanspot' };
  return isLunch(stop) ? { ...request, only: 'restaurant' } : request;
}

export function rerollRequestFor(day: Day, seed: number): PlanRequest {
  const { titleId, length, startPlaceId, date, startTime } = day;
  return { titleId, length, startPlaceId, date, startTime, seed, avoid: refIds(day) };
}
