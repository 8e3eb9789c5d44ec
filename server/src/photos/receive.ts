import { Refusal, spotById, type PhotoFields } from '@kfan/core';
import type { PhotoStore } from '../store/photos';

export const MAX_PENDING = 1000;
export const MAX_PENDING_PER_INSTALL = 50;

function checkRoom(store: PhotoStore, installId: string): void {
  const { all, fromInstall } = store.countPending(installId);
  if (fromInstall >= MAX_PENDING_PER_INSTALL) {
    const message = `${MAX_PENDING_PER_INSTALL} photos from this installId are waiting for review. Send more later.`;
    throw new Refusal({ code: 'tooManyRequests', field: 'installId', message });
  }
  if (all >= MAX_PENDING) {
    throw new Refusal({ code: 'queueFull', message: `${MAX_PENDING} photos are waiting for review. Try again later.` });
  }
}

/** Queues a photo for review. An id that was seen before, whatever became of it, stores nothing. */
export async function receivePhoto(store: PhotoStore, sent: PhotoFields & { photo: Buffer }, now: Date): Promise<void> {
  const { spotId, photo } = sent;
  const id = sent.id.toLowerCase();
  const installId = sent.installId.toLowerCase();
  if (!spotById(spotId)) {
    throw new Refusal({ code: 'unknownId', field: 'spotId', message: 'spotId is not a fan spot of the catalogue.' });
  }
  if (store.find(id)) return;
  checkRoom(store, installId);

  // Loaded on first use: the image library is slow to start, and most processes never need it.
  const { reencode } = await import('./reencode');
  const jpeg = await reencode(photo);

  // Other uploads may have landed while this one was decoded.
  if (store.find(id)) return;
  checkRoom(store, installId);
  store.add({ id, installId, spotId, jpeg, receivedAt: now.toISOString() });
}
