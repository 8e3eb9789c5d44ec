import type { Course } from '@kfan/core';
import { create } from 'zustand';

/** Courses that were built but not saved, by id. They last until the app closes. */
export const useDrafts = create<Record<string, Course | undefined>>(() => ({}));

export function setDraft(course: Course): void {
  useDrafts.setState({ [course.id]: course });
}
