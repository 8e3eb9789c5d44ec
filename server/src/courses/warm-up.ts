import { setTimeout } from 'node:timers/promises';
import { catalogue, rehearse, type PlaceIndex } from '@kfan/core';

/** Until the process is this old it is still starting, and the titles follow one another with no pause. */
const STARTING_MS = 1400;
/** Leaves most of the time to requests. */
const PAUSE_MS = 40;

/** Rehearses every title on the latest index, so that no fan pays for a title's first plan. */
export function createWarmUp(now: () => Date): (index: PlaceIndex) => void {
  let latest: PlaceIndex;
  async function warmUp(index: PlaceIndex): Promise<void> {
    for (const title of catalogue.titles) {
      if (performance.now() > STARTING_MS) await setTimeout(PAUSE_MS, undefined, { ref: false });
      if (index !== latest) return;
      rehearse(title, index, now());
    }
  }
  return (index) => {
    latest = index;
    void warmUp(index);
  };
}
