import { addDays, type Forecast } from '@kfan/core';
import { z } from 'zod';
import { SourceFailure } from './failure';
import { textField, type Gateway } from './gateway';

export type AirGrade = NonNullable<Forecast['airGrade']>;
export type AirOutlook = NonNullable<Forecast['airOutlook']>;

/** By date, then by forecast region. */
export type RegionalAir<Level> = Record<string, Record<string, Level>>;

export interface StationReading {
  grade: AirGrade;
  /** Milliseconds since 1970. */
  measuredAt: number;
}

/** Best first, as the stations number them from 1. */
const GRADES: AirGrade[] = ['good', 'normal', 'bad', 'very_bad'];
const GRADE_BY_WORD: Record<string, AirGrade> = { 좋음: 'good', 보통: 'normal', 나쁨: 'bad', 매우나쁨: 'very_bad' };
const OUTLOOK_BY_WORD: Record<string, AirOutlook> = { 낮음: 'low', 높음: 'high' };

/** Other spellings of regions, and the confidence rating that is listed among them. */
const REGIONS_BY_NAME: Record<string, string[]> = {
  강원영서: ['영서'],
  강원영동: ['영동'],
  전남광주: ['전남', '광주'],
  신뢰도: [],
};

type Row = Record<string, string>;

function fetchRows(gateway: Gateway, operation: string, query: Record<string, string>): Promise<Row[]> {
  return gateway({
    path: `B552584/ArpltnInforInqireSvc/${operation}`,
    quota: { name: 'air', callsPerDay: 500 },
    pageSize: 1000,
    query: { returnType: 'json', ...query },
    row: z.record(z.string(), textField),
  });
}

function nonEmpty<T extends object>(table: T): T {
  if (Object.keys(table).length === 0) throw new SourceFailure('empty');
  return table;
}

function worst(grades: (AirGrade | undefined)[]): AirGrade | undefined {
  return GRADES.findLast((grade) => grades.includes(grade));
}

/** Reads `서울 : 좋음,제주 : 보통`, leaving out regions with no forecast. */
function byRegion<Level>(text: string, levels: Record<string, Level>): [string, Level][] {
  return text.split(',').flatMap((pair) => {
    const [name = '', word = ''] = pair.replace(/\s/g, '').split(':');
    const level = levels[word];
    return level ? (REGIONS_BY_NAME[name] ?? [name]).map((region): [string, Level] => [region, level]) : [];
  });
}

/** Every station's published grade, by name: the combined index, or the worse dust grade where that is missing. */
export async function fetchStations(gateway: Gateway): Promise<Record<string, StationReading>> {
  const stations: Record<string, StationReading> = {};
  for (const row of await fetchRows(gateway, 'getCtprvnRltmMesureDnsty', { sidoName: '전국', ver: '1.5' })) {
    const gradeIn = (field: string): AirGrade | undefined => GRADES[Number(row[field]) - 1];
    const grade = gradeIn('khaiGrade') ?? worst([gradeIn('pm10Grade1h'), gradeIn('pm25Grade1h')]);
    const measuredAt = Date.parse(`${row.dataTime?.replace(' ', 'T')}+09:00`);
    if (row.stationName && grade && measuredAt) stations[row.stationName] = { grade, measuredAt };
  }
  return nonEmpty(stations);
}

/** The four grades for today and tomorrow: the worse of PM10 and PM2.5, each from its newest issue. */
export async function fetchDailyAir(gateway: Gateway, today: string): Promise<RegionalAir<AirGrade>> {
  const issuedOn = (searchDate: string): Promise<Row[]> => fetchRows(gateway, 'getMinuDustFrcstDspth', { searchDate });
  let rows = await issuedOn(today);
  if (rows.length === 0) rows = await issuedOn(addDays(today, -1));
  rows.sort((a, b) => (a.dataTime ?? '').localeCompare(b.dataTime ?? '', 'en', { numeric: true }));

  const air: RegionalAir<AirGrade> = {};
  for (const date of new Set(rows.flatMap((row) => row.informData || []))) {
    for (const pollutant of ['PM10', 'PM25']) {
      const newest = rows.findLast((row) => row.informData === date && row.informCode === pollutant);
      for (const [region, grade] of byRegion(newest?.informGrade ?? '', GRADE_BY_WORD)) {
        const regions = (air[date] ??= {});
        regions[region] = worst([regions[region], grade]) ?? grade;
      }
    }
  }
  return nonEmpty(air);
}

/** Low or high for days 2 to 6. Day 2 is only in yesterday's issue, and day 6 only in this afternoon's. */
export async function fetchWeeklyAir(gateway: Gateway, today: string): Promise<RegionalAir<AirOutlook>> {
  const issues = await Promise.all(
    [addDays(today, -1), today].map((searchDate) => fetchRows(gateway, 'getMinuDustWeekFrcstDspth', { searchDate })),
  );
  const air: RegionalAir<AirOutlook> = {};
  for (const row of issues.flat()) {
    for (const nth of ['One', 'Two', 'Three', 'Four']) {
      const date = row[`frcst${nth}Dt`];
      if (date) air[date] = Object.fromEntries(byRegion(row[`frcst${nth}Cn`] ?? '', OUTLOOK_BY_WORD));
    }
  }
  return nonEmpty(air);
}
