import type { StarterPlace } from '../../../model/catalogue';
import { gangwonStarterPlaces } from './gangwon';
import { gyeonggiStarterPlaces } from './gyeonggi';
import { seoulCentralStarterPlaces } from './seoul-central';
import { seoulNorthStarterPlaces } from './seoul-north';
import { seoulSouthStarterPlaces } from './seoul-south';

/** Seoul, Incheon, Gyeonggi and Gangwon. Model-selected from Korea Tourism Organization data. */
export const capitalStarterPlaces: StarterPlace[] = [
  ...gangwonStarterPlaces,
  ...gyeonggiStarterPlaces,
  ...seoulNorthStarterPlaces,
  ...seoulCentralStarterPlaces,
  ...seoulSouthStarterPlaces,
];
