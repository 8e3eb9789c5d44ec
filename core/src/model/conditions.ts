import { z } from 'zod';
import { dateSchema, instantSchema } from './common';

export const skySchema = z.enum(['clear', 'cloudy', 'overcast', 'rain', 'shower', 'sleet', 'snow']);
export type Sky = z.infer<typeof skySchema>;

/** Weather, air and crowds for one date. Each part can be absent alone, and has the time at which it was fetched. */
export const forecastSchema = z.object({
  tempHigh: z.number().nullable(),
  tempLow: z.number().nullable(),
  condition: skySchema.nullable(),
  precipPct: z.int().min(0).max(100).nullable(),
  weatherAt: instantSchema.nullable(),
  airGrade: z.enum(['good', 'normal', 'bad', 'very_bad']).nullable(),
  /** The two-level fine-dust outlook, for dates that the four grades do not reach. */
  airOutlook: z.enum(['low', 'high']).nullable(),
  /** `notForecast`: the date is beyond the agency's reach. `unavailable`: the source failed or has no key. */
  airStatus: z.enum(['found', 'notForecast', 'unavailable']),
  airAt: instantSchema.nullable(),
  crowd: z.enum(['low', 'medium', 'high']).nullable(),
  crowdAt: instantSchema.nullable(),
  /** The oldest of the parts' times. */
  fetchedAt: instantSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

/** The bank's table: won for one unit of each currency, by ISO 4217 code. */
export const rateTableSchema = z.object({
  date: dateSchema,
  krwPerUnit: z.record(z.string().length(3), z.number().positive()),
});
export type RateTable = z.infer<typeof rateTableSchema>;
