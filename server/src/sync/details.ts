import { buildPlaceIndex, catalogue, likelyStops } from '@kfan/core';
import { fetchOpening, fetchPhotos } from '../sources/tourism';
import { amend, type SyncContext } from './context';
import { distinctPhotos } from './photos';
import type { Step } from './steps';

export interface Wanted {
  contentId: string;
  contentTypeId: string;
  /** Details are fetched again when the listing's time of change moves. */
  modified: string;
}

/** The listed places that are worth a call each: fan spots first, then the likeliest stops. */
export function wantedPlaces({ db, store }: SyncContext): Wanted[] {
  const modifiedOf = db.prepare<[string], string>('SELECT modified FROM sync_listings WHERE content_id = ?').pluck();
  const index = buildPlaceIndex([...store.all()].filter((place) => !place.withdrawn));
  const ids = new Set([...catalogue.spots.flatMap((spot) => spot.contentId ?? []), ...likelyStops(index)]);
  return [...ids].flatMap((contentId) => {
    const modified = modifiedOf.get(contentId);
    const contentTypeId = store.get(contentId)?.contentTypeId;
    return modified !== undefined && contentTypeId ? { contentId, contentTypeId, modified } : [];
  });
}

export function hoursSteps({ store, gateway }: SyncContext, wanted: Wanted[]): Step[] {
  return wanted.map(({ contentId, contentTypeId, modified }) => ({
    id: `hours ${contentId}`,
    version: modified,
    async fetch() {
      const { hours, restDays } = await fetchOpening(gateway, contentId, contentTypeId);
      return () =>
        amend(store, contentId, (place) => ({ hours: hours ?? place.hours, restDays: restDays ?? place.restDays }));
    },
  }));
}

export function photoSteps({ store, gateway }: SyncContext, wanted: Wanted[]): Step[] {
  return wanted.map(({ contentId, modified }) => ({
    id: `photos ${contentId}`,
    version: modified,
    async fetch() {
      const photos = await fetchPhotos(gateway, contentId);
      // The main photo comes with the list, and need not be among these.
      return () =>
        amend(store, contentId, (place) => ({
          photos: photos.length > 0 ? distinctPhotos([...place.photos.slice(0, 1), ...photos]) : place.photos,
        }));
    },
  }));
}
