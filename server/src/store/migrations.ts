import { LIVE_SCHEMA } from '../live/schema';

const VERSION_1 = `
  CREATE TABLE places (
    content_id TEXT PRIMARY KEY,
    content_type_id TEXT,
    cat3 TEXT,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    names TEXT NOT NULL, -- JSON: {language: name}
    address TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    hours TEXT,
    rest_days TEXT,
    photos TEXT NOT NULL, -- JSON: [{url, credit, licence}]
    withdrawn INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX places_by_position ON places (lat, lng);

  -- Triggers move the counter, so that no writer can forget to.
  CREATE TABLE place_revision (revision INTEGER NOT NULL) STRICT;
  INSERT INTO place_revision VALUES (0);
  CREATE TRIGGER place_added AFTER INSERT ON places BEGIN UPDATE place_revision SET revision = revision + 1; END;
  CREATE TRIGGER place_changed AFTER UPDATE ON places BEGIN UPDATE place_revision SET revision = revision + 1; END;
  CREATE TRIGGER place_removed AFTER DELETE ON places BEGIN UPDATE place_revision SET revision = revision + 1; END;

  -- A rejected photo keeps a row with no image, so that sending its id again does not bring it back.
  CREATE TABLE fan_photos (
    id TEXT PRIMARY KEY,
    spot_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    install_id TEXT CHECK (install_id IS NULL OR status = 'pending'),
    received_at TEXT NOT NULL,
    jpeg BLOB CHECK ((jpeg IS NULL) = (status = 'rejected'))
  ) STRICT;
  CREATE INDEX fan_photos_by_status ON fan_photos (status, spot_id, received_at, id);

  ${LIVE_SCHEMA}
`;

/** Entry N takes a database from version N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS = [VERSION_1];
