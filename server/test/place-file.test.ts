import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import { toLine } from '../src/place-file/line';
import { readPlaceFile } from '../src/place-file/read';
import { createPlaceStore, type StoredPlace } from '../src/store/places';
import { openStore, scratchDir } from './support/app';
import { kfan } from './support/kfan';
import { testCafe, writeLines } from './support/places';

const line = toLine(testCafe());
const json = JSON.stringify(line);
const read = (lines: unknown[]) => readPlaceFile(writeLines(scratchDir(), lines));

function linesOf(file: string) {
  return readFileSync(file, 'utf8')
    .trimEnd()
    .split('\n')
    .map((text) => JSON.parse(text));
}

describe('reading a places file', () => {
  test.each([
    ['a byte-order mark', [`\ufeff${json}`]],
    ['CRLF and blank lines', ['\r', `${json}\r`, '  \r', '']],
    ['decomposed Korean', [json.normalize('NFD')]],
    ['numbers as text and codes as numbers', [{ ...line, lat: String(line.lat), contentTypeId: 39 }]],
    ['a capitalised kind', [{ ...line, kind: 'Cafe ' }]],
    ['a line repeated', [json, json]],
  ])('takes %s', async (_, lines) => {
    expect(await read(lines)).toEqual([testCafe()]);
  });

  test('takes a blank or missing field as unknown', async () => {
    const [place] = await read([{ contentId: 7, kind: 'sight', name: '곳', lat: 37, lng: 127, hours: '' }]);
    expect(place).toMatchObject({ contentId: '7', hours: null, restDays: null, names: {}, photos: [] });
  });

  test.each([
    [json.slice(0, 40), 'not valid JSON'],
    ['[1]', 'the line must be a JSON object'],
    [{ ...line, lat: line.lng, lng: line.lat }, 'lat must be at most 90'],
    [{ ...line, lat: null }, 'lat must be a number'],
    [{ ...line, lng: '' }, 'lng must be a number'],
    [{ ...line, kind: 'hotel' }, 'kind must be one of: sight, restaurant, cafe'],
    [{ ...line, name: ' ' }, 'name is required'],
    [{ ...line, contentId: '1,2' }, 'contentId must have no commas or spaces'],
    [{ ...line, photoUrl: 'javascript:alert(1)' }, 'photoUrl must be an http or https URL'],
    [{ ...line, restdays: '월요일' }, 'the line has an unknown field: "restdays"'],
    [{ ...line, names: { en: 'Other' } }, 'nameEn differs from names.en'],
    [{ ...line, hours: '09:00~10:00' }, 'contentId test-1 is also on line 1'],
  ])('reports a bad line by its number (%#)', async (bad, message) => {
    await expect(read([line, '', bad])).rejects.toThrow(`line 3: ${message}`);
  });

  test('names the cause when a file is empty, an array, in another encoding, or bad throughout', async () => {
    await expect(read([''])).rejects.toThrow('holds no places');
    await expect(read([[line]])).rejects.toThrow('is a JSON array');
    await expect(read(Array(500).fill('x'))).rejects.toThrow(/line 20: .*\nStopped after 20 bad lines/);
    const file = join(scratchDir(), 'utf16.jsonl');
    writeFileSync(file, `\ufeff${json}`, 'utf16le');
    await expect(readPlaceFile(file)).rejects.toThrow('not UTF-8');
  });
});

describe('kfan places', () => {
  test('export and import lose nothing', async () => {
    const photos = [
      { url: 'https://example.org/a.jpg', credit: 'A city', licence: 'Type3' as const },
      { url: 'http://example.org/b.jpg', credit: 'A county', licence: null },
    ];
    const places: StoredPlace[] = [
      testCafe(),
      testCafe({ contentId: 'test-2', photos, names: { en: 'Two', ja: '二' }, hours: '09:00~18:00<br>\n"점심"\u2028' }),
      testCafe({ contentId: 'test-3', photos: photos.slice(1), names: { th: 'สาม' } }),
      { ...testCafe({ contentId: 'test-4', photos: [], names: {}, address: null, cat3: null }), withdrawn: true },
    ];
    const [from, to] = [scratchDir(), scratchDir()];
    createPlaceStore(openStore(from)).upsert(places);

    expect((await kfan(from, 'places', 'export', 'out.jsonl')).stdout).toContain('Exported 4 places');
    expect((await kfan(to, 'places', 'import', join(from, 'out.jsonl'))).stdout).toContain('Imported 4 places');
    expect([...createPlaceStore(openStore(to)).all()]).toEqual(places);
  });

  test('a failed import leaves the store as it was', async () => {
    const dir = scratchDir();
    const store = createPlaceStore(openStore(dir));
    store.upsert([testCafe()]);
    const file = writeLines(dir, [{ ...line, name: '바뀐 이름' }, { ...line, contentId: 'test-2' }, '{']);

    expect(await kfan(dir, 'places', 'import', file)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('line 3'),
    });
    expect((await kfan(dir, 'places', 'import', 'gone.jsonl')).stderr).toBe(
      'error: Cannot read gone.jsonl: no such file or directory.\n',
    );
    expect([...store.all()]).toEqual([testCafe()]);
  });

  test('an export replaces no file with nothing, and neither a folder nor the store', async () => {
    const dir = scratchDir();
    const file = writeLines(dir, [line]);
    expect((await kfan(dir, 'places', 'export', file)).stderr).toContain('holds no places');
    expect(linesOf(file)).toEqual([line]);

    const store = createPlaceStore(openStore(dir));
    store.upsert([testCafe()]);
    mkdirSync(join(dir, 'folder'));
    const before = readdirSync(dir);
    for (const target of ['kfan.sqlite', 'folder', 'missing/out.jsonl']) {
      const { code, stderr } = await kfan(dir, 'places', 'export', target);
      expect([code, stderr]).toEqual([1, expect.stringContaining(`Cannot write ${target}`)]);
    }
    expect(readdirSync(dir)).toEqual(before);
    expect(store.count()).toBe(1);
  });

  const REAL_PLACES = resolve('../shared/data/places.jsonl');

  test.skipIf(!existsSync(REAL_PLACES))('the real places round-trip (needs ../shared, else skipped)', async () => {
    const dir = scratchDir();
    expect((await kfan(dir, 'places', 'import', REAL_PLACES)).stdout).toContain('Imported 26,916 places');
    await kfan(dir, 'places', 'export', 'out.jsonl');
    const sorted = (file: string) =>
      linesOf(file)
        .map((place) => JSON.stringify(place))
        .sort();
    expect(sorted(join(dir, 'out.jsonl')).join('\n') === sorted(REAL_PLACES).join('\n')).toBe(true);
  });
});
