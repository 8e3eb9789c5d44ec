import { dataDirOf } from '../settings';
import { isBusy, openDatabase, type Db } from '../store/database';

export async function withDatabase<T>(work: (db: Db) => T | Promise<T>): Promise<T> {
  const db = openDatabase(dataDirOf(process.env));
  try {
    return await work(db);
  } catch (error) {
    throw isBusy(error) ? new Error('Another process is writing to the store. Try again when it is done.') : error;
  } finally {
    db.close();
  }
}
