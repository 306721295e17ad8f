-- Up Migration

-- Pads each number to ten digits, so that "Hot tub 2" sorts before "Hot tub 10".
CREATE FUNCTION to_natural_sort_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN regexp_replace(
    regexp_replace(lower(name), '[0-9]+', '000000000\&', 'g'), '0*([0-9]{10,})', '\1', 'g');

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  name text NOT NULL,
  sort_name text GENERATED ALWAYS AS (to_natural_sort_key(name)) STORED,
  type text NOT NULL,
  location_note text NOT NULL DEFAULT '',
  photo_id uuid REFERENCES files,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON assets (park_id, sort_name, id);
CREATE INDEX ON assets (park_id, module_key, sort_name, id);
