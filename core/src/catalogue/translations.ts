import type { Language, Names } from '../model/common';
import de from './data/translations/de.json';
import es from './data/translations/es.json';
import fr from './data/translations/fr.json';
import id from './data/translations/id.json';
import ja from './data/translations/ja.json';
import ru from './data/translations/ru.json';
import th from './data/translations/th.json';
import vi from './data/translations/vi.json';
import zhHans from './data/translations/zh-Hans.json';
import zhHant from './data/translations/zh-Hant.json';

/** The catalogue's texts in one language, by record id. */
export interface Translation {
  titles: Record<string, string>;
  cities: Record<string, string>;
  startPlaces: Record<string, string>;
  spots: Record<string, { name?: string; note?: string }>;
}

/** English and Korean stand in the records themselves. */
export const translations: Record<Exclude<Language, 'en' | 'ko'>, Translation> = {
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  es,
  fr,
  de,
  ru,
  th,
  vi,
  id,
};

const translationEntries = Object.entries(translations) as [Language, Translation][];

/** `own` plus the text that `read` finds in each language. */
export function translated(own: Names, read: (translation: Translation) => string | undefined): Names {
  const names = { ...own };
  for (const [language, translation] of translationEntries) {
    const text = read(translation);
    if (text) names[language] = text;
  }
  return names;
}
