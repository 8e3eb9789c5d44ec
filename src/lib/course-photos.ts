// Downloads the photos of saved courses, and removes those that no course shows any more.
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { photoAddress } from '@/services/backend-url';
import { downloadFile, listFolder, removeFile, removeFolder } from './files';
import { isOnline } from './network';
import { missingPhotos, savedCourses, savedOutlines } from './saved-courses';

export const COURSE_PHOTO_FOLDER = 'courses';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** The download under way for each course. */
export const usePhotoDownloads = create<Record<string, Promise<void> | undefined>>(() => ({}));

async function downloadPhoto(id: string, url: string): Promise<void> {
  const path = `${COURSE_PHOTO_FOLDER}/${id}/${randomUUID()}.jpg`;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), DOWNLOAD_TIMEOUT_MS);
  await downloadFile(photoAddress(url), path, abort.signal).finally(() => clearTimeout(timer));
  // The course may have been edited or deleted meanwhile.
  const saved = savedCourses.get(id);
  if (saved) savedCourses.put({ ...saved, photoFiles: { ...saved.photoFiles, [url]: path } });
  else await removeFile(path);
}

async function matchFilesToCourse(id: string): Promise<void> {
  const folder = `${COURSE_PHOTO_FOLDER}/${id}`;
  const files = (await listFolder(folder)).map((name) => `${folder}/${name}`);
  const saved = savedCourses.get(id);
  if (!saved) return;
  const shown = Object.values(saved.photoFiles);
  await Promise.allSettled([
    ...files.filter((path) => !shown.includes(path)).map(removeFile),
    ...(isOnline() ? missingPhotos(saved) : []).map((url) => downloadPhoto(id, url)),
  ]);
}

/** Never rejects: a photo that fails stays missing, and is tried again on the next call. */
export async function downloadCoursePhotos(id: string): Promise<void> {
  const earlier = usePhotoDownloads.getState()[id] ?? Promise.resolve();
  const download = earlier.then(() => matchFilesToCourse(id)).catch(() => {});
  usePhotoDownloads.setState({ [id]: download });
  await download;
  if (usePhotoDownloads.getState()[id] === download) usePhotoDownloads.setState({ [id]: undefined });
}

export async function retryMissingPhotos(): Promise<void> {
  for (const saved of savedOutlines.all()) {
    if (missingPhotos(saved).length > 0) await downloadCoursePhotos(saved.id);
  }
}

/** Deleting a course leaves its photos for Undo, so this runs at launch. */
export async function removeDeletedCoursePhotos(): Promise<void> {
  const folders = await listFolder(COURSE_PHOTO_FOLDER);
  const ids = savedCourses.ids();
  await Promise.all(
    folders.filter((id) => !ids.includes(id)).map((id) => removeFolder(`${COURSE_PHOTO_FOLDER}/${id}`)),
  );
}
