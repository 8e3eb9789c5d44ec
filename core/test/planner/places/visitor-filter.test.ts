import { expect, it } from 'vitest';
import { appealOf, isAcrossWater, isMuseum } from '../../../src/planner/places/visitor-filter';
import { filler } from '../support/world';

const sight = (name: string, more = {}) => filler('sight', 'id', 0, { name, names: {}, ...more });

it.each(['경복궁', '종묘', '국립중앙박물관', '감천문화마을', '협재해수욕장', '광장시장', '덕수궁 돌담길'])(
  'wants %s',
  (name) => {
    expect(appealOf(sight(name))).toBe('wanted');
  },
);

it.each(['현풍향교', '신흥사(영천)', '한산사지삼층석탑'])('takes %s as of minor interest', (name) => {
  expect(appealOf(sight(name))).toBe('minor');
});

it.each([
  ...['정약용도서관', '남양주문화원', '부천시민운동장', '덕산온천', '인왕산', '새별오름', '비양도', '밤섬'],
  ...['풍각장 (1, 6일)', '[대부해솔길] 바닷길', '반포대교 달빛무지개분수', '전기필불망비', '어린이박물관'],
])('does not want %s, even with an English name', (name) => {
  expect(appealOf(sight(name, { names: { en: 'Translated' } }))).toBe('unwanted');
});

it('goes by type and category where the name says nothing', () => {
  expect(appealOf(sight('바다공원', { contentTypeId: '28' }))).toBe('unwanted');
  expect(appealOf(sight('바다공원', { cat3: 'A01011300' }))).toBe('unwanted');
  expect(appealOf(sight('헤븐온어스'))).toBe('unwanted');
  expect(appealOf(sight('헤븐온어스', { cat3: 'A02060100' }))).toBe('wanted');
});

it('wants restaurants, but not bars and wedding buffets', () => {
  const appeal = (name: string) => appealOf(filler('restaurant', 'id', 0, { name }));
  expect(['초량밀면', '바다포차', '행복웨딩뷔페'].map(appeal)).toEqual(['wanted', 'unwanted', 'unwanted']);
});

it('knows an island by its address, not by a name that boasts of it', () => {
  expect(isAcrossWater({ address: '강원특별자치도 춘천시 남산면 남이섬길 1' })).toBe(true);
  expect(isAcrossWater({ address: '경기도 가평군 북한강변로 1045' })).toBe(false);
  expect(isAcrossWater({ address: null })).toBe(false);
});

it('knows a museum by its name or category', () => {
  expect([sight('부산박물관'), sight('리움', { cat3: 'A02060500' }), sight('서울숲')].map(isMuseum)).toEqual([
    true,
    true,
    false,
  ]);
});
