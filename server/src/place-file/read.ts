import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { check } from '../check-input';
import type { StoredPlace } from '../store/places';
import { placeLineSchema } from './line';

const MAX_FILE_MB = 250;

/** Reading stops after this many bad lines. */
const MAX_FAULTS = 20;

async function readText(file: string): Promise<string> {
  const stats = await stat(file);
  if (stats.isDirectory()) throw new Error(`${file} is a folder, not a file.`);
  if (stats.size > MAX_FILE_MB * 1e6) throw new Error(`${file} is over ${MAX_FILE_MB} MB. Import it in parts.`);
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) throw new Error(`${file} is not UTF-8 text. Save it as UTF-8 and try again.`);
  const text = new TextDecoder().decode(bytes);
  if (/^\s*\[/.test(text)) throw new Error(`${file} is a JSON array. Write one place a line, as jq -c '.[]' does.`);
  return text;
}

/** The place, or what is wrong with the line. */
function parseLine(line: string): StoredPlace | string {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return 'not valid JSON. Each line must be one whole JSON object.';
  }
  const result = check(placeLineSchema, json, 'the line');
  return 'value' in result ? result.value : result.fault.message;
}

/** Every place in a JSON Lines file. Throws, listing the bad lines by number, unless the whole file is good. */
export async function readPlaceFile(file: string): Promise<StoredPlace[]> {
  const lines = (await readText(file)).split(/\r\n?|\n/);
  const found = new Map<string, { place: StoredPlace; number: number }>();
  const faults: string[] = [];

  for (let number = 1; number <= lines.length && faults.length < MAX_FAULTS; number++) {
    const line = lines[number - 1]!.trim();
    if (!line) continue;
    const place = parseLine(line);
    if (typeof place === 'string') {
      faults.push(`line ${number}: ${place}`);
      continue;
    }
    const earlier = found.get(place.contentId);
    if (!earlier) found.set(place.contentId, { place, number });
    else if (!isDeepStrictEqual(earlier.place, place)) {
      faults.push(`line ${number}: contentId ${place.contentId} is also on line ${earlier.number}, with other values.`);
    }
  }

  if (faults.length > 0) {
    const stopped = faults.length === MAX_FAULTS ? [`Stopped after ${MAX_FAULTS} bad lines.`] : [];
    throw new Error([`Nothing was imported from ${file}.`, ...faults, ...stopped].join('\n'));
  }
  if (found.size === 0) throw new Error(`${file} holds no places.`);
  return Array.from(found.values(), ({ place }) => place);
}
