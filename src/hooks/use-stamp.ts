import type { Course, Stop } from '@kfan/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { checkPresence, type Absence, type Presence } from '@/lib/presence';
import { savedCourses } from '@/lib/saved-courses';
import { addStamp, findStamp, stamps, type Stamp } from '@/lib/stamps';
import { tryStoring } from '@/lib/try-storing';
import { useDrafts } from '@/store/use-drafts';
import { saveCourse } from './use-course';
import { useRecords } from './use-records';

const DEFAULT_RADIUS_M = 200;

type Stamping = { stamp?: Stamp; radiusM: number; locating: boolean; tryStamp: () => void };

/** `tryStamp` opens the new photocard if the fan is at the spot, and otherwise calls `onAbsent` with the reason. */
export function useStamp(course: Course, stop: Stop, onAbsent: (absence: Absence) => void): Stamping {
  const stamp = findStamp(useRecords(stamps), course.id, stop.refId);
  const radiusM = stop.stampRadiusM ?? DEFAULT_RADIUS_M;
  const check = useMutation({ mutationFn: () => checkPresence(stop, radiusM) });

  function settle(presence: Presence): void {
    if (presence.kind !== 'there') return onAbsent(presence);
    // The draft may have been edited while the phone looked for its position.
    if (!savedCourses.get(course.id) && !saveCourse(useDrafts.getState()[course.id] ?? course)) return;
    tryStoring(() => router.push(`/card/${addStamp(course, stop, presence.distanceM).id}`));
  }

  function tryStamp(): void {
    // A callback that is given here is dropped if the fan leaves the course first.
    if (!check.isPending) check.mutate(undefined, { onSuccess: settle });
  }

  return { stamp, radiusM, locating: check.isPending, tryStamp };
}
