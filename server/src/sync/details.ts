import { buildPlaceIndex, likelyStops, reachBoxes } from '@kfan/core';
import { fetchOpening, fetchPhotos } from '../sources/tourism';
import { amend, type SyncContext } from './context';
import { distinctPhotos } from './photos';
import type { Step } from './steps';

const PHOTOS_PER_PLACE = 6;

export interface Wanted {
  contentId: string;
  contentTypeId: string;
  /** Details are fetched again when the listing's time of change moves. */
  modified: string;
}

/** The listed places that are worth a call each: fan spots first, then the likeliest stops. */
export function wantedPlaces({ db, store }: SyncContext): Wanted[] {
  const modifiedOf = db.prepare<[string], string>('SELECT modified FROM sync_listings WHERE content_id = ?').pluck();
  return likelyStops(buildPlaceIndex(store.within(reachBoxes()))).flatMap((contentId) => {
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
      return () =>
        amend(store, contentId, (place) => {
          // The main photo comes with the list, and need not be among these.
          const withMain = distinctPhotos([...place.photos.slice(0, 1), ...photos]);
          return photos.length > 0 ? { photos: withMain.slice(0, PHOTOS_PER_PLACE) } : {};
        });
    },
  }));
}
