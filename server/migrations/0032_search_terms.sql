-- Up Migration

-- A search reads one list of rows from the text index for each of its terms. A word has a trigram
-- for almost every letter, but at most two of the terms below.

-- Returns the substrings of 1, 2, 3 and 5 characters of each word, with the space before it.
-- The cost makes the planner read the index rather than call this for each row.
CREATE FUNCTION to_search_terms(search_text text) RETURNS tsvector
  LANGUAGE plpgsql IMMUTABLE COST 10000 SET jit = off AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(
    WITH words AS (
      SELECT DISTINCT ' ' || string_to_table(search_text, ' ') AS word
    ), chunks AS (
      -- substr counts from the start of its text, which is slow for each position of a huge word.
      SELECT substr(word, generate_series(1, length(word), 100), 104) AS chunk FROM words
    ), longest_terms AS (
      SELECT substr(chunk, generate_series(1, least(length(chunk), 100)), 5) AS term FROM chunks
    )
    SELECT unnest(ARRAY[left(term, 1), left(term, 2), left(term, 3), term]) FROM longest_terms));
END $$;

-- Returns a query that matches the terms of every text that contains `fragment`: the longest term
-- at each end of each word of `fragment`. Every text has the term " ".
CREATE FUNCTION to_search_query(fragment text) RETURNS tsquery LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(string_agg(DISTINCT array_to_tsvector(ARRAY[term])::text, ' & '), ''' ''')
    FROM regexp_matches(fragment, ' ?[^ ]+', 'g') AS match,
      unnest(match) AS word,
      least(length(word), CASE WHEN length(word) < 5 THEN 3 ELSE 5 END) AS term_length,
      unnest(ARRAY[left(word, term_length), right(word, term_length)]) AS term);
END $$;

CREATE FUNCTION to_like_pattern(fragment text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN '%' || regexp_replace(fragment, '[\\%_]', '\\\&', 'g') || '%';
END $$;

DROP INDEX incidents_search, maintenance_jobs_search, documents_search,
  incidents_across_parks, maintenance_jobs_across_parks, documents_current_by_expiry;

-- A search first scans its list in order, for each park or across their organisation.
ALTER TABLE incidents ADD park_org_id uuid;
ALTER TABLE maintenance_jobs ADD park_org_id uuid;
ALTER TABLE documents ADD park_org_id uuid;
UPDATE incidents SET park_org_id = org_id FROM parks WHERE parks.id = park_id;
UPDATE maintenance_jobs SET park_org_id = org_id FROM parks WHERE parks.id = park_id;
UPDATE documents SET park_org_id = org_id FROM parks WHERE parks.id = park_id;

CREATE FUNCTION copy_park_org_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.park_org_id := (SELECT org_id FROM parks WHERE id = NEW.park_id);
  RETURN NEW;
END $$;

CREATE TRIGGER incidents_copy_org_id BEFORE INSERT ON incidents
  FOR EACH ROW EXECUTE FUNCTION copy_park_org_id();
CREATE TRIGGER maintenance_jobs_copy_org_id BEFORE INSERT ON maintenance_jobs
  FOR EACH ROW EXECUTE FUNCTION copy_park_org_id();
CREATE TRIGGER documents_copy_org_id BEFORE INSERT ON documents
  FOR EACH ROW EXECUTE FUNCTION copy_park_org_id();

CREATE OR REPLACE VIEW current_documents AS
  SELECT *, coalesce(expires_on, 'infinity') AS expiry_key FROM documents
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

CREATE INDEX incidents_across_parks ON incidents (park_org_id, occurred_at, id);
CREATE INDEX maintenance_jobs_across_parks ON maintenance_jobs
  (park_org_id, sort_rank, created_at, id);
CREATE INDEX documents_current_by_expiry ON documents
  (park_org_id, coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX documents_current_by_park_expiry ON documents
  (park_id, coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

-- No B-tree has `ARRAY[park_id]`, so a condition on it can use only these indexes. The middle
-- columns are the list's filters. Every search reads an index's whole pending list, so that is kept
-- small or switched off.
CREATE INDEX incidents_search ON incidents USING gin
  ((ARRAY[park_id]), status, type, severity, riddor,
    to_search_terms(search_text || ' ' || people_search_text))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX maintenance_jobs_search ON maintenance_jobs USING gin
  ((ARRAY[park_id]), assignee_id, module_key, status, priority, to_search_terms(search_text))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX documents_search ON documents USING gin
  ((ARRAY[park_id]), module_key, category, to_search_terms(search_text)) WITH (fastupdate = off)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

-- With statistics, the planner would scan the table for a term that is in nearly every row.
ALTER INDEX incidents_search ALTER 6 SET STATISTICS 0;
ALTER INDEX maintenance_jobs_search ALTER 6 SET STATISTICS 0;
ALTER INDEX documents_search ALTER 4 SET STATISTICS 0;
