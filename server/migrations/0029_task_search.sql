-- Up Migration

-- Search covers today's and the overdue tasks. They are few and scattered across `tasks`, so they
-- are copied to a table that is small enough to index by text.

-- One row, which a background job moves forward. It has no bounds until that job first runs.
CREATE TABLE task_search_window (starts_at timestamptz NOT NULL, ends_at timestamptz NOT NULL);
INSERT INTO task_search_window VALUES ('-infinity', 'infinity');

CREATE VIEW searchable_tasks AS
  SELECT tasks.id, tasks.park_id, tasks.module_key, template_id, asset_id, assignee_id, due_at,
    status, concat(search_name, ' ', lower(to_search_text(title))) AS search_text
  FROM (
    SELECT * FROM tasks
    WHERE due_at >= (SELECT starts_at FROM task_search_window)
      AND due_at < (SELECT ends_at FROM task_search_window)
    UNION ALL
    SELECT * FROM tasks
    WHERE due_at < (SELECT starts_at FROM task_search_window) AND status = 'open'
  ) AS tasks
  LEFT JOIN assets ON assets.id = asset_id;

-- A copy of searchable_tasks. The background job fills it with the tasks that already exist.
CREATE TABLE task_search_entries (LIKE searchable_tasks, PRIMARY KEY (id))
  WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE INDEX task_search_entries_by_text ON task_search_entries
  USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CREATE INDEX task_search_entries_by_due_time ON task_search_entries (due_at, id)
  INCLUDE (park_id, status, search_text);
CREATE INDEX task_search_entries_open ON task_search_entries (due_at, id)
  INCLUDE (park_id, search_text) WHERE status = 'open';
CREATE INDEX task_search_entries_by_park ON task_search_entries (park_id);
CREATE INDEX task_search_entries_by_assignee ON task_search_entries (assignee_id)
  WHERE assignee_id IS NOT NULL;

-- The caller must hold the task's row lock.
CREATE FUNCTION refresh_task_search_entry(task_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM task_search_entries WHERE id = task_id;
  INSERT INTO task_search_entries SELECT * FROM searchable_tasks WHERE id = task_id;
END $$;

CREATE FUNCTION copy_task_for_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_task_search_entry(NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER tasks_copy_for_search
  AFTER INSERT OR UPDATE OF module_key, asset_id, assignee_id, due_at, status, title
  ON tasks FOR EACH ROW EXECUTE FUNCTION copy_task_for_search();
