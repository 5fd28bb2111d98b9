-- Up Migration

CREATE TABLE name_reports (
  reporter_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The name as reported. A report has no effect while its user has another name.
  display_name text NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (reporter_user_id, reported_user_id, display_name)
);

CREATE INDEX name_reports_reported_user_id_index ON name_reports (reported_user_id);
