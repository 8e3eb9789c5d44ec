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
  const foreign = listings.flatMap(({ title, point, photo }) => {
    const [, name = title, korean = ''] = TITLE.exec(title) ?? [];
    if (!point || !name || /[가-힣]/.test(name)) return [];
    return { name, point, nameClue: nameKey(korean), photoClue: photo?.url ?? '' };
  });
  if (foreign.length === 0) return new Map();

  // Only the places that a listing points to are kept, so that memory does not grow with the store.
  const byClue = new Map(foreign.flatMap((each) => [each.nameClue, each.photoClue]).map((c) => [c, [] as Place[]]));
  for (const place of places) {
    byClue.get(nameKey(place.name))?.push(place);
    if (place.photos[0]) byClue.get(place.photos[0].url)?.push(place);
  }

  const matches = new Map<string, { name: string; rank: number }>();
  for (const { name, point, nameClue, photoClue } of foreign) {
    const nearby = (clue: string): Place[] =>
      (byClue.get(clue) ?? []).filter((place) => distanceM(place, point) <= SAME_PLACE_M);
    const named = nearby(nameClue).sort((a, b) => distanceM(a, point) - distanceM(b, point));
    const pictured = nearby(photoClue);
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
