import { idSchema, languageSchema } from '@kfan/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { createRecords } from '@/lib/records';

const settingsSchema = z.object({
  id: z.literal('device'),
  /** Null until the fan has chosen on first launch. */
  language: languageSchema.nullable(),
  units: z.enum(['km', 'mi']),
  theme: z.enum(['system', 'light', 'dark']),
  /** Random, and sent only with a photo. */
  installId: z.uuid(),
  /** The start place last chosen. */
  startPlaceId: idSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

const records = createRecords('settings', settingsSchema);

export const useSettings = create<Settings>(
  () =>
    records.get('device') ?? {
      id: 'device',
      language: null,
      units: 'km',
      theme: 'system',
      installId: randomUUID(),
      startPlaceId: 'seoul',
    },
);

/** Applies at once. Throws if it could not be stored for the next launch. */
export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  records.put(useSettings.getState());
}
