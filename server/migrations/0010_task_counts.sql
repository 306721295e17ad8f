-- Up Migration

-- A rollup of `tasks` at three levels: park, day and module; park and day (module_key = 'all');
-- and park and module (due_on = '-infinity'). Read it through list_task_counts.
CREATE TABLE task_counts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  park_id uuid NOT NULL,
  module_key text NOT NULL,
  due_on date NOT NULL,
  open_count integer NOT NULL,
  -- The open tasks whose overdue alert has been sent.
  alerted_count integer NOT NULL,
  skipped_count integer NOT NULL,
  done_count integer NOT NULL,
  -- Both are subsets of done_count.
  late_count integer NOT NULL,
  failed_count integer NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
-- A park's days are scattered across the heap, so reads rely on an index-only scan.
CREATE INDEX task_counts_by_key ON task_counts (park_id, due_on, module_key)
  INCLUDE (open_count, alerted_count, skipped_count, done_count, late_count, failed_count);
CREATE INDEX task_counts_by_day ON task_counts (park_id, due_on)
  INCLUDE (open_count, alerted_count, skipped_count, done_count, late_count, failed_count)
  WHERE module_key = 'all';

-- Covering, because an index-only scan discards the entries of finished tasks and a bitmap scan
-- reads them until the next vacuum.
CREATE INDEX tasks_awaiting_alert_by_park ON tasks (park_id, due_at) INCLUDE (module_key, due_on)
  WHERE status = 'open' AND NOT is_overdue_alert_sent;

-- The rollup at the time `now`. A key can have several rows, so readers always sum. An overdue task
-- that has had no alert yet adds a row at each level, so the counts never wait for the alert job.
CREATE FUNCTION list_task_counts(now timestamptz)
  RETURNS TABLE (park_id uuid, module_key text, due_on date, open_count int, overdue_count int,
    skipped_count int, done_count int, late_count int, failed_count int)
  LANGUAGE sql STABLE AS $$
  SELECT park_id, module_key, due_on, open_count, alerted_count, skipped_count, done_count,
    late_count, failed_count
  FROM task_counts
  UNION ALL
  SELECT park_id, levels.*, 0, 1, 0, 0, 0, 0
  FROM tasks,
    LATERAL (VALUES (module_key, due_on), ('all', due_on), (module_key, '-infinity')) AS levels
  WHERE status = 'open' AND NOT is_overdue_alert_sent AND due_at < now
$$;

-- Adds a statement's net change to an unlocked row of each key, or to a new row if all are locked.
-- It never waits, so it neither serialises a park's submissions nor takes part in a deadlock.
CREATE FUNCTION update_task_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_rows tasks[];
  new_rows tasks[];
  delta record;
BEGIN
  IF TG_OP <> 'INSERT' THEN
    old_rows := ARRAY(SELECT ROW(old_tasks.*)::tasks FROM old_tasks);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    new_rows := ARRAY(SELECT ROW(new_tasks.*)::tasks FROM new_tasks);
  END IF;

  FOR delta IN
    SELECT park_id,
      coalesce(module_key, 'all') AS module_key,
      coalesce(due_on, '-infinity') AS due_on,
      sum(weight * (status = 'open')::int) AS open_count,
      sum(weight * (status = 'open' AND is_overdue_alert_sent)::int) AS alerted_count,
      sum(weight * (status = 'skipped')::int) AS skipped_count,
      sum(weight * (status = 'done')::int) AS done_count,
      sum(weight * (status = 'done' AND (completed_at > due_at) IS TRUE)::int) AS late_count,
      sum(weight * (status = 'done' AND has_failed)::int) AS failed_count
    FROM (
      SELECT *, -1 AS weight FROM unnest(old_rows) UNION ALL SELECT *, 1 FROM unnest(new_rows)
    ) AS changes
    GROUP BY changes.park_id,
      GROUPING SETS ((changes.due_on, changes.module_key), changes.due_on, changes.module_key)
  LOOP
    CONTINUE WHEN (delta.open_count, delta.alerted_count, delta.skipped_count, delta.done_count,
      delta.late_count, delta.failed_count) = (0, 0, 0, 0, 0, 0);

    UPDATE task_counts
    SET open_count = open_count + delta.open_count,
      alerted_count = alerted_count + delta.alerted_count,
      skipped_count = skipped_count + delta.skipped_count,
      done_count = done_count + delta.done_count,
      late_count = late_count + delta.late_count,
      failed_count = failed_count + delta.failed_count
    WHERE id = (
      SELECT id FROM task_counts
      WHERE park_id = delta.park_id AND module_key = delta.module_key AND due_on = delta.due_on
      LIMIT 1 FOR UPDATE SKIP LOCKED);

    IF NOT FOUND THEN
      INSERT INTO task_counts (park_id, module_key, due_on, open_count, alerted_count,
        skipped_count, done_count, late_count, failed_count)
      VALUES (delta.park_id, delta.module_key, delta.due_on, delta.open_count, delta.alerted_count,
        delta.skipped_count, delta.done_count, delta.late_count, delta.failed_count);
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER tasks_count_insert AFTER INSERT ON tasks
  REFERENCING NEW TABLE AS new_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_counts();
CREATE TRIGGER tasks_count_update AFTER UPDATE ON tasks
  REFERENCING OLD TABLE AS old_tasks NEW TABLE AS new_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_counts();
CREATE TRIGGER tasks_count_delete AFTER DELETE ON tasks
  REFERENCING OLD TABLE AS old_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_counts();
