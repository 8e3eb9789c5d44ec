import { realpathSync, statSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import writeFileAtomic from 'write-file-atomic';
import type { Db } from '../store/database';

/** Rethrows a system error in words, naming the user's file and not the call. */
export function explainFileError(verb: 'read' | 'write', file: string, error: NodeJS.ErrnoException): never {
  const cause = error.errno && getSystemErrorMap().get(error.errno)?.[1];
  throw cause ? new Error(`Cannot ${verb} ${file}: ${cause}.`) : error;
}

/** Replaces `file` in one step, so that a failure leaves the old one. Never writes over the store itself. */
export async function saveFile(file: string, content: string | Buffer, db: Db): Promise<void> {
  try {
    const existing = statSync(file, { throwIfNoEntry: false });
    if (existing && !existing.isFile()) throw new Error(`Cannot write ${file}: it is not a regular file.`);
    if (existing && realpathSync(file).replace(/-(wal|shm)$/, '') === realpathSync(db.name)) {
      throw new Error(`Cannot write ${file}: it is the store itself.`);
    }
    await writeFileAtomic(file, content);
  } catch (error) {
    explainFileError('write', file, error as Error);
  }
}
