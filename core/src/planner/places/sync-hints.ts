/** Tells the place store which places the planner can use, and which it is likeliest to. */
import { catalogue } from '../../catalogue';
import type { PlaceKind } from '../../model/place';
import { FILLER_REACH_M, SWAP_REACH_M } from '../rules';
import { areaOf } from './area';
import { boxAround, type Box, type PlaceIndex } from './place-index';

/** No place outside these boxes can be a stop or a swap. They overlap. */
export function reachBoxes(): Box[] {
  return catalogue.spots.map((spot) => boxAround(spot, FILLER_REACH_M + SWAP_REACH_M));
}

/** About how many of each kind a full day draws on. */
const SHARE: Record<PlaceKind, number> = { sight: 3, restaurant: 1.5, cafe: 1 };

/** Content ids of the fan spots, the starter places and then every title's candidates, the likeliest stops first. */
export function likelyStops(index: PlaceIndex): string[] {
  const ranked = catalogue.titles
    .flatMap((title) => Object.values(areaOf(title, index).candidates))
    .flatMap((list) => list.map(({ place }, at) => ({ id: place.contentId, turn: at / SHARE[place.kind] })))
    .sort((a, b) => a.turn - b.turn);
  const bundled = [...catalogue.spots, ...catalogue.starterPlaces].flatMap((place) => place.contentId ?? []);
  return [...new Set([...bundled, ...ranked.map(({ id }) => id)])];
}
