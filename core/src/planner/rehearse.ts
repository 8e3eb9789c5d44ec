/** Gets a title ready before anyone asks for it. */
import { catalogue } from '../catalogue';
import type { Title } from '../model/catalogue';
import { plannableDates } from '../time';
import { canVisit } from './open-dates';
import type { PlaceIndex } from './places/place-index';
import { planDay } from './plan-day';

/** Plans a day and drops it. That surveys the title's area and reads its likeliest hours, and both are kept. */
export function rehearse(title: Title, index: PlaceIndex, now: Date): void {
  const date = plannableDates(now).find((day) => canVisit(title, day, 'full'));
  if (date) planDay({ titleId: title.id, startPlaceId: catalogue.startPlaces[0]!.id, length: 'full', date }, index);
}
