import { describe, expect, it } from 'vitest';
import {
  bundledPhotos,
  catalogue,
  cityById,
  cityOf,
  relatedTitles,
  spotById,
  spotsOf,
  startPlaceById,
  terminalOf,
  titleById,
} from '../src/catalogue';
import { translations } from '../src/catalogue/translations';
import { distanceM, RADIANS_PER_DEGREE } from '../src/geo';
import { hoursOn, restDaysKnown } from '../src/hours';
import { catalogueSchema } from '../src/model/catalogue';
import { TOURISM_CREDIT, type Point } from '../src/model/common';

const { titles, spots, cities, startPlaces, starterPlaces } = catalogue;

const ids = (records: { id: string }[]) => records.map((record) => record.id);
const repeated = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);
const title = (id: string) => titleById(id)!;

/** Monday to Sunday of a week with no holiday. */
const WEEK = [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`);

/** The weather agency's Lambert conformal conic projection onto its 5 km grid. */
function weatherCell({ lat, lng }: Point) {
  const tan = (degrees: number) => Math.tan(Math.PI / 4 + (degrees * RADIANS_PER_DEGREE) / 2);
  const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);
  const n = Math.log(cos(30) / cos(60)) / Math.log(tan(60) / tan(30));
  const rho = (degrees: number) => ((6371.00877 / 5) * cos(30) * (tan(30) / tan(degrees)) ** n) / n;
  const theta = n * (lng - 126) * RADIANS_PER_DEGREE;
  return {
    x: Math.floor(rho(lat) * Math.sin(theta) + 43.5),
    y: Math.floor(rho(38) - rho(lat) * Math.cos(theta) + 136.5),
  };
}

describe('the catalogue', () => {
  it('fits its schema with no field to spare', () => {
    expect(catalogueSchema.parse(catalogue)).toEqual(catalogue);
  });

  it('holds 90 titles, 114 spots, 54 cities and 147 start places', () => {
    expect([titles.length, spots.length, cities.length, startPlaces.length]).toEqual([90, 114, 54, 147]);
  });

  it('gives every record an id of its own, as a slug that no content id can equal', () => {
    for (const records of [titles, spots, cities, startPlaces]) {
      expect(repeated(ids(records))).toEqual([]);
      expect(ids(records).filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) || /^\d+$/.test(id))).toEqual([]);
    }
  });

  it('has every name and note in English and Korean', () => {
    const texts = [
      ...[...titles, ...spots, ...cities, ...startPlaces, ...titles.map(terminalOf)].map((record) => record.names),
      ...spots.map((spot) => spot.note),
    ];
    expect(texts.filter((text) => !text.en || !text.ko)).toEqual([]);
  });

  it('finds nothing under an unknown id', () => {
    for (const lookup of [titleById, spotById, cityById, startPlaceById]) expect(lookup('constructor')).toBeUndefined();
  });

  it.each(Object.entries(translations))('translates only records that exist into %s', (_language, texts) => {
    expect(ids(titles)).toEqual(expect.arrayContaining(Object.keys(texts.titles)));
    expect(ids(spots)).toEqual(expect.arrayContaining(Object.keys(texts.spots)));
    expect(ids(cities)).toEqual(expect.arrayContaining(Object.keys(texts.cities)));
    expect(ids(startPlaces)).toEqual(expect.arrayContaining(Object.keys(texts.startPlaces)));
  });

  it('serves every photo from the tourism service over https, with its credit', () => {
    const photos = [...spots, ...starterPlaces].flatMap(bundledPhotos);
    expect(photos.filter(({ url }) => !url.startsWith('https://tong.visitkorea.or.kr/'))).toEqual([]);
    expect(new Set(photos.map((photo) => photo.credit))).toEqual(new Set([TOURISM_CREDIT]));
  });
});

describe('titles', () => {
  it('mix the types, with 64 outside Seoul', () => {
    const count = (type: string) => titles.filter((each) => each.type === type).length;
    expect(count('artist')).toBeGreaterThanOrEqual(25);
    expect(count('drama')).toBeGreaterThanOrEqual(35);
    expect(count('film')).toBeGreaterThanOrEqual(12);
    expect(titles.filter((each) => each.outsideCapital)).toHaveLength(64);
    expect(ids(titles.filter((each) => each.outsideCapital !== (each.cityId !== 'seoul')))).toEqual([]);
  });

  it('share out every spot and use every city', () => {
    expect(titles.flatMap((each) => each.spotIds).sort()).toEqual(ids(spots).sort());
    expect(new Set(titles.map((each) => each.cityId))).toEqual(new Set(ids(cities)));
    for (const each of titles) {
      for (const spot of spotsOf(each)) expect(spot).toMatchObject({ titleId: each.id, cityId: each.cityId });
    }
  });

  it('have at most four spots besides a restaurant, within 20 km of each other', () => {
    for (const each of titles) {
      const own = spotsOf(each);
      expect(own.length, each.id).toBeLessThanOrEqual(own.some((spot) => spot.venue === 'restaurant') ? 5 : 4);
      expect(Math.max(...own.flatMap((a) => own.map((b) => distanceM(a, b)))), each.id).toBeLessThan(20_000);
    }
  });

  it('all have search aliases', () => {
    expect(ids(titles.filter((each) => each.aliases.length === 0))).toEqual([]);
  });

  it('lead to the other entries of their act', () => {
    expect(ids(relatedTitles(title('jennie')))).toEqual(['blackpink']);
    expect(ids(relatedTitles(title('bts')))).toEqual(expect.arrayContaining(['jimin', 'bts-you-never-walk-alone']));
    expect(relatedTitles(title('parasite'))).toEqual([]);
    for (const { actId } of titles) if (actId) expect(relatedTitles(title(actId))).not.toEqual([]);
  });

  it('arrive at a terminal within 30 km of a spot', () => {
    const far = titles.filter((each) => spotsOf(each).every((spot) => distanceM(spot, terminalOf(each)) > 30_000));
    expect(ids(far)).toEqual([]);
  });

  it('reach Nami Island from Gapyeong and by ferry, though it lies in Chuncheon', () => {
    const winterSonata = title('winter-sonata');
    expect(cityOf(winterSonata).id).toBe('chuncheon');
    expect(terminalOf(winterSonata)).toEqual(cityById('gapyeong')!.terminal);
    expect(spotsOf(winterSonata)[0]!.cautions).toContain('ferry');
  });
});

describe('spots', () => {
  it('lie in a district of their city, within 35 km of its centre', () => {
    for (const spot of spots) {
      const city = cityById(spot.cityId)!;
      expect(city.districtCodes, spot.id).toContain(spot.districtCodes[0]);
      expect(distanceM(spot, city), spot.id).toBeLessThan(35_000);
    }
  });

  it('have hours and rest days that the parser reads in every month', () => {
    const dates = Array.from({ length: 12 }, (_, month) => `2027-${String(month + 1).padStart(2, '0')}-20`);
    const unread = spots.filter((spot) => spot.hours && [...WEEK, ...dates].some((date) => !hoursOn(spot, date)));
    expect(ids(unread)).toEqual([]);
    expect(ids(spots.filter((spot) => spot.restDays && !restDaysKnown(spot)))).toEqual([]);
  });

  it('are open on some day of the week', () => {
    expect(ids(spots.filter((spot) => WEEK.every((date) => hoursOn(spot, date)?.length === 0)))).toEqual([]);
  });
});

describe('cities', () => {
  it('have a weather grid within a cell of the projection', () => {
    expect(weatherCell({ lat: 37.5714, lng: 126.9658 })).toEqual({ x: 60, y: 127 });
    for (const city of cities) {
      const { x, y } = weatherCell(city);
      expect(Math.max(Math.abs(x - city.weatherGridX), Math.abs(y - city.weatherGridY)), city.id).toBeLessThan(2);
    }
  });

  it('have districts of their own province', () => {
    const strays = cities.filter((city) => city.districtCodes.some((code) => !code.startsWith(city.areaCode)));
    expect(ids(strays)).toEqual([]);
    expect(ids(cities.filter((city) => city.onJeju))).toEqual(ids(cities.filter((city) => city.areaCode === '50')));
  });

  it('have an air region that the forecast names', () => {
    const regions =
      '서울 인천 경기북부 경기남부 영서 영동 대전 세종 충북 충남 광주 전북 전남 대구 경북 부산 울산 경남 제주';
    expect(ids(cities.filter((city) => !regions.split(' ').includes(city.airRegion)))).toEqual([]);
  });
});

describe('start places', () => {
  it('begin with the seven airports, then Seoul', () => {
    expect(startPlaces.findIndex((place) => place.kind !== 'airport')).toBe(7);
    expect(startPlaces[7]!.id).toBe('seoul');
  });

  it('refer to cities and hubs that exist', () => {
    for (const { id, kind, cityId, hubId } of startPlaces) {
      if (cityId) expect(cityById(cityId), id).toBeDefined();
      expect(hubId && startPlaceById(hubId)?.kind, id).toBe(kind === 'airport' ? 'city' : undefined);
    }
  });

  it('have a bus id unless they are on Jeju', () => {
    expect(startPlaces.filter((place) => place.terminalCodes.length === 0).map((place) => place.cityId)).toEqual([
      'jeju',
      'jeju',
    ]);
  });
});

describe('starter places', () => {
  it('number 800 to 1,000, each with a content id of its own', () => {
    expect(starterPlaces.length).toBeGreaterThanOrEqual(800);
    expect(starterPlaces.length).toBeLessThanOrEqual(1000);
    expect(repeated(starterPlaces.map((place) => place.contentId))).toEqual([]);
  });

  it('have an English name and lie within 5 km of a spot', () => {
    const unfit = starterPlaces.filter(
      (place) => !place.names.en || spots.every((spot) => distanceM(spot, place) > 5000),
    );
    expect(unfit.map((place) => place.name)).toEqual([]);
  });

  it('give every title a restaurant that is open for a lunch hour on each day of the week', () => {
    const restaurants = starterPlaces.filter((place) => place.kind === 'restaurant');
    const hungry = titles.filter((each) => {
      const near = restaurants.filter((place) => spotsOf(each).some((spot) => distanceM(spot, place) <= 5000));
      const serves = (date: string) =>
        near.some((place) => hoursOn(place, date)?.some(({ from, to }) => from <= 12 * 60 && to >= 13 * 60));
      return !WEEK.every(serves);
    });
    expect(ids(hungry)).toEqual([]);
  });
});
