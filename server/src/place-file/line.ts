import { licenceSchema, namesSchema, photoSchema, placeKindSchema, placeSchema, TOURISM_CREDIT } from '@kfan/core';
import type { Photo } from '@kfan/core';
import { z } from 'zod';
import type { StoredPlace } from '../store/places';

/** Blank is unknown. Korean is composed, because macOS can save it as loose letters that match nothing. */
function cleanText(value: unknown): unknown {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? (value.trim() ? value.normalize('NFC') : undefined) : (value ?? undefined);
}

function text<T>(schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess(cleanText, schema);
}

function optional<T>(schema: z.ZodType<T>): z.ZodType<T | null> {
  return text(schema.nullable().default(null)) as z.ZodType<T | null>;
}

function degrees(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}

const webUrlSchema = z.url({ protocol: /^https?$/ });

const lineSchema = z
  .strictObject({
    // A swap request joins ids with commas.
    contentId: text(placeSchema.shape.contentId.trim().regex(/^[^\s,]+$/, 'must have no commas or spaces')),
    contentTypeId: optional(z.string().trim()),
    cat3: optional(z.string().trim()),
    kind: text(z.string().trim().toLowerCase().pipe(placeKindSchema)),
    name: text(z.string()),
    nameEn: optional(z.string()),
    address: optional(z.string()),
    lat: degrees(placeSchema.shape.lat),
    lng: degrees(placeSchema.shape.lng),
    hours: optional(z.string()),
    restDays: optional(z.string()),
    photoUrl: optional(webUrlSchema),
    photoLicence: optional(licenceSchema),
    names: namesSchema.nullish(),
    photos: z.array(photoSchema.extend({ url: webUrlSchema })).nullish(),
    withdrawn: z.boolean().optional(),
  })
  .refine(({ nameEn, names }) => !nameEn || !names?.en || nameEn === names.en, {
    path: ['nameEn'],
    error: 'differs from names.en',
  });

type Line = z.infer<typeof lineSchema>;

function toPlace({ nameEn, names, photoUrl, photoLicence, photos, ...rest }: Line): StoredPlace {
  const listed = photos ?? [];
  const unlisted = photoUrl !== null && !listed.some(({ url }) => url === photoUrl);
  const main: Photo[] = unlisted ? [{ url: photoUrl, credit: TOURISM_CREDIT, licence: photoLicence }] : [];
  return { ...rest, names: { ...(nameEn && { en: nameEn }), ...names }, photos: [...main, ...listed] };
}

/** One line of a places file, as the place that it stands for. */
export const placeLineSchema = lineSchema.transform(toPlace);

/** The line for a place. `names` and `photos` are written only where they say more than the flat fields. */
export function toLine(place: StoredPlace): Line {
  const { contentId, contentTypeId, cat3, kind, name, address, lat, lng, hours, restDays, photos, withdrawn } = place;
  const { en: nameEn = null, ...names } = place.names;
  const [main] = photos;
  const flatPhoto = { photoUrl: main?.url ?? null, photoLicence: main?.licence ?? null };
  return {
    ...{ contentId, contentTypeId, cat3, kind, name, nameEn, address, lat, lng, hours, restDays, ...flatPhoto },
    ...(Object.keys(names).length > 0 && { names }),
    ...(main && (photos.length > 1 || main.credit !== TOURISM_CREDIT) && { photos }),
    ...(withdrawn && { withdrawn }),
  };
}
