import { dayTotals, distanceM, isLastFanSpot, spotsOf, SWAP_REACH_M, swapStop, titleById, toMinutes } from '@kfan/core';
import type { Alternative, Course, Stop } from '@kfan/core';

/** False for a last fan spot with none of its title's others in reach. The catalogue tells us so, even offline. */
export function canSwap(course: Course, stop: Stop): boolean {
  if (!isLastFanSpot(course, stop.order)) return true;
  const title = titleById(course.titleId);
  return (title ? spotsOf(title) : []).some((spot) => spot.id !== stop.refId && distanceM(spot, stop) <= SWAP_REACH_M);
}

/** What a swap would do: the course after it, how much later the day would end, and the doors that it would shut. */
export function swapEffect(
  course: Course,
  order: number,
  alternative: Alternative,
): { swapped: Course; laterMin: number; closes: Stop[] } {
  const swapped = swapStop(course, order, alternative);
  const end = (day: Course): number => toMinutes(dayTotals(day).endTime);
  return {
    swapped,
    laterMin: end(swapped) - end(course),
    closes: swapped.stops.filter(
      (stop, index) => stop.closed && (stop.order === order || !course.stops[index]?.closed),
    ),
  };
}
