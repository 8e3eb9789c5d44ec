import { z } from 'zod';
import { idSchema, licenceSchema, namesSchema, openingTextSchema, pointSchema } from './common';
import { placeSchema } from './place';

/** Express ids are `NAEK` and three digits, intercity ids `NAI` and seven. */
const terminalCodeSchema = z.string().regex(/^(NAEK\d{3}|NAI\d{7})$/);

/** Where a fan arrives. `codes` holds every bus id that answers for the town, and is empty where none does. */
export const terminalSchema = z.object({
  names: namesSchema,
  ...pointSchema.shape,
  codes: z.array(terminalCodeSchema),
});
export type Terminal = z.infer<typeof terminalSchema>;

export const titleTypeSchema = z.enum(['artist', 'drama', 'film']);
export type TitleType = z.infer<typeof titleTypeSchema>;

export const titleSchema = z.object({
  id: idSchema,
  type: titleTypeSchema,
  names: namesSchema,
  cityId: idSchema,
  outsideCapital: z.boolean(),
  /** Most important first. */
  spotIds: z.array(idSchema).min(1),
  /** Other things that fans type for it: nicknames, acronyms, members, the group. */
  aliases: z.array(z.string().min(1)),
  /** Shared by the entries of one act (the group, its members, its releases). */
  actId: idSchema.optional(),
  /** The way in, where that is not the city's own terminal. */
  terminal: terminalSchema.optional(),
});
export type Title = z.infer<typeof titleSchema>;

const districtCodeSchema = z.string().regex(/^\d{5}$/);

export const citySchema = z.object({
  id: idSchema,
  names: namesSchema,
  ...pointSchema.shape,
  /** The province's legal-district code (`lDongRegnCd`). */
  areaCode: z.string(),
  /** The 2026 five-digit codes of the city's own districts. */
  districtCodes: z.array(districtCodeSchema).min(1),
  weatherGridX: z.int(),
  weatherGridY: z.int(),
  midLandRegion: z.string(),
  midTempRegion: z.string(),
  airStation: z.string(),
  airRegion: z.string(),
  terminal: terminalSchema,
  /** On Jeju, which no bus reaches from the mainland. */
  onJeju: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

export const cautionSchema = z.enum(['paid', 'ferry', 'workingSchool', 'residential', 'privateOffice', 'fewBuses']);
export type Caution = z.infer<typeof cautionSchema>;

/** What a stop is, where that changes the rules and its kind does not say so. */
export const venueSchema = z.enum(['restaurant', 'cafe', 'museum']);

const bundledPhotoShape = { photoUrls: z.array(z.url()), photoLicence: licenceSchema };

export const fanSpotSchema = z.object({
  id: idSchema,
  titleId: idSchema,
  cityId: idSchema,
  names: namesSchema,
  /** One sentence on why fans go. */
  note: namesSchema,
  ...pointSchema.shape,
  address: z.string().nullable(),
  /** The spot's own district first, then every other district that reaches within 5 km of it. */
  districtCodes: z.array(districtCodeSchema).min(1),
  ...openingTextSchema.shape,
  venue: venueSchema.optional(),
  contentId: idSchema.nullable(),
  ...bundledPhotoShape,
  stampRadiusM: z.int().min(200),
  suggestedStayMin: z.int().positive().optional(),
  cautions: z.array(cautionSchema),
  /** The record or page that ties the title to the place. */
  linkSource: z.string().min(1),
  /** The record that the coordinates come from. */
  pinSource: z.string().min(1),
});
export type FanSpot = z.infer<typeof fanSpotSchema>;

export const startPlaceSchema = z.object({
  id: idSchema,
  names: namesSchema,
  kind: z.enum(['airport', 'city', 'terminal']),
  terminalCodes: z.array(terminalCodeSchema),
  /** The catalogue city that it lies in, if any. */
  cityId: idSchema.optional(),
  /** For an airport, the start place of the nearest large city. */
  hubId: idSchema.optional(),
  aliases: z.array(z.string().min(1)),
});
export type StartPlace = z.infer<typeof startPlaceSchema>;

/** A bundled filler, so that a day can be planned with an empty place store. */
export const starterPlaceSchema = placeSchema
  .omit({ contentTypeId: true, cat3: true, photos: true })
  .extend(bundledPhotoShape);
export type StarterPlace = z.infer<typeof starterPlaceSchema>;

export const catalogueSchema = z.object({
  titles: z.array(titleSchema),
  spots: z.array(fanSpotSchema),
  cities: z.array(citySchema),
  startPlaces: z.array(startPlaceSchema),
  starterPlaces: z.array(starterPlaceSchema),
});
export type Catalogue = z.infer<typeof catalogueSchema>;
