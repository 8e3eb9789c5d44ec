import { FAN_CREDIT, type Photo, type StopPlace } from '@kfan/core';
import { secureUrl } from '../sources/tourism';
import type { PhotoStore } from '../store/photos';

/**
 * A stop with its strip as a phone gets it: addresses that it can load, and a spot's newest approved photos right
 * behind the first public one, since a saved course keeps only three.
 */
export function withPhotoStrip<T extends StopPlace>(stop: T, store: PhotoStore): T {
  const published = stop.photos.map((photo) => ({ ...photo, url: secureUrl(photo.url) }));
  const approved = stop.refType === 'fanspot' ? store.approvedAt(stop.refId) : [];
  const fans = approved.map((id): Photo => ({ url: `/photos/${id}`, credit: FAN_CREDIT, licence: null }));
  return { ...stop, photos: published.toSpliced(1, 0, ...fans) };
}
