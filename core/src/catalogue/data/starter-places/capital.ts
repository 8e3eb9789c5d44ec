import type { StarterPlace } from '../../../model/catalogue';

export const capitalStarterPlaces: StarterPlace[] = [];
