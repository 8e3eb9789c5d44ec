import type { Db } from '../store/database';
import { createPlaceStore } from '../store/places';

/** A check of whether a stand-in has ever filled this store. */
export function holdsSamplePlaces(db: Db): () => boolean {
  const mark = db.prepare("SELECT 1 FROM sync_state WHERE name = 'sample'");
  return () => mark.get() !== undefined;
}

/** Keeps sample places and real ones in separate stores: marks an empty store for samples, or throws. */
export function claimStore(db: Db, sample: boolean): void {
  if (holdsSamplePlaces(db)() === sample) return;
  if (!sample) throw new Error('This data directory holds sample places. Set KFAN_DATA_DIR to another for real ones.');
  if (createPlaceStore(db).count() > 0) {
    throw new Error('This data directory holds real places. Set KFAN_DATA_DIR to an empty one for sample data.');
  }
  db.prepare("INSERT INTO sync_state (name, value) VALUES ('sample', 'yes')").run();
}
