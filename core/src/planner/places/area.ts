/** A title's surroundings: its fan spots and every filler in reach, best first. None of it depends on the date. */
import { spotsOf, terminalOf } from '../../catalogue';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, distanceM, travelMinutes } from '../../geo';
import type { FanSpot, Title } from '../../model/catalogue';
import type { Point } from '../../model/common';
import type { StopPlace } from '../../model/course';
import type { PlaceKind } from '../../model/place';
import { FILLER_REACH_M } from '../rules';
import type { Filler, PlaceIndex } from './place-index';
import { SAME_NAME_M, isSpotItself } from './same-place';
import { spotStopPlace } from './stop-place';

export interface Candidate extends Filler {
  /** Bit `i` is set when fan spot `i` is within reach. */
  nearSpots: number;
}

export interface Area {
  /** Most important first. */
  spots: StopPlace[];
  terminal: Point;
  candidates: Record<PlaceKind, Candidate[]>;
}

/** Each better place by the same spot or road pushes a candidate back this far, which spreads the front of the list. */
const CROWDING_MIN = 2;

/** Bounds the widest search, whatever is imported. In the national list no title has this many of one kind. */
const MOST_OF_A_KIND = 1000;

interface Scored extends Candidate {
  /** The fan spot that it is beside, or the pair that it lies between, as bits. */
  anchor: number;
  score: number;
}

/** Scores a filler by its price and the least travel that it adds: beside one spot, or on the way between two. */
function score({ place, price }: Filler, metres: Float64Array, spotLegs: number[][]): Scored {
  let nearSpots = 0;
  let anchor = 0;
  let added = Infinity;
  for (let a = 0; a < metres.length; a++) {
    if (metres[a]! <= FILLER_REACH_M) nearSpots |= 1 << a;
    const minutes = travelMinutes(metres[a]!);
    for (let b = 0; b <= a; b++) {
      const detour = a === b ? minutes : minutes + travelMinutes(metres[b]!) - spotLegs[a]![b]!;
      if (detour >= added) continue;
      added = detour;
      anchor = (1 << a) | (1 << b);
    }
  }
  return { place, price, nearSpots, anchor, score: added + price };
}

/** Ties go by content id, so that the order in which places were stored changes nothing. */
const byScore = (a: Scored, b: Scored): number => a.score - b.score || (a.place.contentId < b.place.contentId ? -1 : 1);

/** Drops those far down a very long list by a numeric sort, which is much quicker than ranking them. */
function trim(scored: Scored[]): Scored[] {
  if (scored.length <= MOST_OF_A_KIND) return scored;
  const worst = new Int16Array(scored.map(({ score }) => score)).sort()[MOST_OF_A_KIND]!;
  return scored.filter(({ score }) => score <= worst);
}

function rank(scored: Scored[]): Candidate[] {
  const best = trim(scored).sort(byScore);
  const crowd = new Map<number, number>();
  for (const candidate of best) {
    const ahead = crowd.get(candidate.anchor) ?? 0;
    crowd.set(candidate.anchor, ahead + 1);
    candidate.score += ahead * CROWDING_MIN;
  }
  return best.sort((a, b) => a.score - b.score);
}

/** On a flat map, a distance of 5 km is out by less than this. */
const FLAT_ERROR_M = 10;

/**
 * Measures from a spot on a flat map, which is several times quicker than the travel rule's formula and good enough
 * to rank by. Wherever a rule's limit could hang on the difference, it gives the exact distance.
 */
function rulerFrom(spot: Point): (point: Point) => number {
  const northM = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const eastM = northM * Math.cos(spot.lat * RADIANS_PER_DEGREE);
  const { lat, lng } = spot;
  return (point) => {
    const north = (point.lat - lat) * northM;
    const east = (point.lng - lng) * eastM;
    const flat = Math.sqrt(north * north + east * east);
    const isAtLimit = flat < SAME_NAME_M + FLAT_ERROR_M || Math.abs(flat - FILLER_REACH_M) < FLAT_ERROR_M;
    return isAtLimit ? distanceM(spot, point) : flat;
  };
}

export function surveyArea(spots: FanSpot[], terminal: Point, index: PlaceIndex): Area {
  const spotLegs = spots.map((a) => spots.map((b) => travelMinutes(distanceM(a, b))));
  const scored: Record<PlaceKind, Scored[]> = { sight: [], restaurant: [], cafe: [] };
  const rulers = spots.map(rulerFrom);
  const metres = new Float64Array(spots.length);
  for (const filler of index.around(spots, FILLER_REACH_M)) {
    const { place } = filler;
    let isSpot = false;
    for (let at = 0; at < spots.length; at++) {
      metres[at] = rulers[at]!(place);
      isSpot ||= isSpotItself(place, spots[at]!, metres[at]!);
    }
    const candidate = score(filler, metres, spotLegs);
    if (candidate.nearSpots !== 0 && !isSpot) scored[place.kind].push(candidate);
  }
  return {
    spots: spots.map((spot) => spotStopPlace(spot, index.spotPhotos(spot))),
    terminal,
    candidates: { sight: rank(scored.sight), restaurant: rank(scored.restaurant), cafe: rank(scored.cafe) },
  };
}

const surveyed = new WeakMap<PlaceIndex, Map<Title, Area>>();

/** A title's area, surveyed when it is first asked for and kept as long as the index is. */
export function areaOf(title: Title, index: PlaceIndex): Area {
  const areas = surveyed.get(index) ?? new Map<Title, Area>();
  const area = areas.get(title) ?? surveyArea(spotsOf(title), terminalOf(title), index);
  surveyed.set(index, areas.set(title, area));
  return area;
}
