-- Up Migration

-- Normalising a row's text costs far more than matching it, so the tables that the app searches
-- across parks store the result.

ALTER TABLE assets
  ADD search_name text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(name))) STORED;
DROP INDEX assets_search;
CREATE INDEX assets_search ON assets USING gin (search_name gin_trgm_ops) WITH (fastupdate = off);

ALTER TABLE parks
  ADD search_name text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(name))) STORED;
ALTER TABLE members
  ADD search_name text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(display_name))) STORED;
ALTER TABLE users ADD search_email text GENERATED ALWAYS AS (lower(to_search_text(email))) STORED;
ALTER TABLE check_template_versions
  ADD search_title text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(title))) STORED;
ALTER TABLE training_records
  ADD search_course text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(course))) STORED;

CREATE OR REPLACE VIEW current_training_records AS
  SELECT * FROM training_records WHERE deleted_at IS NULL AND NOT is_superseded;

CREATE FUNCTION join_hazard_names(hazards jsonb) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN array_to_string(ARRAY(SELECT item ->> 'hazard' FROM jsonb_array_elements(hazards) item), ' ');

ALTER TABLE risk_assessment_versions ADD search_text text NOT NULL
  GENERATED ALWAYS AS (lower(to_search_text(title || ' ' || join_hazard_names(hazards)))) STORED;

-- Jobs and documents are also found by their asset's name, which a trigger copies to them.
-- After a rename, a background job refreshes the copies.
ALTER TABLE maintenance_jobs DROP search_text, ADD asset_search_name text;
ALTER TABLE documents ADD asset_search_name text;
UPDATE maintenance_jobs SET asset_search_name = search_name FROM assets WHERE assets.id = asset_id;
UPDATE documents SET asset_search_name = search_name FROM assets WHERE assets.id = asset_id;

ALTER TABLE maintenance_jobs ADD search_text text NOT NULL GENERATED ALWAYS AS (
  coalesce(asset_search_name, '') || ' ' || lower(to_search_text(title || ' ' || description))
) STORED;
ALTER TABLE documents ADD search_text text NOT NULL GENERATED ALWAYS AS (
  coalesce(asset_search_name, '') || ' ' || lower(to_search_text(title))
) STORED;

CREATE OR REPLACE VIEW current_documents AS
  SELECT * FROM documents
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

CREATE FUNCTION copy_asset_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.asset_search_name := (SELECT search_name FROM assets WHERE id = NEW.asset_id);
  RETURN NEW;
END $$;

CREATE TRIGGER maintenance_jobs_copy_asset_name BEFORE INSERT OR UPDATE OF asset_id
  ON maintenance_jobs FOR EACH ROW EXECUTE FUNCTION copy_asset_search_name();
CREATE TRIGGER documents_copy_asset_name BEFORE INSERT OR UPDATE OF asset_id
  ON documents FOR EACH ROW EXECUTE FUNCTION copy_asset_search_name();

-- An incident is likewise found by its park's name.
ALTER TABLE incidents DROP search_text, ADD park_search_name text;
UPDATE incidents SET park_search_name = search_name FROM parks WHERE parks.id = park_id;
ALTER TABLE incidents ADD search_text text NOT NULL GENERATED ALWAYS AS (
  lower(to_search_text(
    replace(type, '_', ' ') || ' ' || location || ' ' || description || ' ' || actions || ' '
      || reported_by_name || ' ' || coalesce(riddor_reference, '')
  )) || ' ' || park_search_name
) STORED;

CREATE FUNCTION copy_park_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.park_search_name := (SELECT search_name FROM parks WHERE id = NEW.park_id);
  RETURN NEW;
END $$;

CREATE TRIGGER incidents_copy_park_name BEFORE INSERT ON incidents
  FOR EACH ROW EXECUTE FUNCTION copy_park_search_name();

-- Overdue tasks are scattered across the heap, so a search reads them from the index alone.
DROP INDEX tasks_open;
CREATE INDEX tasks_open ON tasks (park_id, due_at, id)
  INCLUDE (module_key, template_id, asset_id, title) WHERE status = 'open';

CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The planner reads a rare word from the trigram index, and a common one in the list's order.
-- Every search reads the index's whole pending list, so that is kept small or switched off.
CREATE INDEX maintenance_jobs_search ON maintenance_jobs
  USING gin (park_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CREATE INDEX maintenance_jobs_across_parks ON maintenance_jobs (sort_rank, created_at, id);
CREATE INDEX documents_search ON documents
  USING gin (search_text gin_trgm_ops) WITH (fastupdate = off)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX incidents_search ON incidents
  USING gin (park_id, (search_text || ' ' || people_search_text) gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX incidents_across_parks ON incidents (occurred_at, id);

DROP FUNCTION matches_search, to_search_patterns;
