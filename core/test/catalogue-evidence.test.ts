// Checks the catalogue against the public datasets in ../shared/data. Skipped where that folder is absent.
import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { catalogue, terminalOf, titleById } from '../src/catalogue';
import { distanceM } from '../src/geo';
import type { Point } from '../src/model/common';

const DATA = new URL('../../../shared/data/', import.meta.url);

type Row = Record<string, string>;

interface PlaceRow extends Point {
  contentId: string;
  photoUrl: string | null;
  photoLicence: string | null;
}

interface Candidate {
  type: string;
  titleKo: string;
  alternativeCity: boolean;
  spots: (Point & { linkSource: string; coordSource: string; contentId: string | null })[];
}

const read = (file: string) => readFileSync(new URL(file, DATA), 'utf8');
const table = (name: string) => parse<Row>(read(`reference/${name}.csv`), { columns: true });
const pointOf = (row: Row) => ({ lat: Number(row.lat), lng: Number(row.lng) });
const districtCodeOf = (row: Row) => `${row.ldong_regn_cd}${row.ldong_signgu_cd}`;
const secure = (url: string) => url.replace(/^http:/, 'https:');

/** Allows for coordinates rounded to five decimals. */
const samePoint = (a: Point, b: Point) => distanceM(a, b) < 2;

const { titles, spots, cities, startPlaces, starterPlaces } = catalogue;

describe.skipIf(!existsSync(DATA))('the catalogue against ../shared/data', () => {
  let places: Map<string, PlaceRow>;
  let terminals: Map<string, Row>;
  let districts: Map<string, Row>;

  beforeAll(() => {
    const lines = read('places.jsonl').trim().split('\n');
    places = new Map(lines.map((line): PlaceRow => JSON.parse(line)).map((place) => [place.contentId, place]));
    terminals = new Map(table('bus-terminals').map((row) => [row.terminal_id!, row]));
    const current = table('area-codes').filter((row) => row.status === 'current');
    districts = new Map(current.map((row) => [districtCodeOf(row), row]));
  });

  /** Whether a row of a reference table lies in the city. A row with no district stands for a whole metropolis. */
  function inCity(row: Row, city: { districtCodes: string[] }) {
    return city.districtCodes
      .map((code) => districts.get(code)!)
      .some(({ sido, sigungu }) => row.sido === sido && (!row.sigungu || row.sigungu === sigungu));
  }

  it('takes each spot, with its pin and sources, from the evidence for its own title', () => {
    const candidates: Candidate[] = JSON.parse(read('fan-spot-candidates.json'));
    for (const spot of spots) {
      const { type, names } = titleById(spot.titleId)!;
      const source = candidates
        .filter((each) => each.type === type && !each.alternativeCity)
        .filter((each) => names.ko!.includes(each.titleKo.split('-').at(-1)!.trim()))
        .flatMap((each) => each.spots)
        .find((each) => samePoint(each, spot));
      expect(source, spot.id).toMatchObject({ linkSource: spot.linkSource, coordSource: spot.pinSource });
      expect(spot.linkSource).not.toBe('model-recalled');
      if (spot.contentId !== source!.contentId) {
        expect(distanceM(places.get(spot.contentId!)!, spot), spot.id).toBeLessThan(100);
      }
    }
  });

  it("takes each spot's photo, with its licence, from a place at or near it", () => {
    const withPhoto = [...places.values()].filter((place) => place.photoUrl);
    for (const spot of spots) {
      for (const url of spot.photoUrls) {
        const source = withPhoto.find((place) => secure(place.photoUrl!) === url && distanceM(place, spot) < 3000);
        expect(source?.photoLicence, spot.id).toBe(spot.photoLicence);
      }
    }
  });

  it('takes each starter place, with its pin, photo and licence, from the record of its content id', () => {
    const unsourced = starterPlaces.filter((place) => {
      const source = places.get(place.contentId);
      if (!source || !samePoint(source, place)) return true;
      return place.photoUrls.some(
        (url) => url !== secure(source.photoUrl ?? '') || place.photoLicence !== source.photoLicence,
      );
    });
    expect(unsourced.map((place) => place.name)).toEqual([]);
  });

  it('uses only district codes of 2026', () => {
    const codes = [...spots, ...cities].flatMap((record) => record.districtCodes);
    expect(codes.filter((code) => !districts.has(code))).toEqual([]);
  });

  it('puts each terminal where one of its ids is, and its other ids in the same town', () => {
    for (const terminal of [...cities.map((city) => city.terminal), ...titles.map(terminalOf)]) {
      const metres = terminal.codes.map((code) => distanceM(pointOf(terminals.get(code)!), terminal));
      expect(Math.min(...metres), terminal.names.en).toBeLessThan(2);
      expect(Math.max(...metres), terminal.names.en).toBeLessThan(20_000);
    }
  });

  it('gives each town the bus ids that are listed under its name or lie in it', () => {
    for (const place of startPlaces) {
      const words = place.names.ko!.split(' ').map((word) => word.slice(0, 2));
      const city = cities.find((each) => each.id === place.cityId);
      for (const code of place.terminalCodes) {
        const row = terminals.get(code)!;
        const named = words.some((word) => `${row.name} ${row.sigungu}`.includes(word));
        const belongs = named || (!!city && (inCity(row, city) || city.terminal.codes.includes(code)));
        expect(belongs, `${place.id} ${code}`).toBe(true);
        expect(row.note).not.toContain('no runs');
      }
    }
  });

  it("takes each city's centre and weather grid from the agency's table, or else centres it on its own pins", () => {
    const grid = table('weather-grid');
    for (const city of cities) {
      const row = grid.find((each) => inCity(each, city) && samePoint(pointOf(each), city));
      if (row) {
        expect([city.weatherGridX, city.weatherGridY], city.id).toEqual([Number(row.nx), Number(row.ny)]);
      } else {
        const pins = [city.terminal, ...spots.filter((spot) => spot.cityId === city.id)];
        expect(
          pins.some((pin) => samePoint(pin, city)),
          city.id,
        ).toBe(true);
      }
    }
  });

  it('gives each city forecast regions and an urban air station of its own', () => {
    const regions = table('weather-regions');
    const stations = table('air-stations');
    for (const city of cities) {
      const own = regions.filter((row) => inCity(row, city));
      expect(own.map((row) => `${row.temp_reg_id} ${row.other_temp_regions}`).join(), city.id).toContain(
        city.midTempRegion,
      );
      const land = regions.filter((row) => row.temp_reg_id!.startsWith(city.midTempRegion.slice(0, 4)));
      expect(new Set(land.map((row) => row.land_reg_id)), city.id).toEqual(new Set([city.midLandRegion]));
      const station = stations.find((row) => row.station_name === city.airStation && inCity(row, city));
      expect(station, city.id).toMatchObject({ network: '도시대기', listed: expect.stringContaining('2025-08') });
    }
  });
});
