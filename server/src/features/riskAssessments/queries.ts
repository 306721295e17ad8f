import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import { addCalendarDays } from '../../utils/time.js';
import type {
  ListRiskAssessmentsQuery,
  RiskAssessment,
  RiskAssessmentCounts,
  VersionSummary,
} from './schemas.js';

const DUE_SOON_DAY_COUNT = 30;

const ASSESSMENT_COLUMNS = `id, park_id, latest_version, approved_version, selected.version,
  selected.title, selected.hazards, selected.status, selected.review_on, selected.approved_by,
  selected.approved_by_name, selected.approved_at, selected.updated_by_name, selected.updated_at,
  approved.review_on AS approved_review_on`;

const FROM_VERSIONS = `
  FROM risk_assessments
  JOIN risk_assessment_versions selected ON selected.assessment_id = id
  LEFT JOIN risk_assessment_versions approved
    ON approved.assessment_id = id AND approved.version = approved_version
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
    `SELECT ${ASSESSMENT_COLUMNS} ${FROM_VERSIONS}
       AND park_id = ANY ($2) AND selected.version = ${DEFAULT_VERSION}
       AND ($5::text IS NULL OR selected.status = $5)
       AND CASE $6::text
         WHEN 'overdue' THEN approved.review_on < $3
         WHEN 'due_soon' THEN approved.review_on BETWEEN $3 AND $4
         ELSE true END
       AND ($7::text IS NULL OR matches_search(
         selected.title || ' ' || array_to_string(
           ARRAY(SELECT item ->> 'hazard' FROM jsonb_array_elements(selected.hazards) item), ' '),
         $7))
       AND ($8::date IS NULL OR (coalesce(approved.review_on, $3), id) > ($8, $9::uuid))
     ORDER BY coalesce(approved.review_on, $3), id
     LIMIT $10`,
    [...toScopeValues(scope), status, reviewStatus, search, cursor?.sortKey, cursor?.id, limit + 1],
  );
}

export function countRiskAssessments(db: Database, scope: ListScope) {
  return queryRow<RiskAssessmentCounts>(
    db,
    `SELECT count(*) FILTER (WHERE approved.review_on < $3) AS overdue_count,
       count(*) FILTER (WHERE approved.review_on BETWEEN $3 AND $4) AS due_soon_count,
       count(*) FILTER (WHERE selected.status = 'draft') AS draft_count
     ${FROM_VERSIONS} AND park_id = ANY ($2) AND selected.version = ${DEFAULT_VERSION}`,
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
    `SELECT ${ASSESSMENT_COLUMNS} ${FROM_VERSIONS}
       AND id = $2 AND selected.version = coalesce($3, ${DEFAULT_VERSION})
       AND ($1 OR selected.status = 'approved')`,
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
