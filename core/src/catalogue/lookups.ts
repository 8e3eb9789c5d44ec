import type { City, FanSpot, StarterPlace, Terminal, Title } from '../model/catalogue';
import { TOURISM_CREDIT, type Photo } from '../model/common';
import { catalogue } from './catalogue';

function lookupOf<T extends { id: string }>(records: T[]): (id: string) => T | undefined {
  const byId = new Map(records.map((record) => [record.id, record]));
  return (id) => byId.get(id);
}

export const titleById = lookupOf(catalogue.titles);
export const spotById = lookupOf(catalogue.spots);
export const cityById = lookupOf(catalogue.cities);
export const startPlaceById = lookupOf(catalogue.startPlaces);

function referenced<T>(lookup: (id: string) => T | undefined, id: string): T {
  const record = lookup(id);
  if (!record) throw new Error(`The catalogue has no record "${id}"`);
  return record;
}

export function cityOf(title: Title): City {
  return referenced(cityById, title.cityId);
}

/** Most important first. */
export function spotsOf(title: Title): FanSpot[] {
  return title.spotIds.map((id) => referenced(spotById, id));
}

/** Where a fan of this title gets off the bus. */
export function terminalOf(title: Title): Terminal {
  return title.terminal ?? cityOf(title).terminal;
}

/** The other entries of the same act: its group, its members and its releases. */
export function relatedTitles(title: Title): Title[] {
  if (!title.actId) return [];
  return catalogue.titles.filter((other) => other.actId === title.actId && other.id !== title.id);
}

export function bundledPhotos({ photoUrls, photoLicence }: FanSpot | StarterPlace): Photo[] {
  return photoUrls.map((url) => ({ url, credit: TOURISM_CREDIT, licence: photoLicence }));
}
