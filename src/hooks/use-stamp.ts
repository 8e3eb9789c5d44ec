import type { StopPlace } from '@kfan/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { checkPresence, type Absence, type Presence } from '@/lib/presence';
import { savedCourses } from '@/lib/saved-courses';
import { addStamp, findStamp, stamps, type Stamp } from '@/lib/stamps';
import { tryStoring } from '@/lib/try-storing';
import { latestCourse, saveCourse } from './use-course';
import { useRecords } from './use-records';

const DEFAULT_RADIUS_M = 200;

type Stamping = { stamp?: Stamp; radiusM: number; locating: boolean; tryStamp: () => void };

/** `tryStamp` opens the new photocard if the fan is at the spot, and otherwise calls `onAbsent` with the reason. */
export function useStamp(courseId: string, spot: StopPlace, onAbsent: (absence: Absence) => void): Stamping {
  const stamp = findStamp(useRecords(stamps), courseId, spot.refId);
  const radiusM = spot.stampRadiusM ?? DEFAULT_RADIUS_M;
  const check = useMutation({ mutationFn: () => checkPresence(spot, radiusM) });

  function settle(presence: Presence): void {
    if (presence.kind !== 'there') return onAbsent(presence);
    // The draft may have been edited while the phone looked for its position.
    const course = latestCourse(courseId);
    if (!course || (!savedCourses.get(courseId) && !saveCourse(course))) return;
    tryStoring(() => router.push(`/card/${addStamp(course, spot, presence.distanceM).id}`));
  }

  function tryStamp(): void {
    // A callback that is given here is dropped if the fan leaves the course first.
    if (!check.isPending) check.mutate(undefined, { onSuccess: settle });
  }

  return { stamp, radiusM, locating: check.isPending, tryStamp };
}
