/** Spots one place under two names. */
import { distanceM } from '../../geo';
import { memoise } from '../../hours/memoise';
import type { FanSpot } from '../../model/catalogue';
import type { Place } from '../../model/place';
import { bareName } from './visitor-filter';

const SAME_SITE_M = 100;
export const SAME_NAME_M = 1100;
/** Two fillers may be neighbours, as a palace gate and a museum are, but not share a pin. */
const SAME_PIN_M = 30;
/** Anywhere in Korea this is further than all three, and quicker to check than a distance. */
const FAR_DEGREES = 0.013;

/** Drops what varies between two spellings of a name, such as the two words for a beach. */
const squeeze = (name: string): string =>
  name
    .replace(/[\s·.,&-]/g, '')
    .replace('해수욕장', '해변')
    .toLowerCase();

/** Room for the names around every title. */
const CACHED_NAMES = 16_384;

const spellingsOf = memoise(CACHED_NAMES, (name: string) => {
  const whole = squeeze(name);
  const bare = squeeze(bareName(name)) || whole;
  return { whole: bare === whole ? whole : `${whole} ${bare}`, bare };
});

/** Whether one name contains the other, with or without its bracketed notes. */
function namesOverlap(a: string, b: string): boolean {
  const first = spellingsOf(a);
  const second = spellingsOf(b);
  return first.whole.includes(second.bare) || second.whole.includes(first.bare);
}

/** Whether a place, `metres` from a fan spot, is that spot. */
export function isSpotItself(place: Place, spot: FanSpot, metres: number): boolean {
  if (place.contentId === spot.contentId) return true;
  if (metres > SAME_NAME_M) return false;
  const isSight = place.kind === 'sight';
  if (isSight && metres <= SAME_SITE_M) return true;
  // A restaurant named after Nami Island is not the island, but a cafe that is a fan spot may be listed as a cafe too.
  const couldBe = isSight || (metres <= SAME_SITE_M && (spot.venue === 'restaurant' || spot.venue === 'cafe'));
  return couldBe && spot.names.ko !== undefined && namesOverlap(place.name, spot.names.ko);
}

/** Whether two fillers are one place, or one is part of the other, so that a day should hold only one of them. */
export function areTwins(a: Place, b: Place): boolean {
  if (a.kind !== b.kind || Math.abs(a.lat - b.lat) > FAR_DEGREES || Math.abs(a.lng - b.lng) > FAR_DEGREES) return false;
  const metres = distanceM(a, b);
  if (a.kind !== 'sight') return metres <= SAME_SITE_M && namesOverlap(a.name, b.name);
  return metres <= SAME_PIN_M || (metres <= SAME_NAME_M && namesOverlap(a.name, b.name));
}
