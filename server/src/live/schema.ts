/** The tables of the live data and of the places sync. Times are milliseconds since 1970; days are Korea's. */
export const LIVE_SCHEMA = `
  -- The newest good answer to each question put to a public service.
  CREATE TABLE live_answers (
    key TEXT PRIMARY KEY,
    issue TEXT NOT NULL,
    value TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT;

  -- Calls made against each daily quota.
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
