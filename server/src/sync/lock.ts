import Database from 'better-sqlite3';
import { isBusy, type Db } from '../store/database';

/**
 * Takes the store's sync lock and returns its release, or null when another sync holds it. It is an open transaction
 * on an empty file, so the system frees it however the process ends.
 */
export function lockSync(db: Db): (() => void) | null {
  const lock = new Database(`${db.name}-sync`, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN IMMEDIATE');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (isBusy(error)) return null;
    throw error;
  }
}
