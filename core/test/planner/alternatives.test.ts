import { expect, it } from 'vitest';
import { buildPlaceIndex, catalogue, distanceM, findAlternatives, spotsOf } from '../../src';
import type { Place, PlaceKind, SwapRequest } from '../../src';
import { TUESDAY, filler, open } from './support/world';

const single = catalogue.titles.find(({ spotIds }) => spotIds.length === 1)!;
const [home] = spotsOf(single);

/** A made-up place `metres` north of the title's one fan spot. */
const north = (kind: PlaceKind, id: string, metres: number, more = {}) =>
  filler(kind, id, 0, { lat: home.lat + metres / 111_195, lng: home.lng, ...more });

function ask(places: Place[], request: Partial<SwapRequest> = {}) {
  const full = { titleId: single.id, refId: 'old', date: TUESDAY, arrive: '12:00', exclude: [home.id], ...request };
  const { alternatives, reason } = findAlternatives(full, buildPlaceIndex(places, []));
  return reason ?? alternatives.map(({ refId }) => refId);
}

const old = north('sight', 'old', 2500);

it('offers five at most, of the same kind first and the nearest first', () => {
  const sights = [4, 3, 2, 1].map((n) => north('sight', `s${n}`, 2500 + n * 200));
  expect(ask([old, ...sights, north('cafe', 'c1', 2550), north('cafe', 'c2', 2900)])).toEqual([
    's1',
    's2',
    's3',
    's4',
    'c1',
  ]);
});

it('offers nothing in the course, too far from the stop or the fan spot, or the same under another name', () => {
  const places = [
    north('sight', 'taken', 2000),
    north('sight', 'farFromStop', -600),
    north('sight', 'farFromSpot', 5100),
    north('sight', 'theSpot', 50),
    north('sight', 'twin', 2700, { name: `${old.name} 전망대` }),
  ];
  expect(ask([old, ...places], { exclude: [home.id, 'taken'] })).toBe('nothingNearby');
});

it('says when all are shut before the stay would end', () => {
  expect(ask([old, north('sight', 's', 2000, open('09:00~12:30'))])).toBe('allClosed');
});

it('swaps lunch only for a restaurant, whether or not it is asked to', () => {
  const places = [north('restaurant', 'old', 500), north('sight', 's', 700)];
  expect(ask([...places, north('restaurant', 'r', 900)])).toEqual(['r']);
  expect(ask(places)).toBe('noRestaurant');
});

it('offers no second lunch, no meal at an odd hour and no third cafe', () => {
  const places = [
    old,
    ...['r1', 'r2'].map((id) => north('restaurant', id, 2000)),
    ...['c1', 'c2', 'c3'].map((id) => north('cafe', id, 2000)),
  ];
  const exclude = [home.id, 'r1', 'c1', 'c2'];
  expect(ask(places, { exclude })).toBe('nothingNearby');
  expect(ask(places, { exclude, arrive: '15:00' })).toBe('nothingNearby');
  expect(ask(places, { exclude, arrive: '17:00' })).toEqual(['r2']);
});

it('keeps to the kind that is asked for', () => {
  expect(ask([old, north('sight', 's', 2000), north('cafe', 'c', 2000)], { only: 'cafe' })).toEqual(['c']);
});

it('swaps the last fan spot only for a fan spot, whether or not the course lists it', () => {
  for (const exclude of [[], [home.id]]) expect(ask([old], { refId: home.id, exclude })).toBe('lastFanSpot');
  const pair = catalogue.titles.map(spotsOf).find(([a, b]) => b && distanceM(a, b) < 3000 && !a.venue && !b.venue)!;
  const request = { titleId: pair[0].titleId, refId: pair[0].id, date: TUESDAY, arrive: '12:00', exclude: [] };
  const index = buildPlaceIndex([]);
  const kindsFor = (exclude: string[]) =>
    findAlternatives({ ...request, exclude }, index).alternatives.map(({ kind }) => kind);
  expect(new Set(kindsFor([]))).toEqual(new Set(['fanspot']));
  expect(kindsFor([pair[1].id])).toContain('sight');
});

it.each(['titleId', 'refId'])('names an unknown %s', (field) => {
  expect(() => ask([old], { [field]: 'nope' })).toThrow(
    expect.objectContaining({ detail: expect.objectContaining({ code: 'unknownId', field }) }),
  );
});
