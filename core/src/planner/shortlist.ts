/** Picks the few fillers that the search chooses among. */
import type { Length } from '../model/course';
import { placeKindSchema, type Place, type PlaceKind } from '../model/place';
import { beginAt } from './opening';
import type { Area } from './places/area';
import { PRICE_MIN } from './places/price';
import { areTwins } from './places/same-place';
import { fillerStopPlace } from './places/stop-place';
import { DAY_SIZE, DINNER, LAST_END, LUNCH } from './rules';
import { spotVisits, visitsTo, type Visit } from './solver/problem';
import type { Slot } from './solver/quota';

/** What a day is planned from. */
export interface Outing {
  area: Area;
  date: string;
  length: Length;
  start: number;
  /** Minutes that a reroll adds to a filler's price. */
  surcharge(contentId: string): number;
  /** Fillers that a reroll should replace. They stay on the list, but take nobody's seat. */
  avoid: ReadonlySet<string>;
}

export interface Shortlist {
  visits: Visit[];
  /** The slots for which there may be more open fillers than the list holds. */
  unlisted: Set<Slot>;
}

const SLOTS: Record<PlaceKind, Slot[]> = { sight: ['sight'], restaurant: ['lunch', 'dinner'], cafe: ['cafe'] };

/** Room on the list for the best `count` places of a kind, or for the best that can be visited at a certain time. */
interface Seats {
  count: number;
  at?: number;
}

/** A stay and the way to the next stop. */
const TYPICAL_STOP_MIN = 70;
const MID_LUNCH = (LUNCH.from + LUNCH.to) / 2;

/** A place counts for every group of seats that it suits, so the timed seats add only what the best places lack. */
function seatsFor({ length, start }: Outing): Record<PlaceKind, Seats[]> {
  const { maxStops, maxMin } = DAY_SIZE[length];
  const lastStop = Math.min(start + maxMin, LAST_END, start + maxStops * TYPICAL_STOP_MIN) - TYPICAL_STOP_MIN;
  const early = { count: 2, at: start };
  const late = { count: 2, at: lastStop };
  const lunches = start <= LUNCH.to ? [{ count: 4, at: Math.max(start, MID_LUNCH) }] : [];
  const dinners = start + maxMin > DINNER.from ? [{ count: 2, at: Math.max(DINNER.from, lastStop) }] : [];
  return {
    sight: [{ count: maxStops + 4 }, early, late],
    restaurant: [{ count: 4 }, ...lunches, ...dinners],
    cafe: [{ count: 4 }, { ...late, count: 1 }],
  };
}

function suits({ count, at }: Seats, visits: Visit[]): boolean {
  return count > 0 && (at === undefined || visits.some(({ windows }) => beginAt(windows, at) !== null));
}

/** Walks down the ranking of one kind until every seat is taken, and adds what it finds to `list`. */
function fillSeats(list: Shortlist, kind: PlaceKind, seats: Seats[], outing: Outing): void {
  const spots = list.visits.filter(({ spot }) => spot !== null);
  const openSpots = spots.reduce((bits, visit) => bits | visit.nearSpots, 0);
  const hasRival = kind === 'restaurant' && spots.some(({ slot }) => slot === 'lunch');
  const taken: { place: Place; site: string }[] = [];
  let isComplete = true;
  for (const { place, nearSpots, price } of outing.area.candidates[kind]) {
    if (!(nearSpots & openSpots)) continue;
    const id = place.contentId;
    const terms = {
      site: id,
      spot: null,
      nearSpots,
      price: price + outing.surcharge(id) + (hasRival ? PRICE_MIN.rivalRestaurant : 0),
    };
    const visits = visitsTo(fillerStopPlace(place), outing.date, outing.start, terms);
    if (visits.length === 0) continue;
    const suited = seats.filter((group) => suits(group, visits));
    if (suited.length === 0) {
      isComplete = false;
      if (seats.every(({ count }) => count === 0)) break;
      continue;
    }
    const twinSites = new Set(taken.filter((other) => areTwins(other.place, place)).map(({ site }) => site));
    if (twinSites.size > 1) continue;
    const [site = id] = twinSites;
    if (site === id && !outing.avoid.has(id)) for (const group of suited) group.count--;
    taken.push({ place, site });
    for (const visit of visits) list.visits.push(site === id ? visit : { ...visit, site });
  }
  if (!isComplete) for (const slot of SLOTS[kind]) list.unlisted.add(slot);
}

/** The open fan spots and about 20 fillers, or `breadth` times as many. */
export function shortlist(outing: Outing, breadth: number): Shortlist {
  const list: Shortlist = { visits: spotVisits(outing.area.spots, outing.date, outing.start), unlisted: new Set() };
  const seats = seatsFor(outing);
  for (const kind of placeKindSchema.options) {
    fillSeats(
      list,
      kind,
      seats[kind].map(({ count, at }) => ({ count: count * breadth, at })),
      outing,
    );
  }
  return list;
}
