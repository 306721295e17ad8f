import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { RiskAssessment, VersionSummary } from './schemas.js';

/** Every field of a RiskAssessment but `hazards`. */
export const ASSESSMENT_COLUMNS = `id, park_id, latest_version, approved_version,
  approved_review_on, version, title, status, review_on, approved_by, approved_by_name, approved_at,
  updated_by_name, updated_at`;

/** Expects `includesDrafts` as $1. */
export const DEFAULT_VERSION = 'CASE WHEN $1 THEN latest_version ELSE approved_version END';

interface FindOptions {
  includesDrafts: boolean;
  includesDeleted?: boolean;
  version?: number;
}

/** Without `version`, returns the latest one if `includesDrafts`, otherwise the approved one. */
export function findRiskAssessment(
  db: Database,
  id: string,
  { includesDrafts, includesDeleted = false, version }: FindOptions,
) {
  return queryOptionalRow<RiskAssessment>(
    db,
    `SELECT ${ASSESSMENT_COLUMNS}, hazards
     FROM risk_assessments JOIN risk_assessment_versions ON assessment_id = id
     WHERE id = $2 AND ($4 OR deleted_at IS NULL)
       AND version = coalesce($3, ${DEFAULT_VERSION}) AND ($1 OR status = 'approved')`,
    [includesDrafts, id, version, includesDeleted],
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

/** Returns the id of the new row, or of the existing one if `clientId` is a repeat. */
export async function insertRiskAssessment(
  db: Database,
  { id, parkId, clientId }: { id: string; parkId: string; clientId?: string },
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO risk_assessments (id, park_id, client_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (park_id, client_id) DO UPDATE SET client_id = excluded.client_id
     RETURNING id`,
    [id, parkId, clientId, now],
  );
  return row.id;
}

export async function upsertLatestVersion(db: Database, assessment: RiskAssessment) {
  await db.query(
    `WITH updated_assessment AS (
       UPDATE risk_assessments
       SET latest_version = $2, approved_version = $12, approved_review_on = $13 WHERE id = $1)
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
      assessment.approvedReviewOn,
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
