/** Spots one place under two names. */
import { distanceM } from '../../geo';
import type { FanSpot } from '../../model/catalogue';
import type { Place } from '../../model/place';
import { bareName } from './visitor-filter';

const SAME_SITE_M = 100;
const SAME_NAME_M = 1100;
/** Two fillers may be neighbours, as a palace gate and a museum are, but not share a pin. */
const SAME_PIN_M = 30;

const squeeze = (name: string): string => name.replace(/[\s·.,&-]/g, '').toLowerCase();

/** Whether one name contains the other, with or without its bracketed notes. */
function namesOverlap(a: string, b: string): boolean {
  const holds = (outer: string, inner: string): boolean => squeeze(outer).includes(squeeze(bareName(inner) || inner));
  return holds(a, b) || holds(b, a);
}

/** Whether a place, `metres` from a fan spot, is that spot. */
export function isSpotItself(place: Place, spot: FanSpot, metres: number): boolean {
  if (place.contentId === spot.contentId) return true;
  if (metres > SAME_NAME_M) return false;
  const isNamesake = (): boolean => spot.names.ko !== undefined && namesOverlap(place.name, spot.names.ko);
  if (place.kind === 'sight') return metres <= SAME_SITE_M || isNamesake();
  // "Nami Island Chicken" is not Nami Island, but a cafe that is a fan spot may be listed as a cafe too.
  return spot.venue !== undefined && spot.venue !== 'museum' && metres <= SAME_SITE_M && isNamesake();
}

/** Whether two fillers are one place, or one is part of the other, so that a day should hold only one of them. */
export function areTwins(a: Place, b: Place): boolean {
  if (a.kind !== b.kind) return false;
  const metres = distanceM(a, b);
  if (a.kind !== 'sight') return metres <= SAME_SITE_M && namesOverlap(a.name, b.name);
  return metres <= SAME_PIN_M || (metres <= SAME_NAME_M && namesOverlap(a.name, b.name));
}
