import { expect, it } from 'vitest';
import { buildPlaceIndex, catalogue, distanceM, titleById } from '../../../src';
import { areaOf } from '../../../src/planner/places/area';
import { areaIn, at, filler, row, spot, type World } from '../support/world';

const ranking = (world: World) => areaIn(world).candidates.sight.map(({ place }) => place.contentId);

it('holds the fillers within 5 km of a fan spot, nearest first, and not the spot itself', () => {
  const places = [4900, 50, 300, 5100].map((east) => filler('sight', `${east}`, east));
  expect(ranking({ spots: [spot('a', 0)], places })).toEqual(['300', '4900']);
});

it('ranks a place with a photo ahead of a slightly nearer one without', () => {
  const places = [filler('sight', 'bare', 200, { photos: [] }), filler('sight', 'photo', 400)];
  expect(ranking({ spots: [spot('a', 0)], places })).toEqual(['photo', 'bare']);
});

it('spreads the front of the ranking over distant fan spots and the way between them', () => {
  const others = [
    filler('sight', 'byB', 9700),
    filler('sight', 'between', 4500),
    filler('sight', 'off', 0, at(0, 4500)),
  ];
  const front = ranking({
    spots: [spot('a', 0), spot('b', 9000)],
    places: [...row('sight', 's', 7, -1100), ...others],
  });
  expect(front.slice(0, 7)).toEqual(expect.arrayContaining(['byB', 'between']));
  expect(front.indexOf('off')).toBeGreaterThan(front.indexOf('between'));
});

it('gives a fan spot the photos of its stored record, but not the hours or the pin', () => {
  const known = catalogue.spots.find(({ contentId }) => contentId !== null)!;
  const index = buildPlaceIndex([filler('sight', known.contentId!, 0, { hours: '03:00~04:00' })]);
  const stop = areaOf(titleById(known.titleId)!, index).spots.find(({ refId }) => refId === known.id)!;
  expect(stop).toMatchObject({ lat: known.lat, hours: known.hours });
  expect(stop.photos.at(-1)?.url).toBe(`https://example.org/${known.contentId}.jpg`);
});

it('draws the 5 km line by the exact distance in every direction', () => {
  const home = spot('a', 0);
  const places = Array.from({ length: 720 }, (_, n) => {
    const reach = 4997 + (n % 7);
    return filler('cafe', `${n}`, 0, at(reach * Math.cos(n), reach * Math.sin(n)));
  });
  const found = areaIn({ spots: [home], places }).candidates.cafe.map(({ place }) => place);
  expect(new Set(found)).toEqual(new Set(places.filter((place) => distanceM(home, place) <= 5000)));
});
