/** Every place that can fill a day, in a spatial index. */
import KDBush from 'kdbush';
import { bundledPhotos, catalogue } from '../../catalogue';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../geo';
import type { FanSpot, StarterPlace } from '../../model/catalogue';
import type { Photo, Point } from '../../model/common';
import type { Place } from '../../model/place';
import { priceOf } from './price';
import { appealOf, isAcrossWater } from './visitor-filter';

export interface Filler {
  place: Place;
  /** In minutes of travel; see price.ts. */
  price: number;
}

export interface PlaceIndex {
  byId(contentId: string): Filler | undefined;
  /** The fillers in the smallest box that holds a circle around each centre. The caller measures them. */
  around(centres: Point[], radiusM: number): Filler[];
  /** The stored photos of the place that a fan spot's content id names. */
  spotPhotos(spot: FanSpot): Photo[];
}

export interface Box {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** A box that holds the whole circle. */
export function boxAround({ lat, lng }: Point, radiusM: number): Box {
  const latSpan = radiusM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((Math.abs(lat) + latSpan) * RADIANS_PER_DEGREE);
  return { minLat: lat - latSpan, maxLat: lat + latSpan, minLng: lng - lngSpan, maxLng: lng + lngSpan };
}

/** Both lists, without the photos that the first already has under either `http` or `https`. */
export function mergePhotos(first: Photo[], second: Photo[]): Photo[] {
  const address = (photo: Photo): string => photo.url.replace(/^https?:/, '');
  const seen = new Set(first.map(address));
  return [...first, ...second.filter((photo) => !seen.has(address(photo)))];
}

/** A starter place, with the hours, photos and foreign names of its stored record where that has any. */
function refresh(starter: StarterPlace, stored: Place | undefined): Place {
  return {
    contentId: starter.contentId,
    contentTypeId: stored?.contentTypeId ?? null,
    cat3: stored?.cat3 ?? null,
    kind: starter.kind,
    name: starter.name,
    names: { ...stored?.names, ...starter.names },
    address: starter.address,
    lat: starter.lat,
    lng: starter.lng,
    hours: stored?.hours?.trim() || starter.hours,
    restDays: stored?.restDays?.trim() || starter.restDays,
    photos: mergePhotos(bundledPhotos(starter), stored?.photos ?? []),
  };
}

/** Indexes the stored places that a visitor would go to, and the starter places. */
export function buildPlaceIndex(stored: Iterable<Place>, starters = catalogue.starterPlaces): PlaceIndex {
  const bundledIds = new Set([...starters, ...catalogue.spots].map((place) => place.contentId));
  const storedTwins = new Map<string, Place>();
  const byId = new Map<string, Filler>();
  for (const place of stored) {
    if (bundledIds.has(place.contentId)) storedTwins.set(place.contentId, place);
    const appeal = appealOf(place);
    if (appeal !== 'unwanted' && !isAcrossWater(place)) {
      byId.set(place.contentId, { place, price: priceOf(place, appeal) });
    }
  }
  for (const starter of starters.filter((place) => !isAcrossWater(place))) {
    byId.set(starter.contentId, { place: refresh(starter, storedTwins.get(starter.contentId)), price: 0 });
  }

  const fillers = [...byId.values()];
  const tree = new KDBush(fillers.length);
  for (const { place } of fillers) tree.add(place.lng, place.lat);
  tree.finish();

  return {
    byId: (contentId) => byId.get(contentId),
    spotPhotos: ({ contentId }) => storedTwins.get(contentId ?? '')?.photos ?? [],
    around(centres, radiusM) {
      const boxes = centres.map((centre) => boxAround(centre, radiusM));
      const least = (side: keyof Box): number => Math.min(...boxes.map((box) => box[side]));
      const most = (side: keyof Box): number => Math.max(...boxes.map((box) => box[side]));
      return tree.range(least('minLng'), least('minLat'), most('maxLng'), most('maxLat')).map((at) => fillers[at]!);
    },
  };
}
