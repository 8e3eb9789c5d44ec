/** What one stop can be swapped for. */
import { spotsOf, titleById } from '../catalogue';
import { distanceM, travelMinutes } from '../geo';
import type { Alternative, SwapAnswer, SwapRequest } from '../model/api';
import type { FanSpot } from '../model/catalogue';
import type { StopPlace } from '../model/course';
import { placeKindSchema, type Place, type PlaceKind } from '../model/place';
import { toMinutes } from '../time';
import { known } from './lookup';
import { visitWindows } from './opening';
import type { PlaceIndex } from './places/place-index';
import { areTwins, isSpotItself } from './places/same-place';
import { fillerStopPlace, spotStopPlace } from './places/stop-place';
import {
  DINNER,
  FILLER_REACH_M,
  LUNCH,
  MAX_CAFES,
  STAY_MIN,
  SWAP_REACH_M,
  isCafe,
  isFanSpot,
  isRestaurant,
  isWithin,
} from './rules';

const MAX_ALTERNATIVES = 5;

type Sort = Pick<StopPlace, 'kind' | 'venue'>;

/** The stop to replace, and what the request's ids say about the rest of its course. */
interface Gap {
  old: StopPlace;
  others: StopPlace[];
  arrive: number;
  isLastFanSpot: boolean;
  isLunch: boolean;
}

function gapOf({ refId, exclude, arrive }: SwapRequest, spots: StopPlace[], index: PlaceIndex): Gap {
  const find = (id: string): StopPlace | undefined => {
    const filler = index.byId(id);
    return spots.find((spot) => spot.refId === id) ?? (filler && fillerStopPlace(filler.place));
  };
  const old = known(find(refId), 'refId', refId);
  const others = [...new Set(exclude)].flatMap((id) => (id === refId ? [] : (find(id) ?? [])));
  return {
    old,
    others,
    arrive: toMinutes(arrive),
    isLastFanSpot: isFanSpot(old) && !others.some(isFanSpot),
    isLunch: isRestaurant(old) && isWithin(toMinutes(arrive), LUNCH),
  };
}

/** Whether the day still has its fan spot, one lunch, no meal at an odd hour and no third cafe with such a place. */
function keepsTheDay(sort: Sort, { old, others, arrive, isLastFanSpot, isLunch }: Gap): boolean {
  if (isLastFanSpot && !isFanSpot(sort)) return false;
  if (isLunch) return isRestaurant(sort);
  if (isCafe(sort)) return others.filter(isCafe).length < MAX_CAFES;
  if (!isRestaurant(sort) || isRestaurant(old)) return true;
  const meals = others.filter(isRestaurant).length;
  return (meals === 0 && isWithin(arrive, LUNCH)) || (meals <= 1 && isWithin(arrive, DINNER));
}

/** The fillers within a swap's reach, those of the stop's own kind first. The others are ranked only if needed. */
function* ranked(old: StopPlace, kinds: PlaceKind[], index: PlaceIndex): Generator<Place> {
  const around = index.around([old], SWAP_REACH_M);
  for (const group of [kinds.filter((kind) => kind === old.kind), kinds.filter((kind) => kind !== old.kind)]) {
    const byScore: Place[][] = [];
    for (const { place, price } of around) {
      const metres = group.includes(place.kind) ? distanceM(old, place) : Infinity;
      if (metres <= SWAP_REACH_M) (byScore[travelMinutes(metres) + price] ??= []).push(place);
    }
    for (const equals of Object.values(byScore)) yield* equals.sort((a, b) => (a.contentId < b.contentId ? -1 : 1));
  }
}

/** The fillers that may stand in, best first. Checked one at a time, as a city has hundreds and five are wanted. */
function* nearbyFillers(
  gap: Gap,
  suits: (sort: Sort) => boolean,
  spots: FanSpot[],
  index: PlaceIndex,
): Generator<Place> {
  const course = [gap.old, ...gap.others];
  const inCourse = spots.filter((spot) => course.some(({ refId }) => refId === spot.id));
  const anchors = inCourse.length > 0 ? inCourse : spots;
  const taken = course.flatMap(({ refId }) => index.byId(refId)?.place ?? []);
  const suitedKinds = placeKindSchema.options.filter((kind) => suits({ kind }));
  for (const place of ranked(gap.old, suitedKinds, index)) {
    if (!anchors.some((spot) => distanceM(spot, place) <= FILLER_REACH_M)) continue;
    if (spots.some((spot) => isSpotItself(place, spot, distanceM(spot, place)))) continue;
    if (taken.some((other) => other === place || areTwins(other, place))) continue;
    yield place;
  }
}

function whyEmpty(gap: Gap, request: SwapRequest, sawAny: boolean): SwapAnswer['reason'] {
  if (gap.isLastFanSpot) return 'lastFanSpot';
  if (sawAny) return 'allClosed';
  return gap.isLunch || request.only === 'restaurant' ? 'noRestaurant' : 'nothingNearby';
}

/** Up to five places near a stop that are open at its time, those of its own kind first. */
export function findAlternatives(request: SwapRequest, index: PlaceIndex): SwapAnswer {
  const spots = spotsOf(known(titleById(request.titleId), 'titleId', request.titleId));
  const spotPlaces = spots.map((spot) => spotStopPlace(spot, index.spotPhotos(spot)));
  const gap = gapOf(request, spotPlaces, index);
  const suits = (sort: Sort): boolean => (request.only ?? sort.kind) === sort.kind && keepsTheDay(sort, gap);
  const isOpen = (place: StopPlace): boolean =>
    visitWindows(place, request.date, STAY_MIN[place.kind]).some((window) => isWithin(gap.arrive, window));

  const otherSpots = spotPlaces
    .filter((spot) => spot !== gap.old && !gap.others.includes(spot) && suits(spot))
    .filter((spot) => distanceM(gap.old, spot) <= SWAP_REACH_M);
  let sawAny = otherSpots.length > 0;
  const fillers: Place[] = [];
  for (const place of nearbyFillers(gap, suits, spots, index)) {
    sawAny = true;
    if (isOpen(fillerStopPlace(place)) && !fillers.some((other) => areTwins(other, place))) fillers.push(place);
    if (fillers.length === MAX_ALTERNATIVES) break;
  }

  const alternatives = [...otherSpots.filter(isOpen), ...fillers.map(fillerStopPlace)]
    .sort((a, b) => Number(a.kind !== gap.old.kind) - Number(b.kind !== gap.old.kind))
    .slice(0, MAX_ALTERNATIVES)
    .map((place): Alternative => ({ ...place, distanceM: Math.round(distanceM(gap.old, place)) }));
  return { alternatives, reason: alternatives.length > 0 ? null : whyEmpty(gap, request, sawAny) };
}
