import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { MIGRATIONS } from './migrations';

export type Db = Database.Database;

export const DATABASE_FILE = 'kfan.sqlite';

const BUSY_TIMEOUT_MS = 10_000;
const RETRY_PAUSE_MS = 20;

export function isBusy(error: unknown): boolean {
  return error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

/** When two processes switch a new file to WAL at once, SQLite fails one of them without waiting. */
function switchToWal(db: Db): void {
  const deadline = Date.now() + BUSY_TIMEOUT_MS;
  for (;;) {
    try {
      db.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      if (!isBusy(error) || Date.now() > deadline) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, RETRY_PAUSE_MS);
    }
  }
}

function pendingMigrations(db: Db): string[] {
  const version = db.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new Error(`it is format version ${version}, and this kfan reads up to ${MIGRATIONS.length}. Upgrade kfan`);
  }
  return MIGRATIONS.slice(version);
}

function migrate(db: Db): void {
  if (pendingMigrations(db).length === 0) return;
  db.transaction(() => {
    // Asked again under the write lock: another process may have migrated meanwhile.
    for (const sql of pendingMigrations(db)) db.exec(sql);
    db.pragma(`user_version = ${MIGRATIONS.length}`);
  }).immediate();
}

/** Opens the store in `dataDir`, creating or upgrading it. Several processes may have it open at once. */
export function openDatabase(dataDir: string): Db {
  const file = join(dataDir, DATABASE_FILE);
  let db: Db | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    db = new Database(file, { timeout: BUSY_TIMEOUT_MS });
    switchToWal(db);
    // A commit is on disk before it returns, and deleted photos and install ids are overwritten.
    db.pragma('synchronous = FULL');
    db.pragma('secure_delete = ON');
    db.pragma('temp_store = MEMORY');
    migrate(db);
    return db;
  } catch (error) {
    db?.close();
    throw new Error(`Cannot open ${file}: ${(error as Error).message}.`, { cause: error });
  }
}
