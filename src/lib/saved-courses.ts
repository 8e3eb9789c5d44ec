import { courseSchema, rateTableSchema, type Course, type RateTable } from '@kfan/core';
import { z } from 'zod';
import { createRecords, type RecordList } from './records';

const PHOTOS_PER_STOP = 3;

const savedCourseSchema = z.object({
  id: z.uuid(),
  course: courseSchema,
  rate: rateTableSchema.nullable(),
  /** Each downloaded photo's path, by its address. */
  photoFiles: z.record(z.string(), z.string()),
});
export type SavedCourse = z.infer<typeof savedCourseSchema>;

export const savedCourses = createRecords('course', savedCourseSchema);

/** Enough to put the saved courses in order and to find those that lack a photo. */
const outlineSchema = savedCourseSchema.pick({ id: true, photoFiles: true }).extend({
  course: z.object({
    date: courseSchema.shape.date,
    stops: z.array(z.object({ photos: z.array(z.object({ url: z.string() })) })),
  }),
});
type CourseOutline = z.infer<typeof outlineSchema>;

export const savedOutlines: RecordList<CourseOutline> = savedCourses.outlines(outlineSchema);

/** The addresses of the photos that a saved course keeps. */
function photosToKeep(course: CourseOutline['course']): string[] {
  return [...new Set(course.stops.flatMap((stop) => stop.photos.slice(0, PHOTOS_PER_STOP).map((photo) => photo.url)))];
}

/** A course is ready for offline once this is empty. */
export function missingPhotos({ course, photoFiles }: CourseOutline): string[] {
  return photosToKeep(course).filter((url) => !photoFiles[url]);
}

/** Stores a course or an edit to it, keeping the downloads that it still shows. Throws when the disk is full. */
export function storeCourse(course: Course, rate?: RateTable): void {
  const before = savedCourses.get(course.id);
  const kept = photosToKeep(course);
  savedCourses.put({
    id: course.id,
    course: { ...course, status: 'saved', savedAt: before?.course.savedAt ?? new Date().toISOString() },
    rate: rate ?? before?.rate ?? null,
    photoFiles: Object.fromEntries(Object.entries(before?.photoFiles ?? {}).filter(([url]) => kept.includes(url))),
  });
}

/** Today's and coming courses, soonest first; then past ones, latest first. */
export function upcomingFirst(courses: CourseOutline[], today: string): CourseOutline[] {
  const byDate = [...courses].sort((a, b) => Date.parse(a.course.date) - Date.parse(b.course.date));
  const past = byDate.filter(({ course }) => course.date < today);
  return [...byDate.slice(past.length), ...past.reverse()];
}
