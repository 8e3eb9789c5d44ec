/** Picks the few fillers that the search chooses among. */
import type { Length } from '../model/course';
import { placeKindSchema, type PlaceKind } from '../model/place';
import { beginAt } from './opening';
import type { Area, Candidate } from './places/area';
import { PRICE_MIN } from './places/price';
import { areTwins } from './places/same-place';
import { fillerStopPlace } from './places/stop-place';
import { DAY_SIZE, DINNER, LAST_END, LUNCH, isRestaurant } from './rules';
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

/** A place counts for every group of seats that it suits, so the timed seats add only what the best places lack. */
function seatsFor({ length, start }: Outing): Record<PlaceKind, Seats[]> {
  const { maxStops, maxMin } = DAY_SIZE[length];
  const lastStop = Math.min(start + maxMin, LAST_END, start + maxStops * 70) - 70;
  const early = { count: 2, at: start };
  const late = { count: 2, at: lastStop };
  const lunches = start <= LUNCH.to ? [{ count: 4, at: Math.max(start, LUNCH.from + 60) }] : [];
  const dinners = start + maxMin > DINNER.from ? [{ count: 2, at: Math.max(DINNER.from, lastStop) }] : [];
  return {
    sight: [{ count: maxStops + 4 }, early, late],
    restaurant: [{ count: 4 }, ...lunches, ...dinners],
    cafe: [{ count: 4 }, { ...late, count: 1 }],
  };
}

/** Walks down a ranking until every seat is taken. */
function fillSeats(
  ranking: Candidate[],
  seats: Seats[],
  outing: Outing,
  extraPrice: number,
): { visits: Visit[]; isComplete: boolean } {
  const taken: Candidate[] = [];
  const visits: Visit[] = [];
  let isComplete = true;
  for (const candidate of ranking) {
    if (seats.every(({ count }) => count <= 0)) return { visits, isComplete: false };
    const { place, nearSpots } = candidate;
    const price = candidate.price + extraPrice + outing.surcharge(place.contentId);
    const options = visitsTo(fillerStopPlace(place), outing.date, outing.start, { spot: null, nearSpots, price });
    if (options.length === 0) continue;
    const suited = seats.filter(
      ({ count, at }) =>
        count > 0 && (at === undefined || options.some(({ windows }) => beginAt(windows, at) !== null)),
    );
    if (suited.length === 0) isComplete = false;
    if (suited.length === 0 || taken.some((other) => areTwins(other.place, place))) continue;
    if (!outing.avoid.has(place.contentId)) for (const group of suited) group.count--;
    taken.push(candidate);
    visits.push(...options);
  }
  return { visits, isComplete };
}

/** The open fan spots and about 20 fillers, or `breadth` times as many. */
export function shortlist(outing: Outing, breadth: number): Shortlist {
  const spots = spotVisits(outing.area.spots, outing.date, outing.start);
  const spotIsLunch = spots.some(({ place, slot }) => isRestaurant(place) && slot === 'lunch');
  const openSpots = spots.reduce((bits, visit) => bits | visit.nearSpots, 0);
  const seats = seatsFor(outing);
  const list: Shortlist = { visits: spots, unlisted: new Set() };
  for (const kind of placeKindSchema.options) {
    const { visits, isComplete } = fillSeats(
      outing.area.candidates[kind].filter(({ nearSpots }) => nearSpots & openSpots),
      seats[kind].map(({ count, at }) => ({ count: count * breadth, at })),
      outing,
      kind === 'restaurant' && spotIsLunch ? PRICE_MIN.rivalRestaurant : 0,
    );
    list.visits.push(...visits);
    if (!isComplete) for (const slot of SLOTS[kind]) list.unlisted.add(slot);
  }
  return list;
}
