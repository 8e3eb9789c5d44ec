import { toLine } from '../place-file/line';
import { readPlaceFile } from '../place-file/read';
import { createPlaceStore } from '../store/places';
import { holdsSamplePlaces } from '../sync/sample-mark';
import { explainFileError, saveFile } from './files';
import { counted } from './text';
import { withDatabase } from './with-database';

export async function importPlaces(file: string): Promise<void> {
  // The whole file is checked first, so that the store is locked only while it is written.
  const places = await readPlaceFile(file).catch((error) => explainFileError('read', file, error));
  await withDatabase((db) => {
    const store = createPlaceStore(db);
    const changed = store.upsert(places);
    console.log(`Imported ${counted(places.length, 'place')} (${counted(changed)} new or changed).`);
  });
}

export async function exportPlaces(file: string): Promise<void> {
  await withDatabase(async (db) => {
    const lines = Array.from(createPlaceStore(db).all(), (place) => `${JSON.stringify(toLine(place))}\n`);
    if (lines.length === 0) throw new Error(`${db.name} holds no places, so ${file} was not written.`);
    await saveFile(file, lines.join(''), db);
    console.log(`Exported ${counted(lines.length, holdsSamplePlaces(db)() ? 'sample place' : 'place')} to ${file}.`);
  });
}
