import type { Photo } from '@kfan/core';
import { secureUrl } from '../sources/tourism';

/** Each photo once. Where a photo is repeated, a known licence is kept. */
export function distinctPhotos(photos: Photo[]): Photo[] {
  const byUrl = new Map<string, Photo>();
  for (const photo of photos) {
    const url = secureUrl(photo.url);
    if (!byUrl.get(url)?.licence) byUrl.set(url, { ...photo, url });
  }
  return [...byUrl.values()];
}
