-- Up Migration

-- Search covers today's and the overdue tasks. They are few and scattered across `tasks`, so they
-- are copied to a table that is small enough to index by text. A background job adds the tasks that
-- already exist, and deletes the entries that search no longer covers.
CREATE TABLE task_search_entries (
  id uuid PRIMARY KEY,
  park_id uuid NOT NULL,
  module_key text NOT NULL,
  template_id uuid,
  asset_id uuid,
  assignee_id uuid,
  due_at timestamptz(3) NOT NULL,
  status text NOT NULL,
  search_text text NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE INDEX task_search_entries_by_text ON task_search_entries
  USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CREATE INDEX task_search_entries_by_due_time ON task_search_entries (due_at, id)
  INCLUDE (park_id, status, search_text);
CREATE INDEX task_search_entries_open ON task_search_entries (due_at, id)
  INCLUDE (park_id, search_text) WHERE status = 'open';
CREATE INDEX task_search_entries_by_park ON task_search_entries (park_id);
CREATE INDEX task_search_entries_by_assignee ON task_search_entries (assignee_id)
  WHERE assignee_id IS NOT NULL;

-- One row, which the background job moves forward. Tasks due after it are not copied yet.
CREATE TABLE task_search_horizon (ends_at timestamptz NOT NULL);
INSERT INTO task_search_horizon VALUES ('infinity');

CREATE FUNCTION to_task_search_entry(task tasks) RETURNS task_search_entries
  LANGUAGE plpgsql STABLE AS $$
DECLARE
  asset_name text := (SELECT search_name FROM assets WHERE id = task.asset_id);
BEGIN
  -- 650 characters of four bytes fit in a B-tree entry.
  RETURN (task.id, task.park_id, task.module_key, task.template_id, task.asset_id,
    task.assignee_id, task.due_at, task.status,
    left(concat(asset_name, ' ', to_search_text(task.title)), 650));
END $$;

-- The caller must hold the row lock of `task`.
CREATE FUNCTION save_task_search_entry(task tasks) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO task_search_entries SELECT * FROM to_task_search_entry(task)
  ON CONFLICT (id) DO UPDATE
    SET module_key = excluded.module_key, asset_id = excluded.asset_id,
      assignee_id = excluded.assignee_id, due_at = excluded.due_at, status = excluded.status,
      search_text = excluded.search_text;
END $$;

CREATE FUNCTION copy_task_for_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF least(OLD.due_at, NEW.due_at) < (SELECT ends_at FROM task_search_horizon) THEN
    PERFORM save_task_search_entry(NEW);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER tasks_copy_for_search
  AFTER INSERT OR UPDATE OF module_key, asset_id, assignee_id, due_at, status, title
  ON tasks FOR EACH ROW EXECUTE FUNCTION copy_task_for_search();

-- Only search read this index's other included columns.
DROP INDEX tasks_open;
CREATE INDEX tasks_open ON tasks (park_id, due_at, id) INCLUDE (module_key) WHERE status = 'open';
