import type { Photo } from '@kfan/core';
import type { Photocard } from './cards';
import { usePhotoDownloads } from './course-photos';
import { savedCourses } from './saved-courses';
import { stamps } from './stamps';
import { within } from './within';

/** Stamping a draft has only just started its downloads. After this long, the card does without. */
const DOWNLOAD_WAIT_MS = 5000;

export type CardPhoto = { photo: Photo; path: string };

/** The first of the spot's downloaded photos whose licence allows it to be altered, if there is one. */
export async function findCardPhoto({ id, spotId }: Photocard): Promise<CardPhoto | null> {
  const courseId = stamps.get(id)?.courseId;
  if (!courseId) return null;
  const stop = savedCourses.get(courseId)?.course.stops.find(({ refId }) => refId === spotId);
  const alterable = stop?.photos.filter(({ licence }) => licence === 'Type1') ?? [];

  const downloaded = (): CardPhoto | undefined =>
    alterable.flatMap((photo) => {
      const path = savedCourses.get(courseId)?.photoFiles[photo.url];
      return path ? { photo, path } : [];
    })[0];

  const download = usePhotoDownloads.getState()[courseId];
  if (download && alterable.length > 0 && !downloaded()) await within(DOWNLOAD_WAIT_MS, download);
  return downloaded() ?? null;
}
