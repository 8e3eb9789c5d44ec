/** The routing problem of one day: the visits to choose from and the minutes between them. */
import { distanceM, travelMinutes } from '../../geo';
import type { Length, StopPlace } from '../../model/course';
import { clip, visitWindows } from '../opening';
import { DINNER, LAST_END, LUNCH, STAY_MIN, isCafe, isRestaurant, type Window } from '../rules';
import { ONE, spotQuota, type Quota, type Slot } from './quota';

/** One way to stop at a place. A restaurant has two: as lunch and as dinner. */
export interface Visit {
  place: StopPlace;
  /** A day holds one visit to a site at most. A place that is listed under two names is one site. */
  site: string;
  /** Null for a fan spot that is neither a restaurant nor a cafe. */
  slot: Slot | null;
  /** Its position among the title's fan spots; null for a filler. */
  spot: number | null;
  /** The fan spots, as bits, of which a day must hold one to include this visit. */
  nearSpots: number;
  takes: Quota;
  stayMin: number;
  /** Never empty. */
  windows: Window[];
  price: number;
}

export interface Problem {
  start: number;
  length: Length;
  visits: Visit[];
  /** For each visit, the first visit to the same site. */
  siteOf: number[];
  /** `travel[a][b]` is the minutes between two visits, either way. */
  travel: Int16Array[];
}

type Terms = Pick<Visit, 'site' | 'spot' | 'nearSpots' | 'price'>;

const MEALS = { lunch: LUNCH, dinner: DINNER };

function slotsOf(place: StopPlace): (Slot | null)[] {
  if (isRestaurant(place)) return ['lunch', 'dinner'];
  if (isCafe(place)) return ['cafe'];
  return [place.kind === 'sight' ? 'sight' : null];
}

/** The visits that a place allows between `start` and the latest end of a day. None if it is shut. */
export function visitsTo(
  place: StopPlace,
  date: string,
  start: number,
  { site, spot, nearSpots, price }: Terms,
): Visit[] {
  const stayMin = STAY_MIN[place.kind];
  const open = clip(visitWindows(place, date, stayMin), { from: start, to: LAST_END - stayMin });
  return slotsOf(place)
    .map((slot): Visit => {
      const windows = slot === 'lunch' || slot === 'dinner' ? clip(open, MEALS[slot]) : open;
      const takes = (slot === null ? 0 : ONE[slot]) + (spot === null ? 0 : spotQuota(spot));
      return { place, site, slot, spot, nearSpots, takes, stayMin, windows, price };
    })
    .filter(({ windows }) => windows.length > 0);
}

export function spotVisits(spots: StopPlace[], date: string, start: number): Visit[] {
  return spots.flatMap((place, spot) =>
    visitsTo(place, date, start, { site: place.refId, spot, nearSpots: 1 << spot, price: 0 }),
  );
}

export function buildProblem(visits: Visit[], { start, length }: Pick<Problem, 'start' | 'length'>): Problem {
  const ids = visits.map(({ site }) => site);
  const travel = visits.map(() => new Int16Array(visits.length));
  for (let a = 0; a < visits.length; a++) {
    for (let b = 0; b < a; b++) {
      travel[a]![b] = travel[b]![a] = travelMinutes(distanceM(visits[a]!.place, visits[b]!.place));
    }
  }
  return { start, length, visits, siteOf: ids.map((id) => ids.indexOf(id)), travel };
}
