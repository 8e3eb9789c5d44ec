import { z } from 'zod';

export const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'zh-Hant', 'es', 'fr', 'de', 'ru', 'th', 'vi', 'id'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** One text in as many of the twelve languages as are known. */
export const namesSchema = z.partialRecord(languageSchema, z.string().min(1));
export type Names = z.infer<typeof namesSchema>;

export const idSchema = z.string().min(1).max(80);

/** A calendar date in Korea, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A time of day in Korea, `HH:mm`. */
export const clockSchema = z.iso.time({ precision: -1 });

export const instantSchema = z.iso.datetime();

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof pointSchema>;

/** Korea Open Government Licence types. Only `Type1` may be cropped or built into a card; null is read as `Type3`. */
export const licenceSchema = z.enum(['Type1', 'Type3']).nullable();

/** `url` is absolute, or a path on our backend (`/photos/ID`) for a fan's photo. */
export const photoSchema = z.object({ url: z.string().min(1), credit: z.string(), licence: licenceSchema });
export type Photo = z.infer<typeof photoSchema>;

export const TOURISM_CREDIT = 'Korea Tourism Organization';

/** The credit of an approved fan photo: a code, which the app translates. */
export const FAN_CREDIT = 'fan';

/** Opening hours and rest days as free text, the way the tourism service publishes them. Null is unknown. */
export const openingTextSchema = z.object({ hours: z.string().nullable(), restDays: z.string().nullable() });
export type OpeningText = z.infer<typeof openingTextSchema>;
