import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import { addCalendarDays } from '../../utils/time.js';
import type {
  ListRiskAssessmentsQuery,
  RiskAssessment,
  RiskAssessmentCounts,
  VersionSummary,
} from './schemas.js';

const DUE_SOON_DAY_COUNT = 30;

const ASSESSMENT_COLUMNS = `id, park_id, latest_version, approved_version, approved_review_on,
  version, title, hazards, status, review_on, approved_by, approved_by_name, approved_at,
  updated_by_name, updated_at`;

const SELECT_ASSESSMENTS = `
  SELECT id, park_id, latest_version, approved_version, review_on AS approved_review_on
  FROM risk_assessments
  LEFT JOIN risk_assessment_versions ON assessment_id = id AND version = approved_version
  WHERE deleted_at IS NULL`;

/** Expects `includesDrafts` as $1. */
const DEFAULT_VERSION = 'CASE WHEN $1 THEN latest_version ELSE approved_version END';

interface ListScope {
  includesDrafts: boolean;
  parkIds: string[];
  today: string;
}

function toScopeValues({ includesDrafts, parkIds, today }: ListScope) {
  return [includesDrafts, parkIds, today, addCalendarDays(today, DUE_SOON_DAY_COUNT)];
}

/** Sorts by review date. An assessment that has never been approved sorts as due today. */
export function listRiskAssessments(
  db: Database,
  scope: ListScope,
  query: ListRiskAssessmentsQuery,
) {
  const { status, reviewStatus, search, cursor, limit } = query;
  return queryRows<RiskAssessment>(
    db,
    // The subquery is sorted so that only the rows of the page are joined to their version.
    `SELECT ${ASSESSMENT_COLUMNS}
     FROM (
       SELECT *, coalesce(approved_review_on, $3) AS sort_date
       FROM (${SELECT_ASSESSMENTS} AND park_id = ANY ($2)) AS assessments
       ORDER BY sort_date, id
     ) AS sorted_assessments,
     LATERAL (
       SELECT * FROM risk_assessment_versions
       WHERE assessment_id = id AND version = ${DEFAULT_VERSION} LIMIT 1
     ) AS selected
     WHERE ($5::text IS NULL OR status = $5)
       AND CASE $6::text
         WHEN 'overdue' THEN approved_review_on < $3
         WHEN 'due_soon' THEN approved_review_on BETWEEN $3 AND $4
         ELSE true END
       AND ($7::text IS NULL OR matches_search(
         title || ' ' || array_to_string(
           ARRAY(SELECT item ->> 'hazard' FROM jsonb_array_elements(hazards) item), ' '),
         $7))
       AND ($8::date IS NULL OR (sort_date, id) > ($8, $9::uuid))
     ORDER BY sort_date, id
     LIMIT $10`,
    [...toScopeValues(scope), status, reviewStatus, search, cursor?.sortKey, cursor?.id, limit + 1],
  );
}

export function countRiskAssessments(db: Database, scope: ListScope) {
  return queryRow<RiskAssessmentCounts>(
    db,
    `SELECT count(*) FILTER (WHERE approved_review_on < $3) AS overdue_count,
       count(*) FILTER (WHERE approved_review_on BETWEEN $3 AND $4) AS due_soon_count,
       count(*) FILTER (WHERE $1 AND latest_version IS DISTINCT FROM approved_version) AS draft_count
     FROM (${SELECT_ASSESSMENTS} AND park_id = ANY ($2)) AS assessments`,
    toScopeValues(scope),
  );
}

/** Without `version`, returns the latest one if `includesDrafts`, otherwise the approved one. */
export function findRiskAssessment(
  db: Database,
  id: string,
  { includesDrafts, version }: { includesDrafts: boolean; version?: number },
) {
  return queryOptionalRow<RiskAssessment>(
    db,
    `SELECT ${ASSESSMENT_COLUMNS}
     FROM (${SELECT_ASSESSMENTS} AND id = $2) AS assessments
     JOIN risk_assessment_versions ON assessment_id = id
     WHERE version = coalesce($3, ${DEFAULT_VERSION}) AND ($1 OR status = 'approved')`,
    [includesDrafts, id, version],
  );
}

export function listVersionSummaries(db: Database, id: string, includesDrafts: boolean) {
  return queryRows<VersionSummary>(
    db,
    `SELECT version, status, updated_by_name, updated_at FROM risk_assessment_versions
     WHERE assessment_id = $1 AND ($2 OR status = 'approved')
     ORDER BY version DESC`,
    [id, includesDrafts],
  );
}

/** A separate statement from the read, so that the read sees a version added while waiting. */
export async function lockRiskAssessment(db: Database, id: string) {
  await db.query('SELECT FROM risk_assessments WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

export async function insertRiskAssessment(db: Database, parkId: string, now: Date) {
  const { id } = await queryRow<{ id: string }>(
    db,
    'INSERT INTO risk_assessments (park_id, created_at) VALUES ($1, $2) RETURNING id',
    [parkId, now],
  );
  return id;
}

export async function upsertLatestVersion(db: Database, assessment: RiskAssessment) {
  await db.query(
    `WITH updated_assessment AS (
       UPDATE risk_assessments SET latest_version = $2, approved_version = $12 WHERE id = $1)
     INSERT INTO risk_assessment_versions (assessment_id, version, title, hazards, status,
       review_on, approved_by, approved_by_name, approved_at, updated_by_name, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (assessment_id, version) DO UPDATE
     SET title = $3, hazards = $4, status = $5, review_on = $6, approved_by = $7,
       approved_by_name = $8, approved_at = $9, updated_by_name = $10, updated_at = $11`,
    [
      assessment.id,
      assessment.version,
      assessment.title,
      JSON.stringify(assessment.hazards),
      assessment.status,
      assessment.reviewOn,
      assessment.approvedBy,
      assessment.approvedByName,
      assessment.approvedAt,
      assessment.updatedByName,
      assessment.updatedAt,
      assessment.approvedVersion,
    ],
  );
}

export async function deleteDraftVersion(db: Database, id: string) {
  await db.query('UPDATE risk_assessments SET latest_version = approved_version WHERE id = $1', [
    id,
  ]);
  await db.query(
    "DELETE FROM risk_assessment_versions WHERE assessment_id = $1 AND status = 'draft'",
    [id],
  );
}

export async function markRiskAssessmentDeleted(db: Database, id: string, now: Date) {
  await db.query('UPDATE risk_assessments SET deleted_at = $2 WHERE id = $1', [id, now]);
}
