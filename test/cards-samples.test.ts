import { readFileSync } from 'node:fs';
import { cards } from '@/lib/cards';
import { submissions } from '@/lib/photo-queue';
import { storage } from '@/lib/records';
import { stamps } from '@/lib/stamps';

test.each([
  ['stamp', 'stamp', stamps],
  ['card-photocard', 'card', cards],
  ['card-fourcut', 'card', cards],
  ['submission', 'submission', submissions],
])('the version 1 sample %s opens whole', (file, kind, records) => {
  const sample = JSON.parse(readFileSync(`test/samples/v1/${file}.json`, 'utf8'));
  storage.set(`${kind}/${sample.data.id}`, JSON.stringify(sample));
  expect(records.get(sample.data.id)).toEqual(sample.data);
});
