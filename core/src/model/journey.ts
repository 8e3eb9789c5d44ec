import { z } from 'zod';
import { clockSchema, dateSchema, namesSchema } from './common';

/** One day's buses between two terminals. The terminals' names are Korean, as on the ticket. */
export const busOptionSchema = z.object({
  kind: z.enum(['intercity', 'express']),
  fromTerminal: z.string(),
  toTerminal: z.string(),
  /** What the catalogue calls the two terminals; only the Korean name where it has no entry. */
  fromNames: namesSchema,
  toNames: namesSchema,
  runsPerDay: z.int().positive(),
  /** Night coaches after midnight count as the last of the day, never the first. */
  firstDep: clockSchema,
  lastDep: clockSchema,
  /** When the first departure arrives. */
  firstArr: clockSchema.nullable(),
  rideMin: z.int().positive().nullable(),
  /** The lowest known fare. */
  fareKrw: z.int().positive().nullable(),
  /** The day whose timetable this is. */
  date: dateSchema,
});
export type BusOption = z.infer<typeof busOptionSchema>;

/** How to get from the start place to the course and back. */
export const journeySchema = z.object({
  /** `none`: the service answered with no run, or no road links the two. `unavailable`: it did not answer. */
  busStatus: z.enum(['found', 'none', 'unavailable', 'sameCity']),
  buses: z.array(busOptionSchema),
  busesBack: z.array(busOptionSchema),
  /** The day whose timetable `buses` shows: the service publishes at most two days ahead. */
  busDate: dateSchema.nullable(),
  /** Set when either end is on Jeju, where the bus service has nothing to say. */
  jeju: z.enum(['to', 'from', 'within']).nullable(),
  /** From an airport with no direct bus: the runs from the nearest large city. */
  viaHub: z.object({ names: namesSchema, buses: z.array(busOptionSchema) }).nullable(),
});
export type Journey = z.infer<typeof journeySchema>;
