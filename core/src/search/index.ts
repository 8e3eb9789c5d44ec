import { catalogue, cityById, cityOf } from '../catalogue';
import type { StartPlace, Title } from '../model/catalogue';
import { createMatcher } from './matcher';

let titles: ((query: string) => Title[]) | undefined;
let startPlaces: ((query: string) => StartPlace[]) | undefined;

/** Titles by name in any language, alias or city, best first. A blank query gives them all. */
export function searchTitles(query: string): Title[] {
  titles ??= createMatcher(catalogue.titles, (title) => ({
    names: Object.values(title.names),
    aliases: title.aliases,
    places: Object.values(cityOf(title).names),
  }));
  return titles(query);
}

export function searchStartPlaces(query: string): StartPlace[] {
  startPlaces ??= createMatcher(catalogue.startPlaces, (place) => ({
    names: Object.values(place.names),
    aliases: place.aliases,
    places: Object.values(cityById(place.cityId ?? '')?.names ?? {}),
  }));
  return startPlaces(query);
}
