import type { Sky } from '@kfan/core';
import { z } from 'zod';
import { SourceFailure } from './failure';
import { compactDate, dashedDate, textField, type Gateway } from './gateway';
import { issueBefore, issueTime, type Issue, type Issued, type Schedule } from './issues';

export const SHORT_SCHEDULE: Schedule = { hours: [2, 5, 8, 11, 14, 17, 20, 23], delayMin: 10 };

const SKY_BY_CODE: Record<number, Sky> = { 1: 'clear', 3: 'cloudy', 4: 'overcast' };
const FALLING_BY_CODE: Record<number, Sky> = { 1: 'rain', 2: 'sleet', 3: 'snow', 4: 'shower' };

export interface WeatherHour {
  temp?: number;
  precipPct?: number;
  sky?: Sky;
  falling?: Sky;
}

/** Later issues omit today's low and high, and its past hours. */
export interface ShortDay {
  low?: number;
  high?: number;
  hours: Record<number, WeatherHour>;
}

/** By date. */
export type ShortForecast = Record<string, ShortDay>;

export interface Grid {
  nx: number;
  ny: number;
}

const rowSchema = z.object({ category: z.string(), fcstDate: z.string(), fcstTime: z.string(), fcstValue: textField });

function toForecast(rows: z.infer<typeof rowSchema>[]): ShortForecast {
  const days: ShortForecast = {};
  for (const { category, fcstDate, fcstTime, fcstValue } of rows) {
    const value = Number.parseFloat(fcstValue);
    if (Number.isNaN(value)) continue;
    const day = (days[dashedDate(fcstDate)] ??= { hours: {} });
    const hour = (day.hours[Number(fcstTime.slice(0, 2))] ??= {});
    if (category === 'TMN') day.low = value;
    else if (category === 'TMX') day.high = value;
    else if (category === 'TMP') hour.temp = value;
    else if (category === 'POP' && value >= 0 && value <= 100) hour.precipPct = Math.round(value);
    else if (category === 'SKY') hour.sky = SKY_BY_CODE[value];
    else if (category === 'PTY') hour.falling = FALLING_BY_CODE[value];
  }
  // An issue ends with a lone midnight slot, which is not a day's forecast.
  return Object.fromEntries(Object.entries(days).filter(([, day]) => Object.keys(day.hours).join() !== '0'));
}

/** The short-term forecast of a grid cell, from the issue before when `wanted` is not yet published. */
export async function fetchShortForecast(gateway: Gateway, grid: Grid, wanted: Issue): Promise<Issued<ShortForecast>> {
  for (const issue of [wanted, issueBefore(SHORT_SCHEDULE, wanted)]) {
    const rows = await gateway({
      path: '1360000/VilageFcstInfoService_2.0/getVilageFcst',
      quota: { name: 'short-term weather', callsPerDay: 1000 },
      // The evening issues hold more than 1,000 rows.
      pageSize: 1500,
      query: { dataType: 'JSON', base_date: compactDate(issue.date), base_time: issueTime(issue), ...grid },
      row: rowSchema,
    });
    if (rows.length > 0) return { issue, value: toForecast(rows) };
  }
  throw new SourceFailure('empty');
}
