/** Plans a day that differs from the one on screen. */
import { chooseStops, type Choice } from './choose-stops';
import { isFanSpot } from './rules';
import type { Outing } from './shortlist';

/** A seed adds up to this many minutes to each filler's price, so that rerolls do not flip between two days. */
const SEED_SPREAD_MIN = 10;

/** The price of keeping a filler, raised until half have changed. No detour outweighs the last. */
const KEEP_PRICES_MIN = [12, 30, 1000];

/** FNV-1a and a last stir, so that a seed means the same on every machine. */
function hash(seed: number, text: string): number {
  let value = 0x811c9dc5;
  for (const letter of `${seed}:${text}`) value = Math.imul(value ^ letter.charCodeAt(0), 0x01000193);
  return Math.imul(value ^ (value >>> 15), 0x85ebca6b) >>> 8;
}

/** Whether at least half of the old fillers are gone and at least half of the new ones are new. */
function changesHalf({ places }: Choice, avoid: ReadonlySet<string>): boolean {
  const fillers = places.filter((place) => !isFanSpot(place));
  const kept = fillers.filter(({ refId }) => avoid.has(refId)).length;
  return fillers.length > 0 && kept * 2 <= Math.min(fillers.length, avoid.size);
}

/** `avoidIds` is empty for a first plan. */
export function chooseAfresh(
  base: Omit<Outing, 'surcharge' | 'avoid'>,
  seed: number,
  avoidIds: string[],
): Choice & { littleToChange: boolean } {
  const avoid = new Set(avoidIds.filter((id) => !base.area.spots.some(({ refId }) => refId === id)));
  const choose = (keepPrice: number): Choice =>
    chooseStops({
      ...base,
      avoid,
      surcharge: (id) => (seed === 0 ? 0 : hash(seed, id) % (SEED_SPREAD_MIN + 1)) + (avoid.has(id) ? keepPrice : 0),
    });

  let choice = choose(KEEP_PRICES_MIN[0]!);
  if (avoidIds.length === 0) return { ...choice, littleToChange: false };
  for (const keepPrice of KEEP_PRICES_MIN.slice(1)) if (!changesHalf(choice, avoid)) choice = choose(keepPrice);
  return { ...choice, littleToChange: !changesHalf(choice, avoid) };
}
