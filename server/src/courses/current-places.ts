import { buildPlaceIndex, catalogue, reachBoxes, type PlaceIndex } from '@kfan/core';
import type { PlaceStore } from '../store/places';

/** A sync changes the store all the time. Resting this many times a reload's length keeps reloads to 2% of the time. */
const REST_FACTOR = 50;

export interface CurrentPlaces {
  index: PlaceIndex;
  /** How many places the store offers, near a fan spot or not. */
  stored: number;
}

/** Gives the planner's index of the store, reloaded after any process has changed a place. */
export function watchPlaces(store: PlaceStore, onLoad?: (index: PlaceIndex) => void): () => CurrentPlaces {
  const boxes = reachBoxes();
  const load = (): CurrentPlaces => {
    const starters = catalogue.starterPlaces.filter(({ contentId }) => !store.get(contentId)?.withdrawn);
    const index = buildPlaceIndex(store.within(boxes), starters);
    onLoad?.(index);
    return { index, stored: store.count() };
  };
  let revision = store.revision();
  let current = load();
  let restUntil = 0;

  return () => {
    const started = performance.now();
    if (started < restUntil) return current;
    const latest = store.revision();
    if (latest === revision) return current;
    current = load();
    revision = latest;
    restUntil = started + (performance.now() - started) * REST_FACTOR;
    return current;
  };
}
