import { keepFile, removeFile } from './files';

/** Keeps a temporary file, then stores the record that points to it. On a full disk it rejects and leaves neither. */
export async function keepFileFor(uri: string, path: string, storeRecord: () => void): Promise<void> {
  await keepFile(uri, path);
  try {
    storeRecord();
  } catch (error) {
    await removeFile(path);
    throw error;
  }
}
