import { expect, test } from 'vitest';
import type { Listing } from '../../src/sources/tourism';
import { matchNames } from '../../src/sync/names';
import { photoOf, placeOf } from './made-up-places';

const here = { lat: 37.79, lng: 128.89 };
const listing = (title: string, more: Partial<Listing> = {}) =>
  ({ title, point: here, photo: null, ...more }) as Listing;
const match = (places: Parameters<typeof matchNames>[0], ...listings: Listing[]) =>
  Object.fromEntries(matchNames(places, listings));

test.each([
  ['Gyeongpodae (강릉 경포대)', '강릉 경포대', 'Gyeongpodae'],
  ['鏡浦台（강릉경포대）', '강릉 경포대', '鏡浦台'],
  ['Horin Park (Herb Farm) (호린파크(허브농장))', '호린파크(허브농장)', 'Horin Park (Herb Farm)'],
])('%s names %s', (title, name, foreign) => {
  expect(match([placeOf('1', { ...here, name })], listing(title))).toEqual({ 1: foreign });
});

test('a namesake in another town is not matched', () => {
  const places = [placeOf('1', { name: '중앙시장', lat: 38.2, lng: 128.59 })];
  expect(match(places, listing('Central Market (중앙시장)'))).toEqual({});
});

test('a shared main photo matches, unless two places have it or a name matches', () => {
  const [photo, shared] = [photoOf('own'), photoOf('shared')];
  const places = [photo, shared, shared].map((main, id) => placeOf(`${id}`, { ...here, photos: [main] }));
  const pictured = [listing('By Photo', { photo }), listing('Either', { photo: shared })];
  expect(match(places, ...pictured)).toEqual({ 0: 'By Photo' });
  expect(match(places, listing('By Name (장소 0)'), ...pictured)).toEqual({ 0: 'By Name' });
});
