-- Up Migration

-- A search reads one list of rows from the text index for each of its terms. So each organisation
-- has its own terms, and a word of up to 8 characters is a single term.

DROP INDEX incidents_search, maintenance_jobs_search, documents_search, task_search_texts_search;
DROP FUNCTION to_search_terms, to_search_query;

-- Returns the substrings of up to 8 characters of each word, with the space before it. Each has the
-- start of `org_id` as a prefix; if two organisations share it, the search's park filter applies.
-- The cost makes the planner read the index rather than call this for each row.
CREATE FUNCTION to_search_terms(org_id uuid, search_text text) RETURNS tsvector
  LANGUAGE plpgsql IMMUTABLE COST 10000 SET jit = off AS $$
DECLARE
  -- An index build also reads row versions from before `park_org_id` was filled in.
  prefix text := coalesce(left(org_id::text, 4), '');
BEGIN
  RETURN array_to_tsvector(ARRAY(
    WITH words AS (
      SELECT DISTINCT ' ' || string_to_table(search_text, ' ') AS word
    ), chunks AS (
      -- substr counts from the start of its text, which is slow for each position of a huge word.
      SELECT substr(word, generate_series(1, length(word), 100), 107) AS chunk FROM words
    ), longest_terms AS (
      SELECT substr(chunk, generate_series(1, least(length(chunk), 100)), 8) AS term FROM chunks
    )
    SELECT prefix || left(term, generate_series(1, length(term))) FROM longest_terms));
END $$;

-- Returns a query that matches the terms of every text that contains `fragment`: the longest term
-- at each end of each word of `fragment`. Every text has a term for " ".
CREATE FUNCTION to_search_query(org_id uuid, fragment text) RETURNS tsquery
  LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  prefix text := left(org_id::text, 4);
BEGIN
  RETURN (
    SELECT coalesce(string_agg(DISTINCT array_to_tsvector(ARRAY[prefix || term])::text, ' & '),
      quote_literal(prefix || ' '))
    FROM regexp_matches(fragment, ' ?[^ ]+', 'g') AS match,
      unnest(match) AS word,
      unnest(ARRAY[left(word, 8), right(word, 8)]) AS term);
END $$;

ALTER TABLE task_search_texts ADD park_org_id uuid;
UPDATE task_search_texts SET park_org_id = org_id FROM parks WHERE parks.id = park_id;
CREATE TRIGGER task_search_texts_copy_org_id BEFORE INSERT ON task_search_texts
  FOR EACH ROW EXECUTE FUNCTION copy_park_org_id();

-- For grouping only: these weeks start on Thursday at 00:00 UTC.
CREATE FUNCTION to_week_start(instant timestamptz) RETURNS timestamptz LANGUAGE sql IMMUTABLE
  RETURN date_bin('7 days', instant, 'epoch');

-- No B-tree has `ARRAY[park_id]`, so a condition on it can use only these indexes. The week lets a
-- search try the start of its list first; a scan skips rows by the columns in order, so it precedes
-- the list's filters and the terms. Every search reads an index's whole pending list, so that is
-- kept small or switched off.
CREATE INDEX incidents_search ON incidents USING gin
  ((ARRAY[park_id]), to_week_start(occurred_at), status, type, severity, riddor,
    to_search_terms(park_org_id, search_text || ' ' || people_search_text))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX maintenance_jobs_search ON maintenance_jobs USING gin
  ((ARRAY[park_id]), (CASE WHEN sort_rank > 0 THEN 'infinity' ELSE to_week_start(created_at) END),
    assignee_id, module_key, status, priority, to_search_terms(park_org_id, search_text))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX documents_search ON documents USING gin
  ((ARRAY[park_id]), module_key, category, to_search_terms(park_org_id, search_text))
  WITH (fastupdate = off)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX task_search_texts_search ON task_search_texts USING gin
  ((ARRAY[park_id]), to_search_terms(park_org_id, search_text)) WITH (fastupdate = off);

-- With statistics, the planner would scan the table for a term that is in nearly every row.
ALTER INDEX incidents_search ALTER 7 SET STATISTICS 0;
ALTER INDEX maintenance_jobs_search ALTER 7 SET STATISTICS 0;
ALTER INDEX documents_search ALTER 4 SET STATISTICS 0;
ALTER INDEX task_search_texts_search ALTER 2 SET STATISTICS 0;
