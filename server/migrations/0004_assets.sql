-- Up Migration

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  name text NOT NULL,
  type text NOT NULL,
  location_note text NOT NULL DEFAULT '',
  photo_id uuid REFERENCES files,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON assets (park_id, module_key);
