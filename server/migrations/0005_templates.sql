-- Up Migration

CREATE TABLE check_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  -- The latest row of check_template_versions.
  version integer NOT NULL DEFAULT 1,
  asset_ids uuid[] NOT NULL DEFAULT '{}',
  recurrence text NOT NULL
    CHECK (recurrence IN ('daily', 'weekly', 'monthly', 'quarterly', 'yearly', 'on_demand')),
  recurrence_interval integer NOT NULL DEFAULT 1,
  due_times text[] NOT NULL,
  starts_on date NOT NULL,
  default_assignee_id uuid REFERENCES members,
  runs_during_closed_period boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  -- The starter library entry that this template was copied from.
  starter_key text,
  -- The last date on which a closed period or due time changed while this check was pending.
  carried_over_on date,
  -- The first occurrence that is too far ahead to have a task.
  due_after_horizon_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON check_templates (park_id, module_key);

-- Rows are immutable: a check record is evaluated and displayed against the version it answered.
CREATE TABLE check_template_versions (
  template_id uuid NOT NULL REFERENCES check_templates,
  version integer NOT NULL,
  title text NOT NULL,
  items jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (template_id, version)
);

CREATE TABLE closed_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  starts_on date NOT NULL,
  -- Inclusive.
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON closed_periods (park_id);
