/** Hands the planner's inputs to the checker in the checker's own form. */
import { catalogue, spotsOf, type FanSpot, type Place, type PlaceIndex, type Title } from '../../../src';
import { isMuseum } from '../../../src/planner/places/visitor-filter';
import { metres, type Site } from './rulebook';

export const spotSite = (spot: FanSpot): Site => ({ ...spot, kind: 'fanspot', name: spot.names.ko ?? '' });

export const fillerSite = (place: Place): Site => ({
  ...place,
  id: place.contentId,
  venue: isMuseum(place) ? 'museum' : undefined,
});

/** Each title's fan spots and the fillers within 5 km of one, found by a plain scan and not through the spatial index. */
export function sitesByTitle(stored: Place[], index: PlaceIndex): (title: Title) => Site[] {
  const ids = new Set([...stored, ...catalogue.starterPlaces].map(({ contentId }) => contentId));
  const fillers = [...ids].flatMap((id) => index.byId(id)?.place ?? []);
  const scan = (title: Title): Site[] => {
    const spots = spotsOf(title);
    const isNear = (place: Place) => spots.some((s) => Math.abs(s.lat - place.lat) < 0.05 && metres(s, place) <= 5000);
    return [...spots.map(spotSite), ...fillers.filter(isNear).map(fillerSite)];
  };
  const all = new Map(catalogue.titles.map((title) => [title, scan(title)]));
  return (title) => all.get(title)!;
}
