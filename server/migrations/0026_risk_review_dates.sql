-- Up Migration

-- Copied from the approved version, so that the list sorts and counts without a join.
ALTER TABLE risk_assessments ADD approved_review_on date;
UPDATE risk_assessments SET approved_review_on = review_on
FROM risk_assessment_versions WHERE assessment_id = id AND version = approved_version;
