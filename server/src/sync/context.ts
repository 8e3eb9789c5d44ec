import type { Gateway } from '../sources/gateway';
import type { Db } from '../store/database';
import type { PlaceStore, StoredPlace } from '../store/places';

/** What the stages of one sync share. */
export interface SyncContext {
  db: Db;
  store: PlaceStore;
  gateway: Gateway;
  /** In Korea. */
  today: string;
}

/** Changes some fields of a stored place, as it stands at the time of writing. */
export function amend(
  store: PlaceStore,
  contentId: string,
  change: (place: StoredPlace) => Partial<StoredPlace>,
): void {
  const place = store.get(contentId);
  if (place) store.upsert([{ ...place, ...change(place) }]);
}
