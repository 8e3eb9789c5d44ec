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

  -- The newest good answer to each question put to a public service. Its time is milliseconds since 1970.
  CREATE TABLE live_answers (
    key TEXT PRIMARY KEY,
    issue TEXT NOT NULL,
    value TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT;

  -- Calls made against each daily quota. Days are Korea's.
  CREATE TABLE live_calls (
    quota TEXT NOT NULL,
    day TEXT NOT NULL,
    calls INTEGER NOT NULL,
    PRIMARY KEY (quota, day)
  ) STRICT;

  -- The places that the tourism service last listed in each district.
  CREATE TABLE sync_listings (
    content_id TEXT PRIMARY KEY,
    district TEXT NOT NULL,
    modified TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sync_listings_by_district ON sync_listings (district);

  -- Finished steps of the sync. A step is due again when its version has changed.
  CREATE TABLE sync_steps (
    step TEXT PRIMARY KEY,
    version TEXT NOT NULL
  ) STRICT;

  -- The process that is syncing, and the service whose data the store holds.
  CREATE TABLE sync_state (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
`;

/** Entry N takes a database from version N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS = [VERSION_1];
