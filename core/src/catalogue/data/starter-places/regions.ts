import type { StarterPlace } from '../../../model/catalogue';
import { busanStarterPlaces } from './busan';
import { centralStarterPlaces } from './central';
import { gyeongsangStarterPlaces } from './gyeongsang';
import { jejuStarterPlaces } from './jeju';
import { jeollaStarterPlaces } from './jeolla';

/** Starter places of the centre, the south and Jeju, model-selected from Korea Tourism Organization data. */
export const regionalStarterPlaces: StarterPlace[] = [
  ...busanStarterPlaces,
  ...centralStarterPlaces,
  ...gyeongsangStarterPlaces,
  ...jejuStarterPlaces,
  ...jeollaStarterPlaces,
];
