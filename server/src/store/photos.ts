import type { PhotoFields } from '@kfan/core';
import type { Db } from './database';

/** How many approved photos one spot shows. */
export const MAX_FAN_PHOTOS = 10;

export type PhotoStatus = 'pending' | 'approved' | 'rejected';

export interface PhotoEntry {
  id: string;
  spotId: string;
  status: PhotoStatus;
  receivedAt: string;
}

export interface PhotoStore {
  find(id: string): PhotoEntry | undefined;
  /** Oldest first. */
  list(status: PhotoStatus): PhotoEntry[];
  /** The image, if the photo has that status. */
  jpeg(id: string, status: PhotoStatus): Buffer | undefined;
  /** The ids of a spot's newest approved photos, newest first. */
  approvedAt(spotId: string): string[];
  countPending(installId: string): { all: number; fromInstall: number };
  /** The photo is on disk when this returns. */
  add(photo: PhotoFields & { jpeg: Buffer; receivedAt: string }): void;
  /** Publishes a pending photo and forgets its sender. */
  approve(id: string): void;
  /** Erases a photo's image and forgets its sender. */
  reject(id: string): void;
}

const SELECT = 'SELECT id, spot_id AS spotId, status, received_at AS receivedAt FROM fan_photos';

export function createPhotoStore(db: Db): PhotoStore {
  const find = db.prepare<[string], PhotoEntry>(`${SELECT} WHERE id = ?`);
  const list = db.prepare<[PhotoStatus], PhotoEntry>(`${SELECT} WHERE status = ? ORDER BY received_at, id`);
  const jpeg = db.prepare<[string, PhotoStatus], Buffer>('SELECT jpeg FROM fan_photos WHERE id = ? AND status = ?');
  const approvedAt = db.prepare<[string], string>(
    `SELECT id FROM fan_photos WHERE status = 'approved' AND spot_id = ?
    ORDER BY received_at DESC, id DESC LIMIT ${MAX_FAN_PHOTOS}`,
  );
  const countPending = db.prepare<[string], { all: number; fromInstall: number }>(
    `SELECT count(*) AS "all", total(install_id = ?) AS fromInstall FROM fan_photos WHERE status = 'pending'`,
  );
  const add = db.prepare(`
    INSERT INTO fan_photos (id, spot_id, status, install_id, received_at, jpeg)
    VALUES (@id, @spotId, 'pending', @installId, @receivedAt, @jpeg) ON CONFLICT (id) DO NOTHING`);
  const approve = db.prepare(
    `UPDATE fan_photos SET status = 'approved', install_id = NULL WHERE id = ? AND status = 'pending'`,
  );
  const reject = db.prepare(`UPDATE fan_photos SET status = 'rejected', install_id = NULL, jpeg = NULL WHERE id = ?`);
  jpeg.pluck();
  approvedAt.pluck();

  function review(statement: typeof approve, id: string): void {
    statement.run(id);
    // The write-ahead log still holds the old row until it is emptied.
    db.pragma('wal_checkpoint(TRUNCATE)');
  }

  return {
    find: (id) => find.get(id),
    list: (status) => list.all(status),
    jpeg: (id, status) => jpeg.get(id, status) ?? undefined,
    approvedAt: (spotId) => approvedAt.all(spotId),
    countPending: (installId) => countPending.get(installId)!,
    add: (photo) => void add.run(photo),
    approve: (id) => review(approve, id),
    reject: (id) => review(reject, id),
  };
}
