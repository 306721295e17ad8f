-- Up Migration

CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  type text NOT NULL
    CHECK (type IN ('injury', 'near_miss', 'property_damage', 'fire', 'environmental')),
  occurred_at timestamptz(3) NOT NULL,
  location text NOT NULL,
  description text NOT NULL,
  people text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
  riddor boolean NOT NULL,
  riddor_reported_on date,
  riddor_reference text,
  actions text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'investigating', 'closed')),
  closure_note text,
  -- Stays true after a reopening: an incident that was ever closed cannot be deleted.
  was_ever_closed boolean NOT NULL DEFAULT false,
  reported_by uuid NOT NULL REFERENCES users,
  reported_by_name text NOT NULL,
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (reported_by, client_id)
);
CREATE INDEX ON incidents (park_id, occurred_at, id);
CREATE INDEX incidents_open ON incidents (park_id) WHERE status <> 'closed' AND deleted_at IS NULL;

CREATE TABLE maintenance_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'urgent')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done')),
  assignee_id uuid REFERENCES members,
  due_at timestamptz(3),
  asset_id uuid REFERENCES assets,
  source_record_id uuid REFERENCES check_records,
  source_incident_id uuid REFERENCES incidents,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  created_by uuid NOT NULL REFERENCES users,
  created_by_name text NOT NULL,
  completed_by_name text,
  completed_at timestamptz(3),
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  UNIQUE (created_by, client_id)
);
CREATE INDEX ON maintenance_jobs (park_id, created_at, id);
CREATE INDEX ON maintenance_jobs (source_record_id) WHERE source_record_id IS NOT NULL;
