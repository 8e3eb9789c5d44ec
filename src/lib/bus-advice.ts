// Whether the buses fit the day: one that gets there in time, and one that still runs at the end.
import { dayTotals, inKorea, MINUTES_PER_DAY, toClock, toMinutes, type Course } from '@kfan/core';
import { startTimeFrom } from './day-choices';

/** A time before this belongs to the night after the day. */
const NIGHT_ENDS = '04:00';

const minutesOfDay = (clock: string): number => toMinutes(clock) + (clock < NIGHT_ENDS ? MINUTES_PER_DAY : 0);

/** Set when no bus gets the fan to the first stop in time. `startTime` is the earliest start that one does reach. */
export function lateArrival(course: Course, now: Date): { arrival: string; startTime?: string } | undefined {
  const korea = inKorea(now);
  // A fan who is still planning today has missed the earlier buses. One with a saved course may be on board.
  const setsOut = course.status === 'draft' && course.date === korea.date ? korea.minutes : 0;
  const arrivals = course.buses.flatMap(({ firstDep, firstArr }) => {
    if (firstArr === null) return [];
    const departs = minutesOfDay(firstDep);
    return Math.max(departs, setsOut) + ((toMinutes(firstArr) - departs + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY);
  });
  if (arrivals.length === 0) return undefined;
  const first = Math.min(...arrivals);
  const atFirstStop = first + course.fromTerminalMin;
  if (atFirstStop <= toMinutes(course.stops[0]?.arrive ?? course.startTime)) return undefined;
  return { arrival: toClock(first), startTime: startTimeFrom(atFirstStop) };
}

/** Set when the fan would be back at the terminal after the last bus has left. */
export function missedLastBus(course: Course): { last: string; time: string } | undefined {
  if (course.busesBack.length === 0) return undefined;
  const last = Math.max(...course.busesBack.map(({ lastDep }) => minutesOfDay(lastDep)));
  const atTerminal = minutesOfDay(dayTotals(course).endTime) + course.toTerminalMin;
  return atTerminal > last ? { last: toClock(last), time: toClock(atTerminal) } : undefined;
}
