import { z } from 'zod';
import { clockSchema, dateSchema, idSchema } from './common';
import { lengthSchema, stopKindSchema, stopPlaceSchema } from './course';

export const EARLIEST_START = '07:00';
export const LATEST_START = '15:00';
const MAX_AVOID = 64;

export const planRequestSchema = z.object({
  titleId: idSchema,
  length: lengthSchema,
  startPlaceId: idSchema,
  date: dateSchema,
  startTime: clockSchema
    .refine((time) => time >= EARLIEST_START && time <= LATEST_START, `must be ${EARLIEST_START} to ${LATEST_START}`)
    .optional(),
  seed: z.int32().nonnegative().optional(),
  /** For a reroll: the stops of the course on screen. Fan spots among them stay. */
  avoid: z.array(idSchema).max(MAX_AVOID).optional(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** On the wire, `exclude` is joined with commas. */
export const swapRequestSchema = z.object({
  titleId: idSchema,
  refId: idSchema,
  date: dateSchema,
  arrive: clockSchema,
  /** The course's stops. */
  exclude: z.array(idSchema).max(MAX_AVOID),
  only: stopKindSchema.optional(),
});
export type SwapRequest = z.infer<typeof swapRequestSchema>;

export const alternativeSchema = stopPlaceSchema.extend({ distanceM: z.int().nonnegative() });
export type Alternative = z.infer<typeof alternativeSchema>;

export const swapAnswerSchema = z.object({
  alternatives: z.array(alternativeSchema).max(5),
  /** Why the list is empty. */
  reason: z.enum(['lastFanSpot', 'noRestaurant', 'allClosed', 'nothingNearby']).nullable(),
});
export type SwapAnswer = z.infer<typeof swapAnswerSchema>;

export const MAX_PHOTO_BYTES = 2_000_000;
export const PHOTO_LONG_EDGE_PX = 1600;

/** The text parts of `POST /photos`. */
export const photoFieldsSchema = z.object({ id: z.uuid(), installId: z.uuid(), spotId: idSchema });
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const photoReceiptSchema = z.object({ id: z.uuid() });

export const refusalCodeSchema = z.enum([
  'invalidRequest',
  'unknownId',
  'dateOutOfRange',
  'allSpotsClosed',
  'tooLarge',
  'notAnImage',
  'tooManyPixels',
  'tooManyRequests',
  'queueFull',
  'rateUnavailable',
  'notFound',
  'internal',
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

export const refusalSchema = z.object({
  error: z.object({
    code: refusalCodeSchema,
    message: z.string(),
    field: z.string().optional(),
    /** With `allSpotsClosed`: the next date on which a fan spot is open. */
    nextDate: dateSchema.optional(),
  }),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
