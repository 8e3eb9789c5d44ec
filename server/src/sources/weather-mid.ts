import { addDays, type Sky } from '@kfan/core';
import { z } from 'zod';
import { SourceFailure } from './failure';
import { compactDate, textField, type Gateway } from './gateway';
import { issueBefore, issueTime, type Issue, type Issued, type Schedule } from './issues';

export const MORNING_ISSUE = 6;
export const MID_SCHEDULE: Schedule = { hours: [MORNING_ISSUE, 18], delayMin: 10 };

/** Field numbers count days from the issue's date. Only the morning issue has the first of them. */
export const FIRST_MID_DAY = 4;
const DAYS = [FIRST_MID_DAY, 5, 6, 7, 8, 9, 10];

/** The first match wins: `흐리고 비` is rain. */
const SKY_BY_WORD: [RegExp, Sky][] = [
  [/비\/눈|눈\/비/, 'sleet'],
  [/소나기/, 'shower'],
  [/눈/, 'snow'],
  [/비/, 'rain'],
  [/흐/, 'overcast'],
  [/구름/, 'cloudy'],
  [/맑/, 'clear'],
];

export interface HalfDay {
  sky: Sky;
  precipPct: number | null;
}

export interface MidSky {
  morning: HalfDay;
  afternoon: HalfDay;
}

export interface MidTemperature {
  low: number;
  high: number;
}

type Row = Record<string, string>;
type ReadDay<T> = (row: Row, day: number) => T | undefined;

function numberIn(text: string | undefined): number | null {
  const value = Number.parseFloat(text ?? '');
  return Number.isNaN(value) ? null : value;
}

/** An unknown region succeeds with empty texts and zeros, which is no forecast rather than 0% rain. */
function halfDay(row: Row, suffix: string): HalfDay | undefined {
  const sky = SKY_BY_WORD.find(([word]) => word.test(row[`wf${suffix}`] ?? ''))?.[1];
  return sky && { sky, precipPct: numberIn(row[`rnSt${suffix}`]) };
}

const readSky: ReadDay<MidSky> = (row, day) => {
  const wholeDay = halfDay(row, `${day}`);
  const morning = wholeDay ?? halfDay(row, `${day}Am`);
  const afternoon = wholeDay ?? halfDay(row, `${day}Pm`);
  return morning && afternoon && { morning, afternoon };
};

const readTemperature: ReadDay<MidTemperature> = (row, day) => {
  const low = numberIn(row[`taMin${day}`]);
  const high = numberIn(row[`taMax${day}`]);
  return low === null || high === null ? undefined : { low, high };
};

function midOperation<T>(operation: string, read: ReadDay<T>) {
  return async (gateway: Gateway, regId: string, wanted: Issue): Promise<Issued<Record<string, T>>> => {
    for (const asked of [wanted, issueBefore(MID_SCHEDULE, wanted)]) {
      const [row] = await gateway({
        path: `1360000/MidFcstInfoService/${operation}`,
        quota: { name: 'mid-term weather', callsPerDay: 1000 },
        pageSize: 10,
        query: { dataType: 'JSON', regId, tmFc: compactDate(asked.date) + issueTime(asked) },
        row: z.record(z.string(), textField),
      });
      if (!row) continue;

      // An issue that is not yet out can be answered with the one before, unmarked. Its first day gives it away.
      const isMorning = read(row, FIRST_MID_DAY) !== undefined;
      const issue = isMorning === (asked.hour === MORNING_ISSUE) ? asked : issueBefore(MID_SCHEDULE, asked);
      const days = DAYS.flatMap((day) => {
        const value = read(row, day);
        return value ? [[addDays(issue.date, day), value] as const] : [];
      });
      if (days.length === 0) break;
      return { issue, value: Object.fromEntries(days) };
    }
    throw new SourceFailure('empty');
  };
}

/** The sky of a land region, by date. */
export const fetchMidSky = midOperation('getMidLandFcst', readSky);

/** The low and high of a temperature region, by date. */
export const fetchMidTemperature = midOperation('getMidTa', readTemperature);
