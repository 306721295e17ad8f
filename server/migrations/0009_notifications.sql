-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  park_id uuid REFERENCES parks,
  kind text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  module_key text,
  title text NOT NULL,
  body text NOT NULL,
  -- Identifies the event, so that a repeated request or background job notifies once.
  deduplication_key text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
