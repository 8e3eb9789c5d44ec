import { expect, it } from 'vitest';
import { areTwins, isSpotItself } from '../../../src/planner/places/same-place';
import { filler, spot } from '../support/world';

const island = spot('nami', 0, { names: { ko: '남이섬' }, contentId: '7' });

it.each([
  ['sight', '7', '다른 이름', 4000, true],
  ['sight', '8', '다른 이름', 100, true],
  ['sight', '8', '다른 이름', 101, false],
  ['sight', '8', '남이섬 노래박물관', 1100, true],
  ['sight', '8', '남이섬 노래박물관', 1101, false],
  ['restaurant', '8', '남이섬 닭갈비', 50, false],
] as const)('a %s with id %s named %s, %i m off, is the fan spot: %s', (kind, id, name, metres, expected) => {
  expect(isSpotItself(filler(kind, id, 0, { name }), island, metres)).toBe(expected);
});

it('knows a fan cafe under another id', () => {
  const cafe = spot('cafe', 0, { names: { ko: '카페 몽테드' }, venue: 'cafe' });
  expect(isSpotItself(filler('cafe', '8', 0, { name: '몽테드' }), cafe, 20)).toBe(true);
});

it.each([
  ['sight', '경복궁', '경복궁 경회루', 400, true],
  ['sight', '설악해변', '설악해수욕장', 200, true],
  ['sight', '남산공원(서울)', '남산공원 팔각정', 500, true],
  ['sight', '대한문', '덕수궁', 20, true],
  ['sight', '윤동주문학관', '창의문', 80, false],
  ['cafe', '스윙까페&베이커리', '남이섬 스윙까페 & 베이커리', 10, true],
  ['cafe', '성심당', '성심당 대전역점', 900, false],
] as const)('%s: %s and %s, %i m apart, are one place: %s', (kind, first, second, metres, expected) => {
  expect(areTwins(filler(kind, '1', 0, { name: first }), filler(kind, '2', metres, { name: second }))).toBe(expected);
});
