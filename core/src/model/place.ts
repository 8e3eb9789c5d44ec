import { z } from 'zod';
import { idSchema, namesSchema, openingTextSchema, photoSchema, pointSchema } from './common';

export const placeKindSchema = z.enum(['sight', 'restaurant', 'cafe']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

/** A filler as the place store holds it. */
export const placeSchema = z.object({
  contentId: idSchema,
  contentTypeId: z.string().nullable(),
  /** The tourism service's category: an old `cat3` (`A02060100`) or a new class (`VE070100`). */
  cat3: z.string().nullable(),
  kind: placeKindSchema,
  /** The Korean name. */
  name: z.string().min(1),
  /** Names in other languages. */
  names: namesSchema,
  address: z.string().nullable(),
  ...pointSchema.shape,
  ...openingTextSchema.shape,
  photos: z.array(photoSchema),
});
export type Place = z.infer<typeof placeSchema>;
