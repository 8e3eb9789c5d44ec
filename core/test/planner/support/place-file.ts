/** The national place file, which lies outside the repository. Tests and benchmarks that need it skip without it. */
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TOURISM_CREDIT, type Place } from '../../../src';

const PATH = fileURLToPath(new URL('../../../../../shared/data/places.jsonl', import.meta.url));

export const hasPlaceFile = existsSync(PATH);

export function readPlaceFile(): Place[] {
  return readFileSync(PATH, 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const { nameEn, photoUrl, photoLicence, ...place } = JSON.parse(line);
      const photos = photoUrl ? [{ url: photoUrl, credit: TOURISM_CREDIT, licence: photoLicence }] : [];
      return { ...place, names: nameEn ? { en: nameEn } : {}, photos };
    });
}
