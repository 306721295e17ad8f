-- Up Migration

-- Each filter of a list has an index in the list's order, so a rare value never scans history.

CREATE INDEX tasks_on_time ON tasks (park_id, due_at, id)
  WHERE status = 'done' AND completed_at <= due_at;
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, park_id, due_at, id)
  WHERE assignee_id IS NOT NULL;
CREATE INDEX tasks_open_by_assignee ON tasks (assignee_id, park_id, due_at, id)
  WHERE assignee_id IS NOT NULL AND status = 'open';

CREATE INDEX check_records_failed_by_module ON check_records (park_id, module_key, completed_at, id)
  WHERE failed_count > 0;

DROP INDEX incidents_open;
CREATE INDEX incidents_open ON incidents (park_id, occurred_at, id) INCLUDE (reported_by, client_id)
  WHERE status <> 'closed' AND deleted_at IS NULL;
CREATE INDEX incidents_by_type ON incidents (park_id, type, occurred_at, id);
CREATE INDEX incidents_by_severity ON incidents (park_id, severity, occurred_at, id);
CREATE INDEX incidents_riddor ON incidents (park_id, occurred_at, id) WHERE riddor;

CREATE INDEX maintenance_jobs_by_status ON maintenance_jobs
  (park_id, status, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX maintenance_jobs_by_priority ON maintenance_jobs
  (park_id, priority, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX maintenance_jobs_by_assignee ON maintenance_jobs
  (assignee_id, park_id, sort_rank, created_at, id) WHERE deleted_at IS NULL;

-- Nearly every event is a completed check, which the unfiltered index finds as quickly.
CREATE INDEX audit_events_by_action ON audit_events (park_id, action, created_at, sequence_number)
  WHERE action <> 'completed';

CREATE INDEX documents_current_across_parks ON documents
  (module_key, coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX documents_current_by_category ON documents
  (module_key, category, coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

-- The last date that counts as soon, for an expiry or a review.
CREATE FUNCTION get_expiry_horizon(today date) RETURNS date LANGUAGE sql IMMUTABLE
  RETURN today + 30;

CREATE OR REPLACE FUNCTION get_expiry_status(expires_on date, today date) RETURNS text
  LANGUAGE sql IMMUTABLE
  RETURN CASE
    WHEN expires_on < today THEN 'expired'
    WHEN expires_on <= get_expiry_horizon(today) THEN 'expiring'
    ELSE 'valid'
  END;
