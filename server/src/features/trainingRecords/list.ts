import { queryRows } from '../../db/query.js';
import { toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import { type StatusCount, toExpiryCounts } from '../documents/expiry.js';
import { SELECT_TRAINING_RECORDS } from './queries.js';
import type { TrainingListQuery, TrainingRecord } from './schemas.js';
import { getScopeValues, IS_TRAINEE_IN_SCOPE } from './trainees.js';

// A removed member's records are listed only when asked for by `memberId`.
const MATCHES_FILTERS = `
  ${IS_TRAINEE_IN_SCOPE}
  AND (members.id = $7 OR ($7::uuid IS NULL AND members.status <> 'removed'))
  AND ($8::text IS NULL OR matches_search(record.course || ' ' || display_name, $8))`;

const SELECT_COUNTS = `
  SELECT get_expiry_status(expires_on, $6) AS status, count(*)
  FROM current_training_records AS record
  JOIN members ON members.id = member_id
  WHERE ${MATCHES_FILTERS}
  GROUP BY 1`;

const SORT_KEY = `is_superseded, coalesce(record.expires_on, 'infinity'), display_name, record.id`;

const SELECT_PAGE = `
  ${SELECT_TRAINING_RECORDS} AND ${MATCHES_FILTERS}
    AND ($9::text IS NULL OR (NOT is_superseded AND get_expiry_status(record.expires_on, $6) = $9))
    AND ($13::uuid IS NULL OR (${SORT_KEY}) > ($10, coalesce($11::date, 'infinity'), $12, $13))
  ORDER BY ${SORT_KEY} LIMIT $14`;

const getSortKey = ({ isSuperseded, expiresOn, memberName }: TrainingRecord) => ({
  isSuperseded,
  expiresOn,
  memberName,
});

/** Returns records by expiry date, so that expired ones come first, and superseded ones last. */
export async function listTrainingRecords(
  { db, actor, now }: ActorContext,
  query: TrainingListQuery,
) {
  const { parkId, memberId, search, cursor, limit } = query;
  const filterValues = [...getScopeValues(actor, parkId), getParkDate(now), memberId, search];
  const counts = await queryRows<StatusCount>(db, SELECT_COUNTS, filterValues);
  const rows = await queryRows<TrainingRecord>(db, SELECT_PAGE, [
    ...filterValues,
    query.expiryStatus,
    cursor?.sortKey.isSuperseded,
    cursor?.sortKey.expiresOn,
    cursor?.sortKey.memberName,
    cursor?.id,
    limit + 1,
  ]);
  return { ...toPage(rows, limit, getSortKey), counts: toExpiryCounts(counts) };
}
