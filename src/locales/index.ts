// Hermes has no Intl.PluralRules, which i18next picks plural forms with.
import 'intl-pluralrules';
import type { Language } from '@kfan/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguage } from '@/lib/device-language';
import { useSettings } from '@/store/use-settings';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import id from './id.json';
import ja from './ja.json';
import ko from './ko.json';
import ru from './ru.json';
import th from './th.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const texts: Record<Language, object> = {
  en,
  ko,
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

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  ru: 'Русский',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: useSettings.getState().language ?? deviceLanguage(),
  fallbackLng: ['en', 'ko'],
  resources: Object.fromEntries(Object.entries(texts).map(([language, translation]) => [language, { translation }])),
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

useSettings.subscribe(({ language }) => {
  if (language && language !== i18n.language) void i18n.changeLanguage(language);
});
