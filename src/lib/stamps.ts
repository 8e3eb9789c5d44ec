import { idSchema, instantSchema, type Course, type StopPlace } from '@kfan/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { cards } from './cards';
import { createRecords } from './records';

const stampSchema = z.object({
  /** Also the id of its photocard. */
  id: z.uuid(),
  spotId: idSchema,
  courseId: z.uuid(),
  stampedAt: instantSchema,
  distanceM: z.int().nonnegative(),
});
export type Stamp = z.infer<typeof stampSchema>;

/** Kept apart from their courses, so that a reroll, a swap or an undone delete leaves them as they are. */
export const stamps = createRecords('stamp', stampSchema);

export function findStamp(all: Stamp[], courseId: string, spotId: string): Stamp | undefined {
  return all.find((stamp) => stamp.courseId === courseId && stamp.spotId === spotId);
}

/** Stores a stamp and its photocard, once per spot per course. On a full disk it throws and stores neither. */
export function addStamp(course: Course, { refId: spotId, names }: StopPlace, distanceM: number): Stamp {
  const earlier = findStamp(stamps.all(), course.id, spotId);
  if (earlier) return earlier;

  const stamp = { id: randomUUID(), spotId, courseId: course.id, stampedAt: new Date().toISOString(), distanceM };
  const { titleNames, cityNames } = course;
  const createdAt = stamp.stampedAt;
  cards.put({ id: stamp.id, type: 'photocard', spotId, names, titleNames, cityNames, localUris: [], createdAt });
  try {
    stamps.put(stamp);
  } catch (error) {
    cards.remove(stamp.id);
    throw error;
  }
  return stamp;
}
