/** `records` is the source of truth. `day_outs` and `ascents` index the dayOut records. */
export const CREATE_LOG_TABLES = `
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    payload TEXT, -- JSON; NULL is a tombstone
    PRIMARY KEY (type, id)
  );

  CREATE TABLE outbox (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (type, id),
    FOREIGN KEY (type, id) REFERENCES records (type, id)
  ) WITHOUT ROWID;

  CREATE TABLE day_outs (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    ascent_count INTEGER NOT NULL,
    photo_path TEXT,
    summary TEXT NOT NULL, -- JSON of DaySummary
    search_key TEXT NOT NULL
  );
  CREATE INDEX day_outs_by_date ON day_outs (date, created_at, id, ascent_count);
  CREATE INDEX day_outs_by_photo ON day_outs (photo_path) WHERE photo_path IS NOT NULL;

  CREATE TABLE ascents (
    day_out_id TEXT NOT NULL REFERENCES day_outs (id) ON DELETE CASCADE,
    peak_id TEXT NOT NULL,
    PRIMARY KEY (day_out_id, peak_id)
  ) WITHOUT ROWID;
  CREATE INDEX ascents_by_peak ON ascents (peak_id);
`;
