-- Up Migration

CREATE TABLE runs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The workout's id in the health store.
  id text COLLATE "C" NOT NULL,
  -- Assigned on first receipt. Not a foreign key: a run can predate the league's first week.
  week_id date NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  type text NOT NULL CHECK (type IN ('outdoor', 'treadmill')),
  distance_micromiles integer,
  duration_sec integer NOT NULL CHECK (duration_sec > 0),
  avg_heart_rate double precision,
  is_manual_entry boolean NOT NULL,
  source_name text NOT NULL,
  raw_score_tenths integer,
  status text NOT NULL CHECK (status IN ('counted', 'tooShort', 'flagged', 'hidden', 'ineligible')),
  status_reason text,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Serves the pages of a user's runs, and the weeks that a sync loads.
CREATE INDEX runs_chronological_index ON runs (user_id, week_id, start_at, id);

-- Live standings and baselines read only this index.
CREATE INDEX runs_counted_index ON runs (user_id, week_id DESC, raw_score_tenths DESC)
  WHERE status = 'counted';

-- An index-only scan visits the table for pages that are not yet vacuumed. At the default factor
-- of 0.2, those would be all the recent weeks, which are read most.
ALTER TABLE runs SET (autovacuum_vacuum_insert_scale_factor = 0.01);
