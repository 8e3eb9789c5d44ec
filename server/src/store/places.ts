import type { Place } from '@kfan/core';
import { withoutOverlap, type Box } from './boxes';
import type { Db } from './database';

/** A withdrawn place is one that the tourism service no longer lists. It is kept, but never offered. */
export type StoredPlace = Place & { withdrawn?: boolean };

export interface PlaceStore {
  /** Adds or replaces places by content id: all of them, or none if anything throws. Returns how many changed. */
  upsert(places: Iterable<StoredPlace>): number;
  get(contentId: string): StoredPlace | undefined;
  /** Every place, withdrawn ones too, by content id. */
  all(): Iterable<StoredPlace>;
  /** The places on offer inside any of the boxes, each once, in no set order. */
  within(boxes: Box[]): Iterable<Place>;
  /** How many places are on offer. */
  count(): number;
  /** Moves whenever any process changes a place. */
  revision(): number;
}

/** Rows are arrays, which the driver reads and writes much faster than objects. */
type Row = [
  contentId: string,
  contentTypeId: string | null,
  cat3: string | null,
  kind: Place['kind'],
  name: string,
  names: string,
  address: string | null,
  lat: number,
  lng: number,
  hours: string | null,
  restDays: string | null,
  photos: string,
  withdrawn: number,
];

const FIELDS = 'content_type_id, cat3, kind, name, names, address, lat, lng, hours, rest_days, photos, withdrawn';
const NEW_FIELDS = FIELDS.replace(/\w+/g, 'excluded.$&');

const SELECT = `SELECT content_id, ${FIELDS} FROM places`;

const UPSERT = `
  INSERT INTO places (content_id, ${FIELDS}) VALUES (?, ${FIELDS.replace(/\w+/g, '?')})
  ON CONFLICT (content_id) DO UPDATE SET (${FIELDS}) = (${NEW_FIELDS}) WHERE (${FIELDS}) IS NOT (${NEW_FIELDS})`;

const WITHIN = `
  WITH box (south, north, west, east) AS MATERIALIZED (
    SELECT value ->> 'minLat', value ->> 'maxLat', value ->> 'minLng', value ->> 'maxLng' FROM json_each(?))
  ${SELECT} WHERE NOT withdrawn AND rowid IN (
    SELECT places.rowid FROM box CROSS JOIN places WHERE lat BETWEEN south AND north AND lng BETWEEN west AND east)`;

function toRow(place: StoredPlace): Row {
  const { contentId, contentTypeId, cat3, kind, name, address, lat, lng, hours, restDays } = place;
  const [names, photos] = [JSON.stringify(place.names), JSON.stringify(place.photos)];
  const gone = Number(place.withdrawn ?? false);
  return [contentId, contentTypeId, cat3, kind, name, names, address, lat, lng, hours, restDays, photos, gone];
}

function toPlace(row: Row): StoredPlace {
  const [contentId, contentTypeId, cat3, kind, name, namesJson, address, lat, lng, hours, restDays, photosJson, gone] =
    row;
  const [names, photos] = [JSON.parse(namesJson), JSON.parse(photosJson)];
  const place = { contentId, contentTypeId, cat3, kind, name, names, address, lat, lng, hours, restDays, photos };
  return gone ? { ...place, withdrawn: true } : place;
}

function* toPlaces(rows: () => Iterable<Row>): Iterable<StoredPlace> {
  for (const row of rows()) yield toPlace(row);
}

export function createPlaceStore(db: Db): PlaceStore {
  const upsert = db.prepare<[Row]>(UPSERT);
  const one = db.prepare<[string], Row>(`${SELECT} WHERE content_id = ?`).raw();
  const all = db.prepare<[], Row>(`${SELECT} ORDER BY content_id`).raw();
  const within = db.prepare<[string], Row>(WITHIN).raw();
  const count = db.prepare('SELECT count(*) FROM places WHERE NOT withdrawn').pluck();
  const revision = db.prepare('SELECT revision FROM place_revision').pluck();

  return {
    upsert: db.transaction((places: Iterable<StoredPlace>): number => {
      let changed = 0;
      for (const place of places) changed += upsert.run(toRow(place)).changes;
      return changed;
    }).immediate,
    get(contentId) {
      const row = one.get(contentId);
      return row && toPlace(row);
    },
    all: () => toPlaces(() => all.iterate()),
    within: (boxes) => toPlaces(() => within.iterate(JSON.stringify(withoutOverlap(boxes)))),
    count: () => count.get() as number,
    revision: () => revision.get() as number,
  };
}
