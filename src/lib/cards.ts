import { idSchema, inKorea, instantSchema, namesSchema } from '@kfan/core';
import { z } from 'zod';
import { keepFileFor } from './keep-file-for';
import { createRecords } from './records';

export const CARD_FOLDER = 'cards';

/** In pixels. A photocard is 55:85, and a four-cut is a 4 × 6 inch print. */
export const CARD_SIZES = { photocard: { width: 1100, height: 1700 }, fourcut: { width: 1200, height: 1800 } };

const baseSchema = z.object({
  id: z.uuid(),
  /** The path of the card's image among the app's files. A photocard has none until it is first opened. */
  localUris: z.array(z.string()),
  createdAt: instantSchema,
});

/** It holds its own names, so that it outlives its course. */
const photocardSchema = baseSchema.extend({
  type: z.literal('photocard'),
  spotId: idSchema,
  names: namesSchema,
  titleNames: namesSchema,
  cityNames: namesSchema,
});
export type Photocard = z.infer<typeof photocardSchema>;

const cardSchema = z.discriminatedUnion('type', [
  photocardSchema,
  baseSchema.extend({ type: z.literal('fourcut'), caption: z.string().optional() }),
]);
export type Card = z.infer<typeof cardSchema>;

export const cards = createRecords('card', cardSchema);

/** Stores a card with its rendered image, which is a temporary file until then. */
export function keepCard(card: Card, imageUri: string): Promise<void> {
  const path = `${CARD_FOLDER}/${card.id}.jpg`;
  return keepFileFor(imageUri, path, () => cards.put({ ...card, localUris: [path] }));
}

/** The date in Korea on which a card was made. */
export function cardDate({ createdAt }: Card): string {
  return inKorea(new Date(createdAt)).date;
}

export function cardAspect(type: Card['type']): number {
  return CARD_SIZES[type].width / CARD_SIZES[type].height;
}

export function newestFirst<T extends { createdAt: string }>(records: T[]): T[] {
  return [...records].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
