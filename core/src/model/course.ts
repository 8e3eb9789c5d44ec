import { z } from 'zod';
import { cautionSchema, venueSchema } from './catalogue';
import {
  clockSchema,
  dateSchema,
  idSchema,
  instantSchema,
  namesSchema,
  openingTextSchema,
  photoSchema,
  pointSchema,
} from './common';
import { forecastSchema } from './conditions';
import { journeySchema } from './journey';

export const lengthSchema = z.enum(['half', 'full']);
export type Length = z.infer<typeof lengthSchema>;

export const stopKindSchema = z.enum(['fanspot', 'sight', 'restaurant', 'cafe']);
export type StopKind = z.infer<typeof stopKindSchema>;

export const travelModeSchema = z.enum(['walk', 'bus']);
export type TravelMode = z.infer<typeof travelModeSchema>;

/** The part of a stop that does not depend on the day. */
export const stopPlaceSchema = z.object({
  refType: z.enum(['fanspot', 'place']),
  refId: idSchema,
  kind: stopKindSchema,
  venue: venueSchema.optional(),
  names: namesSchema,
  ...pointSchema.shape,
  address: z.string().nullable(),
  ...openingTextSchema.shape,
  photos: z.array(photoSchema),
  note: namesSchema.optional(),
  cautions: z.array(cautionSchema).optional(),
  stampRadiusM: z.int().optional(),
  suggestedStayMin: z.int().optional(),
});
export type StopPlace = z.infer<typeof stopPlaceSchema>;

/** `next.arrive = arrive + stayMin + travelToNextMin + next.waitMin`. */
export const stopSchema = stopPlaceSchema.extend({
  /** Counts from 1. */
  order: z.int().positive(),
  /** When the visit begins. */
  arrive: clockSchema,
  waitMin: z.int().nonnegative(),
  stayMin: z.int().positive(),
  travelToNextMin: z.int().positive().nullable(),
  travelMode: travelModeSchema.nullable(),
  /** True on lunch and dinner. */
  meal: z.boolean(),
  /** False where the hours are assumed, and on Seollal and Chuseok. */
  hoursConfirmed: z.boolean(),
  /** Only an edit can leave a stop closed during its visit. */
  closed: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

/** What gave way, or what the fan should know. docs/course-rules.md explains each. */
export const noteSchema = z.enum([
  'fewStops',
  'shortDay',
  'longDay',
  'noRestaurant',
  'noLunch',
  'noCafe',
  'lateStart',
  'fillerFirst',
  'littleToChange',
  'hoursUnconfirmed',
  'holidayHours',
  'ferryNotIncluded',
]);
export type Note = z.infer<typeof noteSchema>;

export const leftOutSchema = z.object({ spotId: idSchema, names: namesSchema, reason: z.enum(['closed', 'noRoom']) });
export type LeftOut = z.infer<typeof leftOutSchema>;

/** What the planner decides: the same request always gives the same day. */
export const daySchema = z.object({
  titleId: idSchema,
  titleNames: namesSchema,
  cityId: idSchema,
  cityNames: namesSchema,
  startPlaceId: idSchema,
  startPlaceNames: namesSchema,
  date: dateSchema,
  length: lengthSchema,
  startTime: clockSchema,
  seed: z.int().nonnegative(),
  stops: z.array(stopSchema).min(1),
  leftOut: z.array(leftOutSchema),
  notes: z.array(noteSchema),
  terminal: pointSchema.extend({ names: namesSchema }),
  fromTerminalMin: z.int().positive(),
  toTerminalMin: z.int().positive(),
});
export type Day = z.infer<typeof daySchema>;

/** A day with its live data. It needs nothing else to be shown. */
export const courseSchema = daySchema.extend({
  id: z.uuid(),
  forecast: forecastSchema.nullable(),
  ...journeySchema.shape,
  status: z.enum(['draft', 'saved']),
  savedAt: instantSchema.nullable(),
  /** True when the live data came from a stand-in or a fixture. */
  sample: z.boolean(),
});
export type Course = z.infer<typeof courseSchema>;
