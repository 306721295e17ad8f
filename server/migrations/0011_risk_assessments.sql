-- Up Migration

CREATE TABLE risk_assessments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  -- The latest version is a draft unless it is also the approved one.
  latest_version integer NOT NULL DEFAULT 1,
  approved_version integer,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON risk_assessments (park_id) WHERE deleted_at IS NULL;

-- A draft row is edited in place. An approved row is immutable.
CREATE TABLE risk_assessment_versions (
  assessment_id uuid NOT NULL REFERENCES risk_assessments,
  version integer NOT NULL,
  title text NOT NULL,
  -- [{hazard, peopleAtRisk, likelihood, severity, score, controls, residualLikelihood,
  --   residualSeverity, residual}]
  hazards jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'approved')),
  review_on date CHECK (status = 'draft' OR review_on IS NOT NULL),
  approved_by uuid REFERENCES users,
  approved_by_name text,
  approved_at timestamptz(3),
  updated_by_name text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (assessment_id, version)
);

-- The version of each assessment that staff read, and that reminders and reports use.
CREATE VIEW approved_risk_assessments AS
  SELECT id, park_id, version, title, hazards, review_on, approved_by, approved_by_name, approved_at
  FROM risk_assessments
  JOIN risk_assessment_versions ON assessment_id = id AND version = approved_version
  WHERE deleted_at IS NULL;
