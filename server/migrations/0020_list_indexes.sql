-- Up Migration

-- Each of these outcomes is a few per cent of a park's tasks, and has its own list.
CREATE INDEX tasks_late ON tasks (park_id, due_at, id, module_key)
  WHERE status = 'done' AND completed_at > due_at;
CREATE INDEX tasks_failed ON tasks (park_id, due_at, id, module_key)
  WHERE status = 'done' AND has_failed;
CREATE INDEX tasks_skipped ON tasks (park_id, due_at, id, module_key)
  WHERE status = 'skipped';

CREATE INDEX tasks_open_by_module ON tasks (park_id, module_key, due_at, id) WHERE status = 'open';
