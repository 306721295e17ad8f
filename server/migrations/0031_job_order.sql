-- Up Migration

-- Unfinished jobs rank by priority and then by how soon they are due. The seconds from a due time
-- to the year 10000 are fewer than 10^12, so they never outweigh a priority.
ALTER TABLE maintenance_jobs DROP sort_rank, ADD sort_rank bigint NOT NULL GENERATED ALWAYS AS (
  CASE WHEN status = 'done' THEN 0
    ELSE array_position(ARRAY['low', 'normal', 'urgent'], priority) * 1e12
      + coalesce(extract(epoch FROM '10000-01-02T00:00Z' - due_at), 0)
  END
) STORED;

CREATE INDEX maintenance_jobs_across_parks ON maintenance_jobs (sort_rank, created_at, id);
CREATE INDEX maintenance_jobs_by_park ON maintenance_jobs
  (park_id, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX maintenance_jobs_by_status ON maintenance_jobs
  (park_id, status, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX maintenance_jobs_by_priority ON maintenance_jobs
  (park_id, priority, sort_rank, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX maintenance_jobs_by_assignee ON maintenance_jobs
  (assignee_id, park_id, sort_rank, created_at, id) WHERE deleted_at IS NULL;

ANALYZE maintenance_jobs;
