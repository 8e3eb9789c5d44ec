import type { Forecast } from '@kfan/core';
import { z } from 'zod';
import { dashedDate, textField, type Gateway } from './gateway';
import { TOURISM_QUERY } from './tourism';

export type CrowdLevel = NonNullable<Forecast['crowd']>;

/** The rate is 100 at an attraction's own busiest time. The agency has no thresholds, so these are ours. */
const LOW_BELOW = 45;
const HIGH_ABOVE = 70;

function levelOf(rates: number[]): CrowdLevel {
  const middle = rates.sort((a, b) => a - b).slice((rates.length - 1) >> 1, (rates.length >> 1) + 1);
  const median = middle.reduce((sum, rate) => sum + rate) / middle.length;
  if (median < LOW_BELOW) return 'low';
  return median > HIGH_ABOVE ? 'high' : 'medium';
}

/** How busy a district's attractions are on each of the next 30 days. Some districts have no rows at all. */
export async function fetchCrowds(gateway: Gateway, districtCode: string): Promise<Record<string, CrowdLevel>> {
  const rows = await gateway({
    path: 'B551011/TatsCnctrRateService/tatsCnctrRatedList',
    quota: { name: 'crowd', callsPerDay: 1000 },
    pageSize: 9000,
    query: { ...TOURISM_QUERY, areaCd: districtCode.slice(0, 2), signguCd: districtCode },
    row: z.object({ baseYmd: z.string(), cnctrRate: textField }),
  });
  const rates: Record<string, number[]> = {};
  for (const { baseYmd, cnctrRate } of rows) {
    const rate = Number.parseFloat(cnctrRate);
    if (!Number.isNaN(rate)) (rates[dashedDate(baseYmd)] ??= []).push(rate);
  }
  return Object.fromEntries(Object.entries(rates).map(([date, ofDate]) => [date, levelOf(ofDate)]));
}
