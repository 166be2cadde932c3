/** Sync bookkeeping. None of these tables holds a part of the log. */
export const CREATE_SYNC_TABLES = `
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_id TEXT,
    last_synced_at INTEGER
  );
  INSERT INTO sync_state (id) VALUES (1);

  -- The cursor: every batch that this database has applied or pushed.
  CREATE TABLE applied_batches (name TEXT PRIMARY KEY) WITHOUT ROWID;

  -- The part of each applied batch that this app version cannot read.
  CREATE TABLE set_aside_batches (
    name TEXT PRIMARY KEY,
    content TEXT NOT NULL,
    record_count INTEGER NOT NULL
  );

  -- Cloud photos to which no day refers, and when that was first observed.
  CREATE TABLE unreferenced_photos (
    photo_path TEXT PRIMARY KEY,
    first_seen_at INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
