-- Up Migration

-- An entry keeps the sources of its text, so that the text is normalised only when they change.
DROP FUNCTION to_task_search_entry;
DROP INDEX task_search_entries_by_park;
ALTER TABLE task_search_entries DROP search_text,
  ADD title text, ADD asset_search_name text, ADD park_org_id uuid;
UPDATE task_search_entries AS entry
SET title = coalesce((SELECT title FROM tasks WHERE id = entry.id), ''),
  asset_search_name = (SELECT search_name FROM assets WHERE id = asset_id),
  park_org_id = (SELECT org_id FROM parks WHERE id = park_id);
ALTER TABLE task_search_entries ALTER title SET NOT NULL,
  ADD search_text text NOT NULL
    GENERATED ALWAYS AS (coalesce(asset_search_name, '') || ' ' || to_search_text(title)) STORED,
  ADD text_key uuid NOT NULL GENERATED ALWAYS AS (
    md5(park_id::text || md5(title) || coalesce(asset_search_name, ''))::uuid
  ) STORED;

CREATE TRIGGER task_search_entries_copy_org_id BEFORE INSERT ON task_search_entries
  FOR EACH ROW EXECUTE FUNCTION copy_park_org_id();

CREATE INDEX task_search_entries_by_due_time ON task_search_entries (park_org_id, due_at, id);
CREATE INDEX task_search_entries_open ON task_search_entries (park_org_id, due_at, id)
  WHERE status = 'open';
CREATE INDEX task_search_entries_by_park ON task_search_entries (park_id, due_at, id);
CREATE INDEX task_search_entries_by_text ON task_search_entries (text_key, due_at);

-- The caller must hold the row lock of `task`.
CREATE OR REPLACE FUNCTION save_task_search_entry(task tasks) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE task_search_entries
  SET module_key = task.module_key, assignee_id = task.assignee_id, due_at = task.due_at,
    status = task.status
  WHERE id = task.id AND title = task.title AND asset_id IS NOT DISTINCT FROM task.asset_id;
  IF FOUND THEN
    RETURN;
  END IF;

  DELETE FROM task_search_entries WHERE id = task.id;
  INSERT INTO task_search_entries (id, park_id, module_key, template_id, asset_id, assignee_id,
    due_at, status, title, asset_search_name)
  VALUES (task.id, task.park_id, task.module_key, task.template_id, task.asset_id,
    task.assignee_id, task.due_at, task.status, task.title,
    (SELECT search_name FROM assets WHERE id = task.asset_id));
END $$;

-- A check's tasks share one text, so the text index covers each park's distinct texts and does not
-- grow with the overdue tasks. A row can repeat: a unique key would make one transaction wait for
-- another. Rows are never deleted, because a concurrent entry may have just relied on one.
CREATE TABLE task_search_texts AS
  SELECT DISTINCT text_key, park_id, search_text FROM task_search_entries;
CREATE INDEX task_search_texts_by_key ON task_search_texts (text_key);
CREATE INDEX task_search_texts_search ON task_search_texts
  USING gin ((ARRAY[park_id]), to_search_terms(search_text)) WITH (fastupdate = off);
ALTER INDEX task_search_texts_search ALTER 2 SET STATISTICS 0;

CREATE FUNCTION add_task_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO task_search_texts SELECT NEW.text_key, NEW.park_id, NEW.search_text
  WHERE NOT EXISTS (SELECT FROM task_search_texts WHERE text_key = NEW.text_key);
  RETURN NULL;
END $$;

CREATE TRIGGER task_search_entries_add_text AFTER INSERT OR UPDATE OF asset_search_name
  ON task_search_entries FOR EACH ROW EXECUTE FUNCTION add_task_search_text();

ANALYZE task_search_entries, task_search_texts;
