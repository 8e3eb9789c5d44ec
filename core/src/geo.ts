import type { Point } from './model/common';
import type { TravelMode } from './model/course';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const LEAST_LEG_MIN = 1;

const WALK_LIMIT_M = 1200;
const WALK_M_PER_MIN = 4500 / 60;
const BUS_M_PER_MIN = 20_000 / 60;
const BUS_WAIT_MIN = 10;

/** Haversine distance in metres. */
export function distanceM(a: Point, b: Point): number {
  const lat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const h = lat * lat + Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * lng * lng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function travelMode(metres: number): TravelMode {
  return metres < WALK_LIMIT_M ? 'walk' : 'bus';
}

/** The travel rule: 4.5 km/h under 1.2 km, otherwise 20 km/h plus 10 minutes; to the nearest minute, at least 1. */
export function travelMinutes(metres: number): number {
  const minutes = travelMode(metres) === 'walk' ? metres / WALK_M_PER_MIN : metres / BUS_M_PER_MIN + BUS_WAIT_MIN;
  return Math.max(LEAST_LEG_MIN, Math.round(minutes));
}
