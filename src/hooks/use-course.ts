import type { Course, Photo } from '@kfan/core';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { downloadCoursePhotos } from '@/lib/course-photos';
import { savedCourses, storeCourse, type SavedCourse } from '@/lib/saved-courses';
import { tryStoring } from '@/lib/try-storing';
import { setDraft, useDrafts } from '@/store/use-drafts';
import { knownRate } from './use-rate';
import { useRecord } from './use-records';

/** A course by id, saved or draft. */
export function useCourse(id: string): { course?: Course; saved?: SavedCourse } {
  const saved = useRecord(savedCourses, id);
  const draft = useDrafts((drafts) => drafts[id]);
  return { course: saved?.course ?? draft, saved };
}

/** The course with every edit so far, which a screen may not have drawn yet. Edits and saves start from it. */
export function latestCourse(id: string): Course | undefined {
  return savedCourses.get(id)?.course ?? useDrafts.getState()[id];
}

/** The downloaded copies of some of a course's photos. It changes only when one of those does. */
export function usePhotoFiles(courseId: string, photos: Photo[]): SavedCourse['photoFiles'] {
  const pick = useShallow((files: SavedCourse['photoFiles'] = {}) =>
    Object.fromEntries(Object.entries(files).filter(([url]) => photos.some((photo) => photo.url === url))),
  );
  return useSyncExternalStore(savedCourses.subscribe, () => pick(savedCourses.get(courseId)?.photoFiles));
}

/** Stores the course, then fetches its photos. On a full disk it tells the fan, changes nothing and answers false. */
export function saveCourse(course: Course): boolean {
  if (!tryStoring(() => storeCourse(course, knownRate()))) return false;
  useDrafts.setState({ [course.id]: undefined });
  void downloadCoursePhotos(course.id);
  return true;
}

/** Replaces a course with its edit, wherever it is kept. False if it could not be stored. */
export function updateCourse(course: Course): boolean {
  if (savedCourses.get(course.id)) return saveCourse(course);
  setDraft(course);
  return true;
}
