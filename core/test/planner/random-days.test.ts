import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { daySchema, retime, toMinutes } from '../../src';
import { spotVisits } from '../../src/planner/solver/problem';
import { checkDay } from './support/checker';
import { anyWorld, areaIn, planIn, sitesIn, type World } from './support/world';

const hasOpenSpot = (world: Required<Omit<World, 'avoid'>>) =>
  spotVisits(areaIn(world).spots, world.date, toMinutes(world.startTime)).length > 0;

describe('days on random places and hours', () => {
  it('are followable in thin areas, where brute force settles every rule that gave way', () => {
    const notes = new Set<string>();
    const property = fc.property(anyWorld(0, 9).filter(hasOpenSpot), (world) => {
      const day = planIn(world);
      expect(checkDay(day, sitesIn(world))).toEqual({ faults: [], unsettled: [] });
      expect(retime(daySchema.parse(day))).toEqual(day);
      for (const note of day.notes) notes.add(note);
    });
    fc.assert(property, { seed: 4, numRuns: 800, endOnFailure: true });
    const gaveWay = [
      'fewStops',
      'longDay',
      'shortDay',
      'noRestaurant',
      'noLunch',
      'noCafe',
      'lateStart',
      'fillerFirst',
    ];
    expect(gaveWay.filter((note) => !notes.has(note))).toEqual([]);
  });

  it('are followable where the shortlist cannot hold every place', () => {
    const property = fc.property(anyWorld(30, 70).filter(hasOpenSpot), (world) => {
      expect(checkDay(planIn(world), sitesIn(world)).faults).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 40 });
  });

  it('do not depend on the order in which places were stored', () => {
    const property = fc.property(anyWorld(10, 40).filter(hasOpenSpot), (world) => {
      expect(planIn({ ...world, places: world.places.toReversed() })).toEqual(planIn(world));
    });
    fc.assert(property, { seed: 4, numRuns: 50 });
  });
});
