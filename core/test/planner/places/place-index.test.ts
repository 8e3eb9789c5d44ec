import { expect, it } from 'vitest';
import { buildPlaceIndex, type StarterPlace } from '../../../src';
import { at, filler } from '../support/world';

const starter: StarterPlace = {
  ...{ contentId: '1', kind: 'sight', name: '별마당 도서관', names: { en: 'Our name' }, address: '서울', ...at(0) },
  ...{ hours: '10:00~22:00', restDays: '연중무휴', photoUrls: ['https://example.org/1.jpg'], photoLicence: 'Type1' },
};

it('keeps a starter place that the filter would drop, at no price', () => {
  const library = filler('sight', '2', 0, { name: '시립 도서관' });
  const index = buildPlaceIndex([library], [starter]);
  expect(index.byId('1')?.price).toBe(0);
  expect(index.byId('2')).toBeUndefined();
});

it('refreshes a starter place from its stored record, but keeps its name, kind and pin', () => {
  const photos = ['http://example.org/1.jpg', 'https://example.org/2.jpg'].map((url) => ({
    url,
    credit: '',
    licence: null,
  }));
  const stored = filler('cafe', '1', 900, { names: { en: 'Their name', ja: '図書館' }, hours: '11:00~20:00', photos });
  const index = buildPlaceIndex([stored], [starter]);
  const { place } = index.byId('1')!;
  expect(place).toMatchObject({ kind: 'sight', name: starter.name, ...at(0), hours: '11:00~20:00' });
  expect(place.names).toEqual({ en: 'Our name', ja: '図書館' });
  expect(place.photos.map(({ url }) => url)).toEqual(['https://example.org/1.jpg', 'https://example.org/2.jpg']);
  expect(index.around([at(0)], 5000)).toHaveLength(1);
});

it('never refreshes with nothing', () => {
  const stored = filler('sight', '1', 0, { hours: ' ', restDays: null, photos: [] });
  const { place } = buildPlaceIndex([stored], [starter]).byId('1')!;
  expect(place).toMatchObject({ hours: starter.hours, restDays: starter.restDays, photos: [{ licence: 'Type1' }] });
});

it('drops even a starter place that only a ferry reaches', () => {
  expect(buildPlaceIndex([], [{ ...starter, address: '춘천시 남이섬길 1' }]).byId('1')).toBeUndefined();
});

it('finds what is in reach in every direction, and not what is far off', () => {
  const pins = [at(4999), at(-4999), at(0, 4999), at(0, -4999), at(5100), at(0, 5100)];
  const index = buildPlaceIndex(
    pins.map((pin, n) => filler('cafe', `${n}`, 0, pin)),
    [],
  );
  expect(
    index
      .around([at(0)], 5000)
      .map(({ place }) => place.contentId)
      .sort(),
  ).toEqual(['0', '1', '2', '3']);
});
