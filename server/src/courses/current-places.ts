import { setTimeout } from 'node:timers/promises';
import { buildPlaceIndex, catalogue, reachBoxes, rehearse, type PlaceIndex } from '@kfan/core';
import type { PlaceStore } from '../store/places';

/** A sync changes the store all the time. Resting this many times a reload's length keeps reloads to 2% of the time. */
const REST_FACTOR = 50;

export interface CurrentPlaces {
  index: PlaceIndex;
  /** How many places the store offers, near a fan spot or not. */
  stored: number;
}

/** Gives the planner's index of the store, reloaded after any process has changed a place. */
export function watchPlaces(store: PlaceStore): () => CurrentPlaces {
  const boxes = reachBoxes();
  const load = (): CurrentPlaces => {
    const starters = catalogue.starterPlaces.filter(({ contentId }) => !store.get(contentId)?.withdrawn);
    return { index: buildPlaceIndex(store.within(boxes), starters), stored: store.count() };
  };
  let revision = store.revision();
  let current = load();
  let restUntil = 0;

  /** One title at a time between requests, so that no fan pays for a title's first plan. */
  const warmUp = async ({ index }: CurrentPlaces): Promise<void> => {
    for (const title of catalogue.titles) {
      await setTimeout(0, undefined, { ref: false });
      if (index !== current.index) return;
      rehearse(title, index, new Date());
    }
  };
  void warmUp(current);

  return () => {
    const started = performance.now();
    if (started < restUntil) return current;
    const latest = store.revision();
    if (latest === revision) return current;
    current = load();
    void warmUp(current);
    revision = latest;
    restUntil = started + (performance.now() - started) * REST_FACTOR;
    return current;
  };
}
