/** Made-up places on a flat grid of metres, for tests that need to control every distance and door. */
import * as fc from 'fast-check';
import { DEFAULT_START, buildPlaceIndex, toClock, toMinutes } from '../../../src';
import type { Day, FanSpot, Length, Place, PlaceKind } from '../../../src';
import { surveyArea } from '../../../src/planner/places/area';
import { planArea } from '../../../src/planner/plan-day';
import { shortlist, type Outing } from '../../../src/planner/shortlist';
import { buildProblem } from '../../../src/planner/solver/problem';
import { fillerSite, spotSite } from './sites';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const SEOLLAL = '2027-02-07';

const M_PER_DEGREE = 111_194.93;

export const at = (east: number, north = 0) => ({
  lat: 36 + north / M_PER_DEGREE,
  lng: 128 + east / M_PER_DEGREE / Math.cos((36 * Math.PI) / 180),
});

export const ALWAYS = { hours: '상시 개방', restDays: '연중무휴' };
export const open = (hours: string) => ({ hours, restDays: '연중무휴' });

export function spot(id: string, east: number, more: Partial<FanSpot> = {}): FanSpot {
  return {
    ...{ id, titleId: 'title', cityId: 'city', names: { ko: `명소 ${id}`, en: id }, note: { en: 'A scene.' } },
    ...{ address: null, districtCodes: ['00000'], contentId: null, photoUrls: [], photoLicence: null },
    ...{ stampRadiusM: 200, cautions: [], linkSource: 'test', pinSource: 'test' },
    ...ALWAYS,
    ...at(east),
    ...more,
  };
}

const NOUN = { sight: '공원', restaurant: '식당', cafe: '커피' };
const HOURS = { sight: '09:00~18:00', restaurant: '11:00~21:00', cafe: '09:00~20:00' };

export function filler(kind: PlaceKind, id: string, east: number, more: Partial<Place> = {}): Place {
  return {
    ...{ contentId: id, contentTypeId: null, cat3: null, kind, name: `가${id}나 ${NOUN[kind]}`, names: { en: id } },
    ...{ address: null, photos: [{ url: `https://example.org/${id}.jpg`, credit: 'test', licence: null }] },
    ...open(HOURS[kind]),
    ...at(east),
    ...more,
  };
}

/** `count` places of a kind, 150 m apart from `east` on, named `${prefix}0` and so on. */
export const row = (kind: PlaceKind, prefix: string, count: number, east: number, more: Partial<Place> = {}) =>
  Array.from({ length: count }, (_, n) => filler(kind, `${prefix}${n}`, east + n * 150, more));

/** Enough for any day, all within a walk of 0. */
export const town = () => [
  ...row('sight', 's', 7, 200),
  ...row('restaurant', 'r', 2, 260),
  ...row('cafe', 'c', 2, 320),
];

export interface World {
  spots: FanSpot[];
  places: Place[];
  length?: Length;
  startTime?: string;
  date?: string;
  seed?: number;
  avoid?: string[];
}

export const TERMINAL = at(-10_000);

export const areaIn = ({ spots, places }: World) => surveyArea(spots, TERMINAL, buildPlaceIndex(places, []));

export function planIn(world: World): Day {
  const { length = 'half', startTime = DEFAULT_START[length], date = TUESDAY, seed = 0, avoid = [] } = world;
  const heading = {
    ...{ titleId: 'title', titleNames: {}, cityId: 'city', cityNames: {}, startPlaceId: 'start', startPlaceNames: {} },
    ...{ date, length, startTime, seed, terminal: { ...TERMINAL, names: {} } },
  };
  return planArea(heading, areaIn(world), avoid);
}

export function outingIn(world: World): Outing {
  const { length = 'half', startTime = DEFAULT_START[length], date = TUESDAY, avoid = [] } = world;
  return { area: areaIn(world), date, length, start: toMinutes(startTime), surcharge: () => 0, avoid: new Set(avoid) };
}

export const problemIn = (world: World) => buildProblem(shortlist(outingIn(world), Infinity).visits, outingIn(world));
export const sitesIn = ({ spots, places }: World) => [...spots.map(spotSite), ...places.map(fillerSite)];
export const idsOf = (day: Day) => day.stops.map(({ refId }) => refId);

const tenMinutes = (min: number, max: number) => fc.integer({ min: min * 6, max: max * 6 }).map((tens) => tens * 10);

const anyHours = fc.oneof(
  fc.constantFrom(
    null,
    '상시 개방',
    '09:00~18:00',
    '11:00~21:00 (준비시간 15:00~17:00)',
    '10:00~18:00 (입장마감 16:00)',
  ),
  fc.tuple(tenMinutes(7, 15), tenMinutes(1, 8)).map(([from, span]) => `${toClock(from)}~${toClock(from + span)}`),
);

/** Pins within 1, 6 or 25 km, so that legs fall on both sides of the 1.2 km limit and some days run long. */
const anyPin = fc
  .tuple(
    fc.constantFrom(20, 20, 20, 120, 120, 500),
    fc.integer({ min: -100, max: 100 }),
    fc.integer({ min: -100, max: 100 }),
  )
  .map(([cells, east, north]) => at(50 * Math.round((east * cells) / 100), 50 * Math.round((north * cells) / 100)));

const anyDoor = fc
  .record({ hours: anyHours, restDays: fc.constantFrom(null, '연중무휴', '연중무휴', '매주 월요일'), pin: anyPin })
  .map(({ pin, ...texts }) => ({ ...pin, ...texts }));

const anyVenue = fc.constantFrom(undefined, undefined, undefined, 'restaurant', 'cafe', 'museum');
const anyKind = fc.constantFrom('sight', 'sight', 'sight', 'restaurant', 'cafe');

export const anyWorld = (fewestPlaces: number, mostPlaces: number): fc.Arbitrary<Required<Omit<World, 'avoid'>>> =>
  fc.record({
    spots: fc
      .array(fc.tuple(anyDoor, anyVenue), { minLength: 1, maxLength: 4 })
      .map((all) => all.map(([door, venue], n) => spot(`spot${n}`, 0, { ...door, venue }))),
    places: fc
      .array(fc.tuple(anyKind, anyDoor, fc.boolean()), { minLength: fewestPlaces, maxLength: mostPlaces, size: 'max' })
      .map((all) =>
        all.map(([kind, door, bare], n) => filler(kind, `p${n}`, 0, bare ? { ...door, photos: [] } : door)),
      ),
    length: fc.constantFrom('half', 'full'),
    startTime: fc.oneof(fc.constantFrom('09:00', '10:00'), tenMinutes(7, 15).map(toClock)),
    date: fc.constantFrom(MONDAY, TUESDAY, SEOLLAL),
    seed: fc.nat(3),
  });
