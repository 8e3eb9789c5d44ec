/** What makes one filler better than another, in the minutes of travel that we would spend to avoid each lack. */
import type { Place } from '../../model/place';
import type { Appeal } from './visitor-filter';

export const PRICE_MIN = {
  notStarter: 6,
  noPhoto: 5,
  noHours: 3,
  /** The tourism service translates the sights that foreign visitors ask for. */
  untranslatedSight: 5,
  minorSight: 8,
  secondCafe: 45,
  /** A dinner on a day that starts in the morning, which has to dawdle to reach it. */
  dawdlingDinner: 35,
  /** A filler restaurant on a day whose fan spot could be the lunch. */
  rivalRestaurant: 15,
};

const STATES_HOURS = /\d|상시/;

/** The price of a stored place. A starter place has none. */
export function priceOf(place: Place, appeal: Appeal): number {
  return (
    PRICE_MIN.notStarter +
    (place.photos.length === 0 ? PRICE_MIN.noPhoto : 0) +
    (STATES_HOURS.test(place.hours ?? '') ? 0 : PRICE_MIN.noHours) +
    (place.kind === 'sight' && !place.names.en ? PRICE_MIN.untranslatedSight : 0) +
    (appeal === 'minor' ? PRICE_MIN.minorSight : 0)
  );
}
