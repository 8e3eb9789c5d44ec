import { distanceM, type Place } from '@kfan/core';
import { fetchTranslations, TOURISM_SERVICES, type Listing, type TourismLanguage } from '../sources/tourism';
import { amend, type SyncContext } from './context';
import type { Step } from './steps';

const SAME_PLACE_M = 1000;

/** `Gyeongpodae Pavilion (강릉 경포대)`, in brackets of either width. The Korean name may hold brackets of its own. */
const TITLE = /^(.*?)\s*[(（]([^(（]*[가-힣].*)[)）]$/;

export const FOREIGN_LANGUAGES = (Object.keys(TOURISM_SERVICES) as TourismLanguage[]).filter((code) => code !== 'ko');

function nameKey(korean: string): string {
  return korean.normalize('NFKC').replace(/\s/g, '');
}

/** The foreign name of each place that has one. Ids differ by language, so a Korean name or a photo links them. */
export function matchNames(places: Iterable<Place>, listings: Listing[]): Map<string, string> {
  const byClue = new Map<string, Place[]>();
  for (const place of places) {
    for (const clue of [nameKey(place.name), ...place.photos.slice(0, 1).map((photo) => photo.url)]) {
      byClue.set(clue, [...(byClue.get(clue) ?? []), place]);
    }
  }

  const matches = new Map<string, { name: string; rank: number }>();
  for (const { title, point, photo } of listings) {
    const [, name = title, korean = ''] = TITLE.exec(title) ?? [];
    if (!point || !name || /[가-힣]/.test(name)) continue;
    const nearby = (clue: string): Place[] =>
      (byClue.get(clue) ?? []).filter((place) => distanceM(place, point) <= SAME_PLACE_M);
    const named = nearby(nameKey(korean)).sort((a, b) => distanceM(a, point) - distanceM(b, point));
    const pictured = nearby(photo?.url ?? '');
    // A photo that two places share tells neither apart, and a name outranks a photo.
    const place = named[0] ?? (pictured.length === 1 ? pictured[0] : undefined);
    if (!place) continue;
    const rank = distanceM(place, point) + (named[0] ? 0 : SAME_PLACE_M);
    if (rank < (matches.get(place.contentId)?.rank ?? Infinity)) matches.set(place.contentId, { name, rank });
  }
  return new Map([...matches].map(([contentId, { name }]) => [contentId, name]));
}

export function nameStep({ store, gateway, today }: SyncContext, language: TourismLanguage): Step {
  return {
    id: `names ${language}`,
    version: today,
    async fetch() {
      const listings = await fetchTranslations(gateway, language);
      const names = matchNames(store.all(), listings);
      return () => {
        for (const [id, name] of names) amend(store, id, (place) => ({ names: { ...place.names, [language]: name } }));
      };
    },
  };
}
