import { catalogue, cityById, cityOf } from '../catalogue';
import type { StartPlace, Title } from '../model/catalogue';
import { createMatcher } from './matcher';

type Matcher<T> = (query: string) => T[];

let titles: Matcher<Title> | undefined;
let startPlaces: Matcher<StartPlace> | undefined;

const isBlank = (query: string): boolean => query.trim() === '';

function titleMatcher(): Matcher<Title> {
  return (titles ??= createMatcher(catalogue.titles, (title) => ({
    names: Object.values(title.names),
    aliases: title.aliases,
    places: Object.values(cityOf(title).names),
  })));
}

/** Builds the index that the first search would otherwise wait for. */
export function prepareTitleSearch(): void {
  titleMatcher();
}

/** Titles by name in any language, alias or city, best first. A blank query gives them all. */
export function searchTitles(query: string): Title[] {
  return isBlank(query) ? catalogue.titles : titleMatcher()(query);
}

export function searchStartPlaces(query: string): StartPlace[] {
  if (isBlank(query)) return catalogue.startPlaces;
  startPlaces ??= createMatcher(catalogue.startPlaces, (place) => ({
    names: Object.values(place.names),
    aliases: place.aliases,
    places: Object.values(cityById(place.cityId ?? '')?.names ?? {}),
  }));
  return startPlaces(query);
}
