import { createParameters, joinConditions } from '../../db/parameters.js';
import { type Database, prepareStatement, queryRow, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { isManager, resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { ASSESSMENT_COLUMNS, DEFAULT_VERSION } from './queries.js';
import type {
  ListRiskAssessmentsQuery,
  RiskAssessmentCounts,
  RiskAssessmentSummary,
} from './schemas.js';

const IS_OVERDUE = 'approved_review_on < $3';
const IS_DUE_SOON = 'approved_review_on BETWEEN $3 AND get_expiry_horizon($3)';

const SELECT_COUNTS = prepareStatement(`
  SELECT count(*) FILTER (WHERE ${IS_OVERDUE}) AS overdue_count,
    count(*) FILTER (WHERE ${IS_DUE_SOON}) AS due_soon_count,
    count(*) FILTER (WHERE $1 AND latest_version IS DISTINCT FROM approved_version) AS draft_count
  FROM risk_assessments WHERE park_id = ANY ($2) AND deleted_at IS NULL`);

/** `scopeValues` are $1 to $3: whether to include drafts, the park ids and today's date. */
function listPageRows(db: Database, scopeValues: unknown[], query: ListRiskAssessmentsQuery) {
  const { status, reviewStatus, search, cursor, limit } = query;
  const { values, bind } = createParameters(...scopeValues);
  const condition = joinConditions([
    status && `status = ${bind(status)}`,
    reviewStatus && (reviewStatus === 'overdue' ? IS_OVERDUE : IS_DUE_SOON),
    buildSearchCondition(search, bind),
    cursor && `(sort_date, id) > (${bind(cursor.sortKey)}, ${bind(cursor.id)})`,
  ]);
  // Sorting the assessments first lets the page stop after joining a few to their version.
  const sql = `
    SELECT ${ASSESSMENT_COLUMNS}, hazard_count, highest_score, highest_residual
    FROM (
      SELECT * FROM (
        SELECT *, coalesce(approved_review_on, $3) AS sort_date FROM risk_assessments
        WHERE park_id = ANY ($2) AND deleted_at IS NULL
        ORDER BY sort_date, id
      ) AS sorted_assessments
      JOIN risk_assessment_versions ON assessment_id = id AND version = ${DEFAULT_VERSION}
      WHERE ${condition}
      ORDER BY sort_date, id LIMIT ${limit + 1}
    ) AS page,
    LATERAL (
      SELECT count(*) AS hazard_count, max(score) AS highest_score,
        max(residual) AS highest_residual
      FROM jsonb_to_recordset(hazards) AS hazard (score int, residual int)
    ) AS scores
    ORDER BY sort_date, id`;
  return queryRows<RiskAssessmentSummary>(db, prepareListStatement(sql, query), values);
}

/** Sorts by review date. An assessment that has never been approved sorts as due today. */
export async function listRiskAssessments(
  { db, actor, now }: ActorContext,
  query: ListRiskAssessmentsQuery,
) {
  const today = getParkDate(now);
  const scopeValues = [isManager(actor), resolveParkIds(actor, query.parkId), today];
  const [rows, counts] = await Promise.all([
    listPageRows(db, scopeValues, query),
    queryRow<RiskAssessmentCounts>(db, SELECT_COUNTS, scopeValues),
  ]);
  return { counts, ...toPage(rows, query.limit, row => row.approvedReviewOn ?? today) };
}
