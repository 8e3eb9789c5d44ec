import type { StarterPlace } from '../../../model/catalogue';

export const regionalStarterPlaces: StarterPlace[] = [];
