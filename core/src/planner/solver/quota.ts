/**
 * What a day still has to visit: which fan spots, and how many sights, cafes, lunches and dinners.
 *
 * The counts are packed into one integer, so that a quota is a cheap table key and making a visit is one subtraction.
 * A spare bit sits above each count. With all of those set, a subtraction clears one exactly when its count runs out.
 */
export type Quota = number;

export type Slot = 'sight' | 'cafe' | 'lunch' | 'dinner';

/** One of each slot. Sights and cafes count to 7, meals to 1. */
export const ONE: Record<Slot, Quota> = { sight: 1, cafe: 1 << 4, lunch: 1 << 8, dinner: 1 << 10 };

const FIRST_SPOT_BIT = 12;
const SPARE_BITS = 0b10_10_10_10_10_10_10_10_10_10_10_1000_1000;

/** Fan spot `at` of a title, which may have up to nine. */
export function spotQuota(at: number): Quota {
  return 1 << (FIRST_SPOT_BIT + 2 * at);
}

export function covers(quota: Quota, part: Quota): boolean {
  return (((quota | SPARE_BITS) - part) & SPARE_BITS) === SPARE_BITS;
}

export function sightsIn(quota: Quota): number {
  return quota % ONE.cafe;
}
