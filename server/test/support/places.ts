import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { spotById, swapAnswerSchema, type Place } from '@kfan/core';
import type { FastifyInstance } from 'fastify';
import { request, title } from './app';

export const spot = spotById(title.spotIds[0]!)!;

/** A made-up cafe 30 m from the test title's first fan spot. */
export function testCafe(changes: Partial<Place> = {}): Place {
  return {
    contentId: 'test-1',
    contentTypeId: '39',
    cat3: 'A05020900',
    kind: 'cafe',
    name: '시험 카페',
    names: { en: 'Test Cafe' },
    address: '시험로 1',
    lat: spot.lat + 0.0003,
    lng: spot.lng,
    hours: '08:00~22:00',
    restDays: '연중무휴',
    photos: [{ url: 'https://example.org/1.jpg', credit: 'Korea Tourism Organization', licence: 'Type1' }],
    ...changes,
  };
}

/** The test cafe as the API offers it in place of that fan spot, if it does. */
export async function offeredTestCafe(app: FastifyInstance) {
  const query = { titleId: title.id, refId: spot.id, date: request.date, arrive: '15:00', only: 'cafe' };
  const response = await app.inject({ url: '/swap', query: { ...query, exclude: title.spotIds.join(',') } });
  return swapAnswerSchema.parse(response.json()).alternatives.find(({ refId }) => refId === 'test-1');
}

export function writeLines(dir: string, lines: unknown[]) {
  const file = join(dir, 'places.jsonl');
  writeFileSync(file, lines.map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`).join(''));
  return file;
}
