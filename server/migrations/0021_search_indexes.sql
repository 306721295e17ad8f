-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- `people` has its own column because not every reader of an incident may search it.
ALTER TABLE incidents
  ADD search_text text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(
    replace(type, '_', ' ') || ' ' || location || ' ' || description || ' ' || actions || ' '
      || reported_by_name || ' ' || coalesce(riddor_reference, '')
  ))) STORED,
  ADD people_search_text text NOT NULL GENERATED ALWAYS AS (lower(to_search_text(people))) STORED;

-- A list scans this index once for each park, and each scan would read the whole pending list.
CREATE INDEX incidents_search ON incidents
  USING gin ((search_text || ' ' || people_search_text) gin_trgm_ops) WITH (fastupdate = off);

ALTER TABLE maintenance_jobs ADD search_text text NOT NULL
  GENERATED ALWAYS AS (lower(to_search_text(title || ' ' || description))) STORED;

CREATE INDEX maintenance_jobs_search ON maintenance_jobs
  USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX assets_search ON assets
  USING gin (lower(to_search_text(name)) gin_trgm_ops) WITH (fastupdate = off);
