import { catalogue } from '@kfan/core';
import { SourceFailure } from '../sources/failure';
import { fetchDistrict, fetchWithdrawn, type Listing } from '../sources/tourism';
import type { StoredPlace } from '../store/places';
import { amend, type SyncContext } from './context';
import { distinctPhotos } from './photos';
import type { Step } from './steps';

/** Every district within 5 km of a fan spot, the spots' own first. */
export function districtsToSync(): string[] {
  const codes = catalogue.spots.map((spot) => spot.districtCodes);
  return [...new Set([...codes.flatMap((ofSpot) => ofSpot.slice(0, 1)), ...codes.flat()])];
}

/** A listing over what the store knows. The list has no hours or translations and one photo, so those are kept. */
function toPlace(listing: Listing, known: StoredPlace | undefined): StoredPlace | null {
  const isFanSpot = (): boolean => catalogue.spots.some((spot) => spot.contentId === listing.contentId);
  const kind = listing.kind ?? known?.kind ?? (isFanSpot() ? 'sight' : null);
  const point = listing.point ?? known;
  const name = listing.title || known?.name;
  if (!kind || !point || !name) return null;
  return {
    contentId: listing.contentId,
    contentTypeId: listing.contentTypeId || (known?.contentTypeId ?? null),
    cat3: listing.cat3 ?? known?.cat3 ?? null,
    kind,
    name,
    names: known?.names ?? {},
    address: listing.address ?? known?.address ?? null,
    lat: point.lat,
    lng: point.lng,
    hours: known?.hours ?? null,
    restDays: known?.restDays ?? null,
    photos: distinctPhotos([listing.photo ?? [], known?.photos ?? []].flat()),
  };
}

/** A bundled starter place is offered unless the store holds it as withdrawn, so it is stored for that. */
function withdraw({ db, store }: SyncContext, contentId: string): void {
  db.prepare('DELETE FROM sync_listings WHERE content_id = ?').run(contentId);
  const starter = catalogue.starterPlaces.find((place) => place.contentId === contentId);
  if (starter && !store.get(contentId)) store.upsert([{ ...starter, contentTypeId: null, cat3: null, photos: [] }]);
  amend(store, contentId, () => ({ withdrawn: true }));
}

function lastListed({ db }: SyncContext, district: string): string[] {
  return db.prepare<[string], string>('SELECT content_id FROM sync_listings WHERE district = ?').pluck().all(district);
}

function writeDistrict(context: SyncContext, district: string, listings: Listing[]): void {
  const { db, store } = context;
  const record = db.prepare('REPLACE INTO sync_listings (content_id, district, modified) VALUES (?, ?, ?)');
  const known = lastListed(context, district);
  const listed = new Set(listings.map((listing) => listing.contentId));

  for (const listing of listings) {
    const place = toPlace(listing, store.get(listing.contentId));
    if (!place) continue;
    store.upsert([place]);
    record.run(place.contentId, district, listing.modified);
  }
  // A list that has lost most of a district is more likely broken than true.
  const gone = known.filter((contentId) => !listed.has(contentId));
  if (gone.length <= known.length / 2) for (const contentId of gone) withdraw(context, contentId);
}

export function districtSteps(context: SyncContext): Step[] {
  return districtsToSync().map((district) => ({
    id: `list ${district}`,
    version: context.today,
    async fetch() {
      const listings = await fetchDistrict(context.gateway, district);
      // Rows that shift between two pages show as a repeat, and another row is then missing.
      const shifted = new Set(listings.map(({ contentId }) => contentId)).size < listings.length;
      const emptied = listings.length === 0 && lastListed(context, district).length > 0;
      if (shifted || emptied) throw new SourceFailure('partial');
      return () => writeDistrict(context, district, listings);
    },
  }));
}

/** The service's own word on withdrawals, which also reaches imported and starter places that no list of ours held. */
export function withdrawalSteps(context: SyncContext): Step[] {
  return districtsToSync().map((district) => ({
    id: `withdrawn ${district}`,
    version: context.today,
    async fetch() {
      const contentIds = await fetchWithdrawn(context.gateway, district);
      return () => contentIds.forEach((contentId) => withdraw(context, contentId));
    },
  }));
}
