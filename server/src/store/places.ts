import type { Place, reachBoxes } from '@kfan/core';
import type { Db } from './database';

/** A withdrawn place is one that the tourism service no longer lists. It is kept, but never offered. */
export type StoredPlace = Place & { withdrawn?: boolean };

type Boxes = ReturnType<typeof reachBoxes>;

export interface PlaceStore {
  /** Adds or replaces places by content id: all of them, or none if anything throws. Returns how many changed. */
  upsert(places: Iterable<StoredPlace>): number;
  get(contentId: string): StoredPlace | undefined;
  /** Every place, withdrawn ones too, by content id. */
  all(): Iterable<StoredPlace>;
  /** The places on offer inside any of the boxes, each once, by content id. */
  within(boxes: Boxes): Iterable<Place>;
  /** How many places are on offer. */
  count(): number;
  /** Moves whenever any process changes a place. */
  revision(): number;
}

type Row = Omit<Place, 'names' | 'photos'> & { names: string; photos: string; withdrawn: number };

const SELECT = `
  SELECT content_id AS contentId, content_type_id AS contentTypeId, cat3, kind, name, names, address, lat, lng, hours,
    rest_days AS restDays, photos, withdrawn
  FROM places`;

const FIELDS = 'content_type_id, cat3, kind, name, names, address, lat, lng, hours, rest_days, photos, withdrawn';
const NEW_FIELDS = FIELDS.replace(/\w+/g, 'excluded.$&');

const UPSERT = `
  INSERT INTO places (content_id, ${FIELDS})
  VALUES (@contentId, @contentTypeId, @cat3, @kind, @name, @names, @address, @lat, @lng, @hours, @restDays, @photos,
    @withdrawn)
  ON CONFLICT (content_id) DO UPDATE SET (${FIELDS}) = (${NEW_FIELDS}) WHERE (${FIELDS}) IS NOT (${NEW_FIELDS})`;

const WITHIN = `${SELECT}
  WHERE NOT withdrawn AND rowid IN (
    SELECT place.rowid FROM json_each(?) AS box CROSS JOIN places AS place
    WHERE place.lat BETWEEN box.value ->> 'minLat' AND box.value ->> 'maxLat'
      AND place.lng BETWEEN box.value ->> 'minLng' AND box.value ->> 'maxLng')
  ORDER BY content_id`;

function toRow(place: StoredPlace): Row {
  const { names, photos, withdrawn } = place;
  return { ...place, names: JSON.stringify(names), photos: JSON.stringify(photos), withdrawn: withdrawn ? 1 : 0 };
}

function toPlace({ withdrawn, ...row }: Row): StoredPlace {
  const place: Place = { ...row, names: JSON.parse(row.names), photos: JSON.parse(row.photos) };
  return withdrawn ? { ...place, withdrawn: true } : place;
}

function* toPlaces(rows: () => Iterable<Row>): Iterable<StoredPlace> {
  for (const row of rows()) yield toPlace(row);
}

export function createPlaceStore(db: Db): PlaceStore {
  const upsert = db.prepare<Row>(UPSERT);
  const one = db.prepare<[string], Row>(`${SELECT} WHERE content_id = ?`);
  const all = db.prepare<[], Row>(`${SELECT} ORDER BY content_id`);
  const within = db.prepare<[string], Row>(WITHIN);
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
    within: (boxes) => toPlaces(() => within.iterate(JSON.stringify(boxes))),
    count: () => count.get() as number,
    revision: () => revision.get() as number,
  };
}
