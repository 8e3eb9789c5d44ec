/** Which dates a title can be planned for. It needs no places, so the app can ask offline. */
import { spotsOf } from '../catalogue';
import type { Title } from '../model/catalogue';
import type { Length } from '../model/course';
import { addDays, toMinutes } from '../time';
import { spotStopPlace } from './places/stop-place';
import { DEFAULT_START } from './rules';
import { spotVisits } from './solver/problem';

/** Long enough for a spot that opens for one season. */
const LOOK_AHEAD_DAYS = 366;

/** Whether a fan spot can be visited between the start and 21:00, which is exactly when `planDay` gives a day. */
export function canVisit(title: Title, date: string, length: Length, startTime = DEFAULT_START[length]): boolean {
  return spotsOf(title).some((spot) => spotVisits([spotStopPlace(spot, [])], date, toMinutes(startTime)).length > 0);
}

export function nextVisitDate(title: Title, after: string, length: Length, startTime: string): string | undefined {
  for (let days = 1; days <= LOOK_AHEAD_DAYS; days++) {
    const date = addDays(after, days);
    if (canVisit(title, date, length, startTime)) return date;
  }
  return undefined;
}
