import { expect, it } from 'vitest';
import { PRICE_MIN, priceOf } from '../../../src/planner/places/price';
import { filler } from '../support/world';

const extra = (more: object, appeal: 'wanted' | 'minor' = 'wanted') =>
  priceOf(filler('sight', 'id', 0, more), appeal) - PRICE_MIN.notStarter;

it('charges a stored place for each thing that it lacks', () => {
  expect(extra({})).toBe(0);
  expect(extra({ photos: [] })).toBe(PRICE_MIN.noPhoto);
  expect(extra({ hours: '점포 별로 상이함' })).toBe(PRICE_MIN.noHours);
  expect(extra({ names: {} })).toBe(PRICE_MIN.untranslatedSight);
  expect(extra({}, 'minor')).toBe(PRICE_MIN.minorSight);
});

it('does not hold a missing English name against a restaurant, as few have one', () => {
  expect(extra({ kind: 'restaurant', names: {} })).toBe(0);
});
