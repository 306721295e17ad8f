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
  -- Copied from the completing record, so that counts and lists need no join.
  completed_at timestamptz(3),
  completed_by_name text,
  has_failed boolean NOT NULL DEFAULT false,
  skip_reason text,
  skipped_by uuid REFERENCES users,
  skipped_by_name text,
  skipped_at timestamptz(3),
  skip_client_id uuid,
  is_reminder_sent boolean NOT NULL DEFAULT false,
  is_overdue_alert_sent boolean NOT NULL DEFAULT false,
  -- The transaction that last changed the task. Unlike a timestamp, it lets a phone fetch changes
  -- without missing those that commit out of order.
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_analyze_scale_factor = 0.01);

CREATE UNIQUE INDEX tasks_occurrence ON tasks (template_id, due_at, asset_id) NULLS NOT DISTINCT
  WHERE template_id IS NOT NULL;
CREATE INDEX tasks_open ON tasks (park_id, due_at, id) INCLUDE (module_key) WHERE status = 'open';
CREATE INDEX tasks_by_due_time ON tasks (park_id, due_at, id);
CREATE INDEX tasks_by_module ON tasks (park_id, module_key, due_at, id);
CREATE INDEX tasks_by_change ON tasks (park_id, changed_xid);

CREATE FUNCTION set_changed_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_xid := pg_current_xact_id();
  RETURN NEW;
END $$;

CREATE TRIGGER tasks_track_change
  BEFORE UPDATE OF module_key, template_version, asset_id, title, available_at, due_at,
    assignee_id, status
  ON tasks FOR EACH ROW EXECUTE FUNCTION set_changed_xid();

CREATE TABLE check_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  -- NULL for an on-demand or extra record.
  task_id uuid REFERENCES tasks,
  -- True for a second completion that was kept.
  is_extra boolean NOT NULL DEFAULT false,
  -- The task's due time at completion.
  due_at timestamptz(3),
  template_id uuid,
  template_version integer,
  asset_id uuid REFERENCES assets,
  title text NOT NULL,
  -- [{itemId, value, failed, notApplicable?, actionNote?, photoIds?}]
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
CREATE INDEX check_records_failed ON check_records (park_id, completed_at, id) WHERE failed_count > 0;
