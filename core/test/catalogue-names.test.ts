import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pickText, placeName } from '../src/catalogue';

describe('pickText', () => {
  it("takes the fan's language, then English, then Korean", () => {
    expect(pickText({ ja: 'ソウル', en: 'Seoul', ko: '서울' }, 'ja')).toBe('ソウル');
    expect(pickText({ en: 'Seoul', ko: '서울' }, 'ja')).toBe('Seoul');
    expect(pickText({ ko: '서울' }, 'ja')).toBe('서울');
  });
});

describe('placeName', () => {
  it('prefers a real name to a romanised one', () => {
    expect(placeName({ en: 'Nami Island', ko: '남이섬' }, 'th')).toBe('Nami Island');
  });

  it('leaves Korean for a Korean reader', () => {
    expect(placeName({ en: 'Nami Island', ko: '남이섬' }, 'ko')).toBe('남이섬');
  });

  it.each([
    ['경복궁', 'Gyeongbokgung'],
    ['강릉 중앙시장', 'Gangneung Jungangsijang'],
    ['CU 종로점 (2층)', 'CU Jongnojeom (2Cheung)'],
    ['화홍문(華虹門)', 'Hwahongmun(華虹門)'],
    ['남이섬'.normalize('NFD'), 'Namiseom'],
  ])('romanises %s', (ko, expected) => {
    expect(placeName({ ko }, 'en')).toBe(expected);
  });

  it('leaves no Korean syllable in any name', () => {
    const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
    const name = fc.string({ unit: fc.oneof(syllable, syllable, fc.constantFrom(...'aZ7 ()[]·&ㅋㅏ')) });
    fc.assert(
      fc.property(name, (ko) => !/[가-힣]/.test(placeName({ ko }, 'en'))),
      { seed: 1, numRuns: 2000 },
    );
  });
});
