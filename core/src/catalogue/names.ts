import { romanize } from 'es-hangul';
import type { Language, Names } from '../model/common';

/** The text in the fan's language, or else in English, or else in Korean. */
export function pickText(names: Names, language: Language): string {
  return names[language] ?? names.en ?? names.ko ?? '';
}

/** Only whole syllables go to the library, so Latin letters, digits and brackets stay as they are. */
function romanised(korean: string): string {
  return korean.normalize('NFC').replace(/[가-힣]+/g, (word) => {
    const latin = romanize(word);
    return latin.charAt(0).toUpperCase() + latin.slice(1);
  });
}

/** Like `pickText`, but a name known only in Korean is romanised for a fan who reads another language. */
export function placeName(names: Names, language: Language): string {
  if (language === 'ko') return pickText(names, language);
  return names[language] ?? names.en ?? romanised(names.ko ?? '');
}
