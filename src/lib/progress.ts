import { inKorea, toMinutes, type Day } from '@kfan/core';

export type Progress = { order: number; state: 'now' | 'next' };

/** On the course's own day, the stop that the fan should be at or heading for. It goes by the clock alone. */
export function progressAt(day: Day, now: Date): Progress | undefined {
  const { date, minutes } = inKorea(now);
  if (date !== day.date) return undefined;
  const stop = day.stops.find(({ arrive, stayMin }) => minutes < toMinutes(arrive) + stayMin);
  return stop && { order: stop.order, state: minutes >= toMinutes(stop.arrive) ? 'now' : 'next' };
}
