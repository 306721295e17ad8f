import { createParameters, joinConditions } from '../../db/parameters.js';
import { queryRow, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import {
  buildExpiryCondition,
  buildExpiryCounts,
  EXPIRY_KEY,
  type ExpiryCounts,
} from '../documents/expiry.js';
import { SELECT_TRAINING_RECORDS } from './queries.js';
import type { TrainingListQuery, TrainingRecord } from './schemas.js';
import { buildTraineeScope } from './trainees.js';

const SORT_KEY = `is_superseded, ${EXPIRY_KEY}, display_name, record.id`;

const getSortKey = ({ isSuperseded, expiresOn, memberName }: TrainingRecord) => ({
  isSuperseded,
  expiresOn,
  memberName,
});

/** A removed member's records are listed only when asked for by `memberId`. */
function buildFilter(actor: Actor, { parkId, memberId, search }: TrainingListQuery) {
  const { values, bind } = createParameters();
  // The subquery lets the planner read records in list order, before the join to `members`.
  const buildSearchMatch = (pattern: string) => `search_course LIKE ${pattern} OR member_id IN (
    SELECT id FROM members WHERE org_id = ${bind(actor.orgId)} AND search_name LIKE ${pattern})`;
  const condition = joinConditions([
    buildTraineeScope(actor, bind, parkId),
    memberId ? `members.id = ${bind(memberId)}` : `members.status <> 'removed'`,
    buildSearchCondition(search, bind, buildSearchMatch),
  ]);
  return { condition, values, bind };
}

function countCurrentRecords({ db, actor, now }: ActorContext, query: TrainingListQuery) {
  const { condition, values, bind } = buildFilter(actor, query);
  const sql = `
    SELECT ${buildExpiryCounts('*', bind(getParkDate(now)))}
    FROM current_training_records JOIN members ON members.id = member_id
    WHERE ${condition}`;
  return queryRow<ExpiryCounts>(db, prepareListStatement(sql, query), values);
}

function listPageRows({ db, actor, now }: ActorContext, query: TrainingListQuery) {
  const { expiryStatus, cursor, limit } = query;
  const { condition, values, bind } = buildFilter(actor, query);
  const pageCondition = joinConditions([
    condition,
    expiryStatus && 'NOT is_superseded',
    expiryStatus && buildExpiryCondition(expiryStatus, bind(getParkDate(now))),
    cursor &&
      `(${SORT_KEY}) > (${bind(cursor.sortKey.isSuperseded)},
        ${bind(cursor.sortKey.expiresOn ?? 'infinity')}, ${bind(cursor.sortKey.memberName)},
        ${bind(cursor.id)})`,
  ]);
  const sql = `${SELECT_TRAINING_RECORDS} AND ${pageCondition}
    ORDER BY ${SORT_KEY} LIMIT ${limit + 1}`;
  return queryRows<TrainingRecord>(db, prepareListStatement(sql, query), values);
}

/** Returns records by expiry date, so that expired ones come first, and superseded ones last. */
export async function listTrainingRecords(context: ActorContext, query: TrainingListQuery) {
  const counts = query.search ? undefined : await countCurrentRecords(context, query);
  return { counts, ...toPage(await listPageRows(context, query), query.limit, getSortKey) };
}
