-- Up Migration

CREATE TABLE weeks (
  -- The date of the week's Monday.
  id date PRIMARY KEY,
  state text NOT NULL CHECK (state IN ('open', 'closing', 'final'))
);

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  season_month text NOT NULL,
  name text NOT NULL,
  UNIQUE (season_month, name)
);

-- One row per team and week, from that team's side. An ordinary matchup is two rows that name
-- each other; a one-sided matchup is a single row. Totals and result are written at the close.
-- A team has a row in every week from its first to the end of its month, even without members.
CREATE TABLE matchups (
  week_id date NOT NULL REFERENCES weeks,
  team_id uuid NOT NULL REFERENCES teams,
  opponent_team_id uuid REFERENCES teams,
  total_tenths integer,
  opponent_total_tenths integer,
  result text CHECK (result IN ('win', 'loss', 'tie')),
  PRIMARY KEY (week_id, team_id)
);

-- An empty slot has no row, or a reserved one.
CREATE TABLE roster_slots (
  week_id date NOT NULL,
  team_id uuid NOT NULL,
  slot_index smallint NOT NULL CHECK (slot_index BETWEEN 0 AND 4),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The slot is empty this week and kept for user_id, whose membership has expired.
  is_reserved boolean NOT NULL DEFAULT false,
  PRIMARY KEY (week_id, team_id, slot_index),
  UNIQUE (user_id, week_id),
  FOREIGN KEY (week_id, team_id) REFERENCES matchups
);

-- Written once, at the close, for each runner who had a slot or a counted run in the week.
CREATE TABLE weekly_scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_id date NOT NULL,
  -- NULL for a week without a team.
  team_id uuid,
  -- 0 without a counted run.
  best_raw_tenths integer NOT NULL,
  handicap_tenths integer NOT NULL,
  adjusted_tenths integer NOT NULL,
  counts boolean NOT NULL,
  baseline_week smallint,
  -- The baseline that set this week's handicap, and the baseline that includes this week.
  baseline_before_tenths integer,
  baseline_after_tenths integer,
  PRIMARY KEY (user_id, week_id)
);
