import type { Language } from '@kfan/core';
import { articles } from './files';
import titles from './titles.json';

export type GuideId = keyof typeof titles.en;
type Heading = { title: string; summary: string };

const headings: Partial<Record<Language, Partial<Record<GuideId, Heading>>>> = titles;

/** In reading order. */
export const GUIDE_IDS = Object.keys(titles.en) as GuideId[];

export function isGuideId(id: string): id is GuideId {
  return GUIDE_IDS.some((known) => known === id);
}

export function guideHeading(id: GuideId, language: Language): Heading {
  return headings[language]?.[id] ?? titles.en[id];
}

/** The article's Markdown, in English where the language lacks it. */
export function guideBody(id: GuideId, language: Language): string {
  const path = `./${language}/${id}.md`;
  return articles<string>(articles.keys().includes(path) ? path : `./en/${id}.md`);
}
