import type { Point } from '@kfan/core';
import { Platform } from 'react-native';

/** The system's own link to a pin, which opens in the phone's map app. */
export function mapLink({ lat, lng }: Point, label: string): string {
  // In a geo: link, brackets end the label.
  const text = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios' ? `maps://?ll=${lat},${lng}&q=${text}` : `geo:${lat},${lng}?q=${lat},${lng}(${text})`;
}
