/** The numbers in the course rules (docs/course-rules.md). Times are minutes from midnight in Korea. */
import type { Length, StopKind, StopPlace } from '../model/course';

const HOUR = 60;

export const DEFAULT_START: Record<Length, string> = { half: '10:00', full: '09:00' };

export const DAY_SIZE: Record<Length, { minStops: number; maxStops: number; maxMin: number }> = {
  half: { minStops: 4, maxStops: 5, maxMin: 6 * HOUR },
  full: { minStops: 6, maxStops: 8, maxMin: 11 * HOUR },
};

/** No planned day ends later, whatever else has to give way. */
export const LAST_END = 21 * HOUR;

export const STAY_MIN: Record<StopKind, number> = { fanspot: 30, sight: 60, restaurant: 60, cafe: 45 };

export const MAX_WAIT_MIN = 30;
export const MAX_CAFES = 2;
export const FILLER_REACH_M = 5000;
export const SWAP_REACH_M = 3000;

/** The times at which a visit may begin, both ends included. */
export interface Window {
  from: number;
  to: number;
}

export const LUNCH: Window = { from: 11 * HOUR + 30, to: 14 * HOUR };
export const DINNER: Window = { from: 17 * HOUR, to: 24 * HOUR };

/** A day that starts after 13:00 or is over by 12:30 leaves lunch to the fan. */
export const LUNCH_DUE = { startsBy: 13 * HOUR, endsAfter: 12 * HOUR + 30 };

export function spansLunchtime(start: number, end: number): boolean {
  return start <= LUNCH_DUE.startsBy && end > LUNCH_DUE.endsAfter;
}

export function isWithin(time: number, window: Window): boolean {
  return time >= window.from && time <= window.to;
}

type Sort = Pick<StopPlace, 'kind' | 'venue'>;

export const isFanSpot = (place: Sort): boolean => place.kind === 'fanspot';
export const isRestaurant = (place: Sort): boolean => place.kind === 'restaurant' || place.venue === 'restaurant';
export const isCafe = (place: Sort): boolean => place.kind === 'cafe' || place.venue === 'cafe';
