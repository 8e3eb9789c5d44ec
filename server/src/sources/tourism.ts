import { TOURISM_CREDIT, type OpeningText, type Photo, type PlaceKind, type Point } from '@kfan/core';
import { z } from 'zod';
import { SourceFailure } from './failure';
import { textField, type Gateway } from './gateway';

export const TOURISM_QUERY = { MobileOS: 'ETC', MobileApp: 'KPopFanTravel', _type: 'json' };

/** The service of each language. Each has content ids of its own. */
export const TOURISM_SERVICES = {
  ko: 'KorService2',
  en: 'EngService2',
  ja: 'JpnService2',
  'zh-Hans': 'ChsService2',
  'zh-Hant': 'ChtService2',
  es: 'SpnService2',
  fr: 'FreService2',
  de: 'GerService2',
  ru: 'RusService2',
} as const;
export type TourismLanguage = keyof typeof TOURISM_SERVICES;

/** The content types that can be a stop, with their fields for hours and rest days. */
export const OPENING_FIELDS: Record<string, [hours: string, restDays: string]> = {
  12: ['usetime', 'restdate'],
  14: ['usetimeculture', 'restdateculture'],
  28: ['usetimeleports', 'restdateleports'],
  38: ['opentime', 'restdateshopping'],
  39: ['opentimefood', 'restdatefood'],
};

const SEJONG = '36110';

export interface Listing {
  contentId: string;
  contentTypeId: string;
  /** The old category, or the new class where that is blank. */
  cat3: string | null;
  /** Null for what is no filler: lodging, festivals, shops, bars and clinics. */
  kind: PlaceKind | null;
  title: string;
  address: string | null;
  /** Null when the coordinates are missing or outside Korea. */
  point: Point | null;
  photo: Photo | null;
  modified: string;
}

const listRowSchema = z.object({
  contentid: textField.pipe(z.string().min(1)),
  contenttypeid: textField,
  title: textField,
  addr1: textField,
  mapx: textField,
  mapy: textField,
  firstimage: textField,
  cpyrhtDivCd: textField,
  modifiedtime: textField,
  cat3: textField,
  lclsSystm2: textField,
  lclsSystm3: textField,
  showflag: textField,
});
type ListRow = z.infer<typeof listRowSchema>;

function fetchRows<Row>(
  gateway: Gateway,
  language: TourismLanguage,
  operation: string,
  query: Record<string, string>,
  row: z.ZodType<Row>,
): Promise<Row[]> {
  const name = `${TOURISM_SERVICES[language]}/${operation}`;
  const quota = { name, callsPerDay: 1000 };
  return gateway({ path: `B551011/${name}`, quota, pageSize: 1000, query: { ...TOURISM_QUERY, ...query }, row });
}

/** The service's photo host gives out `http` addresses too, which phones refuse to load. */
export function secureUrl(url: string): string {
  return url.replace(/^http:(?=\/\/[\w.]+\.visitkorea\.or\.kr\/)/, 'https:');
}

function toPhoto(url: string, licence: string): Photo | null {
  if (!/^https?:\/\//.test(url)) return null;
  const known = licence === 'Type1' || licence === 'Type3';
  return { url: secureUrl(url), credit: TOURISM_CREDIT, licence: known ? licence : null };
}

function kindOf({ contenttypeid, title, cat3, lclsSystm2, lclsSystm3 }: ListRow): PlaceKind | null {
  if (contenttypeid === '39') {
    const isBar = lclsSystm2 === 'FD04';
    const isBakery = lclsSystm3 === 'FD030100';
    const isCafe = lclsSystm2 ? lclsSystm2 === 'FD05' || isBakery : cat3 === 'A05020900';
    if (isBar) return null;
    return isCafe ? 'cafe' : 'restaurant';
  }
  const isShop = contenttypeid === '38' && !/시장(\s*\(.*\))?$/.test(title);
  const isClinic = lclsSystm3 === 'EX050800';
  return contenttypeid in OPENING_FIELDS && !isShop && !isClinic ? 'sight' : null;
}

function toListing(row: ListRow): Listing {
  const [lat, lng] = [Number(row.mapy), Number(row.mapx)];
  return {
    contentId: row.contentid,
    contentTypeId: row.contenttypeid,
    cat3: row.cat3 || row.lclsSystm3 || null,
    kind: kindOf(row),
    title: row.title,
    address: row.addr1 || null,
    point: lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132 ? { lat, lng } : null,
    photo: toPhoto(row.firstimage, row.cpyrhtDivCd),
    modified: row.modifiedtime,
  };
}

function districtQuery(code: string): Record<string, string> {
  if (code === SEJONG) return { lDongRegnCd: code, lDongSignguCd: code };
  return { lDongRegnCd: code.slice(0, 2), lDongSignguCd: code.slice(2) };
}

/** Everything listed in a district. The radius search is not used, because it misses places. */
export async function fetchDistrict(gateway: Gateway, districtCode: string): Promise<Listing[]> {
  const query = { ...districtQuery(districtCode), arrange: 'D' };
  return (await fetchRows(gateway, 'ko', 'areaBasedList2', query, listRowSchema)).map(toListing);
}

/** The content ids that the service has withdrawn in a district. */
export async function fetchWithdrawn(gateway: Gateway, districtCode: string): Promise<string[]> {
  const query = { ...districtQuery(districtCode), showflag: '0' };
  const rows = await fetchRows(gateway, 'ko', 'areaBasedSyncList2', query, listRowSchema);
  return rows.filter((row) => row.showflag === '0').map((row) => row.contentid);
}

/** A language's list for the whole country, which takes fewer calls than asking for it district by district. */
export async function fetchTranslations(gateway: Gateway, language: TourismLanguage): Promise<Listing[]> {
  return (await fetchRows(gateway, language, 'areaBasedList2', { arrange: 'D' }, listRowSchema)).map(toListing);
}

export async function fetchOpening(gateway: Gateway, contentId: string, contentTypeId: string): Promise<OpeningText> {
  const fields = OPENING_FIELDS[contentTypeId];
  if (!fields) return { hours: null, restDays: null };
  const query = { contentId, contentTypeId };
  const [row] = await fetchRows(gateway, 'ko', 'detailIntro2', query, z.record(z.string(), textField));
  if (!row) throw new SourceFailure('empty');
  return { hours: row[fields[0]] || null, restDays: row[fields[1]] || null };
}

export async function fetchPhotos(gateway: Gateway, contentId: string): Promise<Photo[]> {
  const row = z.object({ originimgurl: textField, cpyrhtDivCd: textField });
  const rows = await fetchRows(gateway, 'ko', 'detailImage2', { contentId, imageYN: 'Y' }, row);
  return rows.flatMap(({ originimgurl, cpyrhtDivCd }) => toPhoto(originimgurl, cpyrhtDivCd) ?? []);
}
