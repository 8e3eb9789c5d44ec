import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { ONE, covers, sightsIn, spotQuota } from '../../../src/planner/solver/quota';

const UNITS = [ONE.sight, ONE.cafe, ONE.lunch, ONE.dinner, ...[0, 1, 2, 3, 4, 5, 6, 7, 8].map(spotQuota)];
const anyCounts = fc.tuple(...UNITS.map((_, n) => fc.nat(n < 2 ? 7 : 1)));
const pack = (counts: number[]) => counts.reduce((sum, count, n) => sum + count * UNITS[n], 0);

it('covers a visit exactly when none of its counts has run out', () => {
  const anyVisit = fc.uniqueArray(fc.nat(UNITS.length - 1), { minLength: 1, maxLength: 2 });
  const property = fc.property(anyCounts, anyVisit, (counts, fields) => {
    const takes = fields.reduce((sum, n) => sum + UNITS[n], 0);
    expect(covers(pack(counts), takes)).toBe(fields.every((n) => counts[n] > 0));
    expect(sightsIn(pack(counts))).toBe(counts[0]);
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});
