import { languageSchema, type Language } from '@kfan/core';
import { getLocales } from 'expo-localization';

/** Our language for a BCP 47 tag, if we have one. */
export function languageOfTag(tag: string): Language | undefined {
  const [base = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  if (base === 'zh') {
    const traditional = !rest.includes('hans') && ['hant', 'tw', 'hk', 'mo'].some((part) => rest.includes(part));
    return traditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Android before 15 reports Indonesian by its former code.
  return languageSchema.safeParse(base === 'in' ? 'id' : base).data;
}

/** The first of the device's languages that we have, or English. */
export function deviceLanguage(): Language {
  return getLocales().flatMap((locale) => languageOfTag(locale.languageTag) ?? [])[0] ?? 'en';
}
