import type { Catalogue } from '../model/catalogue';
import { cities } from './data/cities';
import { chungcheongSpots } from './data/spots/chungcheong';
import { gangwonSpots } from './data/spots/gangwon';
import { gyeonggiSpots } from './data/spots/gyeonggi';
import { gyeongsangSpots } from './data/spots/gyeongsang';
import { jejuSpots } from './data/spots/jeju';
import { jeollaSpots } from './data/spots/jeolla';
import { seoulSpots } from './data/spots/seoul';
import { startPlaces } from './data/start-places';
import { capitalStarterPlaces } from './data/starter-places/capital';
import { regionalStarterPlaces } from './data/starter-places/regions';
import { titles } from './data/titles';
import { translated } from './translations';

const spots = [
  ...seoulSpots,
  ...gyeonggiSpots,
  ...gangwonSpots,
  ...chungcheongSpots,
  ...jeollaSpots,
  ...gyeongsangSpots,
  ...jejuSpots,
];

/** Everything bundled, in twelve languages. The tests check it against its schema, which spares the phone's start-up. */
export const catalogue: Catalogue = {
  titles: titles.map((title) => ({ ...title, names: translated(title.names, (texts) => texts.titles[title.id]) })),
  spots: spots.map((spot) => ({
    ...spot,
    names: translated(spot.names, (texts) => texts.spots[spot.id]?.name),
    note: translated(spot.note, (texts) => texts.spots[spot.id]?.note),
  })),
  cities: cities.map((city) => ({ ...city, names: translated(city.names, (texts) => texts.cities[city.id]) })),
  startPlaces: startPlaces.map((place) => ({
    ...place,
    names: translated(place.names, (texts) => texts.startPlaces[place.id] ?? texts.cities[place.id]),
  })),
  starterPlaces: [...capitalStarterPlaces, ...regionalStarterPlaces],
};
