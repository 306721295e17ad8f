import { createParameters, joinConditions, type Bind } from '../../db/parameters.js';
import { queryOptionalRow, queryRows } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import { prepareListStatement, toPage } from '../../http/pagination.js';
import { getParkDate } from '../../utils/time.js';
import { requirePark } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { buildExpiryCounts } from '../documents/expiry.js';
import type { Member } from '../members/schemas.js';
import type { Trainee, TraineeListQuery, TraineeName, TraineeNameListQuery } from './schemas.js';

export type VisibleTrainee = Pick<Member, 'id' | 'displayName' | 'parkIds' | 'status'>;

/**
 * Returns a condition on `members` for whose training `actor` can see: staff their own, a manager
 * that of their parks' people, and an admin everyone's.
 */
export function buildTraineeScope(actor: Actor, bind: Bind, parkId?: string) {
  if (parkId) {
    requirePark(actor, parkId);
  }
  return joinConditions([
    `members.org_id = ${bind(actor.orgId)}`,
    actor.role === 'staff' && `members.id = ${bind(actor.memberId)}`,
    actor.role === 'manager' &&
      `(members.id = ${bind(actor.memberId)} OR members.park_ids && ${bind(actor.parkIds)})`,
    parkId && `${bind(parkId)} = ANY (members.park_ids)`,
  ]);
}

function buildCurrentTraineeScope(actor: Actor, bind: Bind, parkId?: string) {
  return `${buildTraineeScope(actor, bind, parkId)} AND members.status <> 'removed'`;
}

/** Returns the member, even a removed one, if the actor can see their training. */
export function findVisibleTrainee({ db, actor }: ActorContext, memberId: string) {
  const { values, bind } = createParameters(memberId);
  return queryOptionalRow<VisibleTrainee>(
    db,
    `SELECT id, display_name, park_ids, status FROM members
     WHERE id = $1 AND ${buildTraineeScope(actor, bind)}`,
    values,
  );
}

/** Returns the people in scope by name. Unlike listTrainees, it reads no training records. */
export async function listTraineeNames({ db, actor }: ActorContext, query: TraineeNameListQuery) {
  const { parkId, cursor, limit } = query;
  const { values, bind } = createParameters(limit + 1);
  const condition = joinConditions([
    buildCurrentTraineeScope(actor, bind, parkId),
    cursor && `(lower(display_name), id) > (lower(${bind(cursor.sortKey)}), ${bind(cursor.id)})`,
  ]);
  const rows = await queryRows<TraineeName>(
    db,
    `SELECT id, display_name, role FROM members WHERE ${condition}
     ORDER BY lower(display_name), id LIMIT $1`,
    values,
  );
  return toPage(rows, limit, row => row.displayName);
}

type TraineeRow = Trainee & { totalCount: number; untrainedCount: number };

const SORT_KEY = '-expired, -expiring, lower(display_name), id';

/** Returns the people in scope with their current courses counted by status, the most urgent first. */
export async function listTrainees({ db, actor, now }: ActorContext, query: TraineeListQuery) {
  const { parkId, memberId, search, cursor, limit } = query;
  const { values, bind } = createParameters();
  const condition = joinConditions([
    buildCurrentTraineeScope(actor, bind, parkId),
    memberId && `members.id = ${bind(memberId)}`,
    buildSearchCondition(search, bind, pattern => `search_name LIKE ${pattern}`),
  ]);
  const isAfterCursor =
    cursor &&
    `(${SORT_KEY}) > (${bind(-cursor.sortKey.expired)}, ${bind(-cursor.sortKey.expiring)},
      lower(${bind(cursor.sortKey.displayName)}), ${bind(cursor.id)})`;
  const sql = `
    WITH trainees AS (
      SELECT members.id, display_name, role,
        ${buildExpiryCounts('member_id', bind(getParkDate(now)))}
      FROM members LEFT JOIN current_training_records ON member_id = members.id
      WHERE ${condition}
      GROUP BY members.id
    )
    SELECT id, display_name, role,
      json_build_object('expired', expired, 'expiring', expiring, 'valid', valid) AS counts,
      (SELECT count(*) FROM trainees) AS total_count,
      (SELECT count(*) FROM trainees WHERE expired + expiring + valid = 0) AS untrained_count
    FROM (
      SELECT * FROM trainees WHERE ${isAfterCursor ?? 'true'}
      ORDER BY ${SORT_KEY} LIMIT ${limit + 1}
    ) AS page
    ORDER BY ${SORT_KEY}`;
  const rows = await queryRows<TraineeRow>(db, prepareListStatement(sql, query), values);
  const { totalCount = 0, untrainedCount = 0 } = rows[0] ?? {};
  const page = toPage(rows, limit, ({ counts, displayName }) => ({ displayName, ...counts }));
  return { totalCount, untrainedCount, ...page };
}
