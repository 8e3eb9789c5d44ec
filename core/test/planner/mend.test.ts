import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { changeStay, dayTotals, retime, takeSuggestedStay, type Day, type Stop } from '../../src';
import { mendAfter } from '../../src/planner/mend';
import { at, filler, idsOf, open, planIn, row, spot } from './support/world';

const places = [...row('sight', 's', 2, 200), filler('cafe', 'c', 600), filler('restaurant', 'r', 480)];
const dayWith = (suggestedStayMin: number) => planIn({ spots: [spot('a', 0, { suggestedStayMin })], places });

it('brings lunch forward when the longer stay would lose it', () => {
  const day = dayWith(150);
  expect(changeStay(day, 1, 150).notes).toContain('noLunch');
  const longer = takeSuggestedStay(day, 1);
  expect(longer.stops[0].stayMin).toBe(150);
  expect(longer.notes).not.toContain('noLunch');
  expect(idsOf(longer).sort()).toEqual(idsOf(day).sort());
});

it('keeps the order while it works, and when no other does', () => {
  for (const minutes of [45, 300])
    expect(takeSuggestedStay(dayWith(minutes), 1)).toEqual(changeStay(dayWith(minutes), 1, minutes));
});

it('saves lunch at the cost of a sight that is shut either way', () => {
  const early = places.with(1, filler('sight', 'early', 350, open('09:00~14:00')));
  const day = planIn({ spots: [spot('a', 0, { suggestedStayMin: 200 })], places: early });
  expect(changeStay(day, 1, 200).notes).toContain('noLunch');
  const longer = takeSuggestedStay(day, 1);
  expect(longer.notes).not.toContain('noLunch');
  expect(longer.stops.map(({ closed }) => closed)).toEqual([false, false, false, false, true]);
});

const orders = (stops: Stop[]): Stop[][] =>
  stops.length === 0 ? [[]] : stops.flatMap((stop, n) => orders(stops.toSpliced(n, 1)).map((rest) => [stop, ...rest]));
const travelOf = (day: Day) => dayTotals(day).walkMin + dayTotals(day).busMin;
const faultsOf = (day: Day) => Number(day.notes.includes('noLunch')) + day.stops.filter(({ closed }) => closed).length;
const works = (day: Day) => faultsOf(day) === 0;

it('finds the shortest order that works, as trying them all does', () => {
  const pin = fc.integer({ min: -1500, max: 1500 });
  const door = fc.tuple(pin, pin, fc.constantFrom('09:00~15:00', '09:00~16:00', '11:00~18:00', '09:00~21:00'));
  let mended = 0;
  const property = fc.property(
    fc.tuple(door, door, door, door),
    fc.integer({ min: 90, max: 220 }),
    (doors, minutes) => {
      const kinds = ['sight', 'sight', 'cafe', 'restaurant'] as const;
      const near = doors.map(([east, north, hours], n) =>
        filler(kinds[n], `p${n}`, 0, { ...at(east, north), ...open(hours) }),
      );
      const edited = changeStay(planIn({ spots: [spot('a', 0)], places: near }), 1, minutes);
      fc.pre(!works(edited));
      const [first, ...later] = edited.stops;
      const working = orders(later)
        .map((rest) => retime({ ...edited, stops: [first, ...rest] }))
        .filter(works);
      const day = mendAfter(edited, 1);
      if (working.length === 0) expect(day === edited || faultsOf(day) < faultsOf(edited)).toBe(true);
      else expect([works(day), travelOf(day)]).toEqual([true, Math.min(...working.map(travelOf))]);
      if (day !== edited) mended++;
    },
  );
  fc.assert(property, { seed: 4, numRuns: 80 });
  expect(mended).toBeGreaterThan(20);
});
