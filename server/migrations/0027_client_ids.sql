-- Up Migration

-- Optional in requests. A retry after a lost response repeats it, and creates no duplicate.
-- Neither table records a creator, so the id is unique within the parent instead of the user.
ALTER TABLE parks ADD client_id uuid, ADD UNIQUE (org_id, client_id);
ALTER TABLE risk_assessments ADD client_id uuid, ADD UNIQUE (park_id, client_id);
