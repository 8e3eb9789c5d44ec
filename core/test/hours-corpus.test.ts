// Reads the tourism texts in ../shared, and skips without them.
import { describe, expect, test } from 'vitest';
import { coverage, hasSharedData, readRows, scoreProbes } from '../../bench/hours-score';

describe.skipIf(!hasSharedData)('real opening hours', () => {
  test.each(['tuning', 'untuned'])('the %s half is answered for 9 places in 10 and 3 sights in 4', (half) => {
    const places = readRows('places.jsonl');
    const sights = places.filter((place) => place.kind === 'sight');
    const [all, ofSights] = [coverage(places, half), coverage(sights, half)];
    expect(all.answered / all.of).toBeGreaterThanOrEqual(0.9);
    expect(ofSights.answered / ofSights.of).toBeGreaterThanOrEqual(0.75);
  });

  test('98% of the probes are right, and none is a wrong "open"', () => {
    const probes = scoreProbes();
    expect(probes.filter((probe) => probe.verdict === 'right').length / probes.length).toBeGreaterThanOrEqual(0.98);
    expect(probes.filter((probe) => probe.verdict === 'wrongOpen')).toEqual([]);
  });
});
