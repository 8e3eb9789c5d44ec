import { retime, type Alternative, type FanSpot, type Place } from '../../../src';
import { fillerStopPlace, spotStopPlace } from '../../../src/planner/places/stop-place';
import { untimedStop } from '../../../src/planner/retime';
import { planIn, spot, town, type World } from './world';

export const offer = (place: Place | FanSpot): Alternative => ({
  ...('id' in place ? spotStopPlace(place, []) : fillerStopPlace(place)),
  distanceM: 0,
});

/** A day through exactly these places, in this order. */
export function dayThrough(places: (Place | FanSpot)[], more: Partial<World> = {}) {
  const stops = places.map(offer).map(({ distanceM: _, ...place }) => untimedStop(place, '10:00'));
  return retime({ ...planIn({ spots: [spot('a', 0)], places: town(), ...more }), stops, notes: [] });
}
