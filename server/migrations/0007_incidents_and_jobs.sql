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
  is_over_seven_day_injury boolean NOT NULL DEFAULT false,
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

CREATE TABLE incident_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  incident_id uuid NOT NULL REFERENCES incidents,
  kind text NOT NULL
    CHECK (kind IN ('open', 'investigating', 'closed', 'reopened', 'edited', 'riddor_reported')),
  note text,
  actor_name text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON incident_events (incident_id, id);

CREATE TABLE maintenance_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'urgent')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done')),
  -- Lists are in descending order of this column: urgent jobs first, done jobs last.
  sort_rank integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status = 'done' THEN 0 WHEN priority = 'low' THEN 1 WHEN priority = 'normal' THEN 2
      ELSE 3 END
  ) STORED,
  assignee_id uuid REFERENCES members,
  due_at timestamptz(3),
  asset_id uuid REFERENCES assets,
  source_record_id uuid REFERENCES check_records,
  -- Sets source_record_id if the creator's check record arrives after the job.
  source_record_client_id uuid,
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
CREATE INDEX ON maintenance_jobs (park_id, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON maintenance_jobs (asset_id) WHERE asset_id IS NOT NULL;
CREATE INDEX ON maintenance_jobs (source_incident_id) WHERE source_incident_id IS NOT NULL;
CREATE INDEX ON maintenance_jobs (source_record_id) WHERE source_record_id IS NOT NULL;
CREATE INDEX ON maintenance_jobs (source_record_client_id) WHERE source_record_client_id IS NOT NULL;

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders a thread, including comments that share a timestamp.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  parent_type text NOT NULL CHECK (parent_type IN ('job', 'incident')),
  parent_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  author_name text NOT NULL,
  body text NOT NULL,
  -- [{memberId, displayName}], with each name as it was when the comment was saved.
  mentions jsonb NOT NULL,
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (author_id, client_id)
);
CREATE INDEX ON comments (parent_id, sequence_number) WHERE deleted_at IS NULL;
