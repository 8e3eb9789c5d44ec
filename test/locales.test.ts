import { LANGUAGES } from '@kfan/core';
import { languageOfTag } from '@/lib/device-language';
import { createFormat } from '@/lib/format';
import { i18n } from '@/locales';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsOf = (language) => Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation')));
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const formatIn = (language, units = 'km') => createFormat(i18n.getFixedT(language), language, units);
const english = textsOf('en');
const englishOf = (key) => english[key.replace(PLURAL, '_other')];

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language);

  test('has every key, with the plural forms of the language and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const keys = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(keys)].sort());
  });

  test('keeps every placeholder, and has no empty text', () => {
    const wrong = Object.entries(texts).filter(
      ([key, text]) => text.trim() === '' || placeholders(text).join() !== placeholders(englishOf(key)).join(),
    );
    expect(wrong).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s leaves no sentence in English', (language) => {
  const copied = Object.entries(textsOf(language)).filter(
    ([key, text]) => text.endsWith('.') && text === englishOf(key),
  );
  expect(copied).toEqual([]);
});

test('a missing text falls back to English, then Korean', () => {
  i18n.addResource('en', 'extra', 'both', 'English');
  i18n.addResources('ko', 'extra', { both: '한국어', koreanOnly: '한국어만' });
  expect(['both', 'koreanOnly'].map((key) => i18n.t(key, { lng: 'th', ns: 'extra' }))).toEqual(['English', '한국어만']);
});

test('plural forms are chosen on an engine with no Intl.PluralRules, like Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const t = jest.requireActual('@/locales').i18n.getFixedT('ru');
      const ru = textsOf('ru');
      for (const [count, form] of [
        [21, 'one'],
        [3, 'few'],
        [5, 'many'],
      ]) {
        expect(t('course.stops', { count })).toBe(ru[`course.stops_${form}`].replace('{{count}}', count));
      }
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['es-419', 'es'],
  ['in-ID', 'id'],
  ['pt-BR', undefined],
])('the device language %s means %s', (tag, language) => {
  expect(languageOfTag(tag)).toBe(language);
});

test('dates, durations, distances and names follow the language and units', () => {
  const en = formatIn('en');
  expect([en.date('2027-01-07'), formatIn('de').date('2027-01-07')]).toEqual(['Thu, Jan 7', 'Do., 7. Jan.']);
  expect(en.instant('2027-01-06T15:30:00Z')).toBe('Thu, Jan 7, 00:30 Korea time');
  expect([45, 60, 135].map(en.duration)).toEqual(['45 min', '1 h', '2 h 15 min']);
  expect([1000, 2840].map(en.distance)).toEqual(['1000 m', '2.8 km']);
  expect([100, 1000].map(formatIn('en', 'mi').distance)).toEqual(['328 ft', '0.6 mi']);
  expect(formatIn('de').distance(2840)).toMatch(/^2,8/);
  expect([en.name({ ko: '강릉' }), en.korean({ ko: '강릉' })]).toEqual(['Gangneung', '강릉']);
  expect(formatIn('ko').korean({ ko: '강릉', en: 'Gangneung' })).toBeUndefined();
});
