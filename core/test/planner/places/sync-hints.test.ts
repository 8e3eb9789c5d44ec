import { expect, it } from 'vitest';
import { buildPlaceIndex, catalogue, distanceM, likelyStops, reachBoxes } from '../../../src';
import { filler } from '../support/world';

it('boxes reach 8 km from each fan spot', () => {
  for (const [n, box] of reachBoxes().entries()) {
    const { lat, lng } = catalogue.spots[n];
    const sides = [
      { lat: box.minLat, lng },
      { lat: box.maxLat, lng },
      { lat, lng: box.minLng },
      { lat, lng: box.maxLng },
    ];
    for (const side of sides) expect(Math.abs(distanceM({ lat, lng }, side) - 8010)).toBeLessThan(11);
  }
});

it('lists the bundled places, then the stored ones by their promise, and none out of reach', () => {
  const { lat, lng } = catalogue.spots[0];
  const cafes = { far: 0.04, near: 0.002 };
  const stored = Object.entries(cafes).map(([id, north]) => filler('cafe', id, 0, { lat: lat + north, lng }));
  const ids = likelyStops(buildPlaceIndex([...stored, filler('cafe', 'atSea', 0, { lat: 33, lng: 131 })]));
  expect(ids.slice(-2)).toEqual(['near', 'far']);
  expect(ids).toEqual(expect.arrayContaining(catalogue.starterPlaces.map(({ contentId }) => contentId)));
  expect(new Set(ids).size).toBe(ids.length);
});
