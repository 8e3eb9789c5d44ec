import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pickText, spotById } from '@kfan/core';
import { createPhotoStore, type PhotoEntry, type PhotoStore } from '../store/photos';
import { saveFile } from './files';
import { withDatabase } from './with-database';

function describe({ id, spotId, receivedAt }: PhotoEntry): string {
  const spot = spotById(spotId);
  return `${id}  ${receivedAt}  ${spotId}${spot ? `  ${pickText(spot.names, 'en')}` : ''}`;
}

function findPhoto(store: PhotoStore, id: string): PhotoEntry {
  const photo = store.find(id.trim().toLowerCase());
  if (!photo) throw new Error(`No photo has the id "${id}". "kfan photos list" shows those waiting.`);
  return photo;
}

function checkKept({ id, status }: PhotoEntry): void {
  if (status === 'rejected') throw new Error(`Photo ${id} was rejected, and its image is deleted.`);
}

export async function list({ approved, json }: { approved?: boolean; json?: boolean }): Promise<void> {
  const photos = await withDatabase((db) => createPhotoStore(db).list(approved ? 'approved' : 'pending'));
  const none = approved ? 'No photos are published.' : 'No photos are waiting for review.';
  console.log(json ? JSON.stringify(photos, null, 2) : photos.map(describe).join('\n') || none);
}

export async function show(id: string, { out }: { out?: string }): Promise<void> {
  await withDatabase(async (db) => {
    const store = createPhotoStore(db);
    const photo = findPhoto(store, id);
    checkKept(photo);
    const jpeg = store.jpeg(photo.id, photo.status)!;
    const file = out ?? join(await mkdtemp(join(tmpdir(), 'kfan-photo-')), `${photo.id}.jpg`);
    await saveFile(file, jpeg, db);
    console.log(`${describe(photo)}\nStatus: ${photo.status}\nImage: ${file}`);
  });
}

export async function approve(id: string): Promise<void> {
  await withDatabase((db) => {
    const store = createPhotoStore(db);
    const photo = findPhoto(store, id);
    checkKept(photo);
    store.approve(photo.id);
    console.log(`Approved ${photo.id}. It now shows on ${photo.spotId}.`);
  });
}

export async function reject(id: string): Promise<void> {
  await withDatabase((db) => {
    const store = createPhotoStore(db);
    const photo = findPhoto(store, id);
    store.reject(photo.id);
    console.log(`Rejected ${photo.id}. Its image is deleted.`);
  });
}
