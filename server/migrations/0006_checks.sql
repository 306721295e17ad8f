-- Up Migration

CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  -- Both are NULL for a one-off task.
  template_id uuid REFERENCES check_templates,
  template_version integer,
  asset_id uuid REFERENCES assets,
  title text NOT NULL,
  available_at timestamptz(3) NOT NULL,
  due_at timestamptz(3) NOT NULL,
  due_on date GENERATED ALWAYS AS ((due_at AT TIME ZONE 'Europe/London')::date) STORED,
  assignee_id uuid REFERENCES members,
  -- "overdue" is derived on read. A removed task is in no list or count, but keeps its row so
  -- that a phone that was offline can still complete it.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'skipped', 'removed')),
  completed_record_id uuid,
  -- Copied from the completing record, so that counts need no join.
  completed_at timestamptz(3),
  has_failed boolean NOT NULL DEFAULT false,
  skip_reason text,
  skipped_by uuid REFERENCES users,
  skipped_by_name text,
  skipped_at timestamptz(3),
  is_reminder_sent boolean NOT NULL DEFAULT false,
  is_overdue_alert_sent boolean NOT NULL DEFAULT false
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_analyze_scale_factor = 0.01);

CREATE UNIQUE INDEX tasks_occurrence ON tasks (template_id, due_at, asset_id) NULLS NOT DISTINCT
  WHERE template_id IS NOT NULL;
CREATE INDEX tasks_open ON tasks (park_id, due_at, id) INCLUDE (module_key) WHERE status = 'open';
CREATE INDEX tasks_by_module ON tasks (park_id, module_key, due_at, id);

CREATE TABLE check_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  -- NULL for an on-demand or extra record.
  task_id uuid REFERENCES tasks,
  template_id uuid,
  template_version integer,
  asset_id uuid REFERENCES assets,
  title text NOT NULL,
  -- [{itemId, value, failed, notApplicable?, actionNote?}]
  answers jsonb NOT NULL,
  note text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  failed_count integer NOT NULL,
  completed_by uuid NOT NULL REFERENCES users,
  completed_by_name text NOT NULL,
  completed_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  deleted_at timestamptz(3),
  deleted_by_name text,
  FOREIGN KEY (template_id, template_version) REFERENCES check_template_versions,
  UNIQUE (completed_by, client_id)
);
CREATE INDEX ON check_records (park_id, completed_at, id);
CREATE INDEX ON check_records (park_id, module_key, completed_at, id);
CREATE INDEX ON check_records (asset_id, completed_at, id);
