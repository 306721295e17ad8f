-- Up Migration

-- The list sorts and counts every assessment of its parks, which this serves without the table.
DROP INDEX risk_assessments_park_id_idx;
CREATE INDEX risk_assessments_by_park ON risk_assessments (park_id)
  INCLUDE (id, latest_version, approved_version, approved_review_on) WHERE deleted_at IS NULL;
