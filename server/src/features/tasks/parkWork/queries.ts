import { type Database, prepareStatement, queryRow, queryRows } from '../../../db/query.js';
import { getParkDate } from '../../../utils/time.js';
import { listParkAssets } from '../../assets/queries.js';
import { selectOverdueCount } from '../../compliance/queries.js';
import { getStartOfDay } from '../periods.js';
import { TASK_COLUMNS } from '../queries.js';
import type { Task } from '../schemas.js';
import type {
  ClosedPeriodSummary,
  MemberSummary,
  ParkProgress,
  TemplateSummary,
  TemplateVersion,
} from './schemas.js';

/** Today and the seven days after it. */
const WINDOW_DAY_COUNT = 8;
const MAX_OVERDUE_TASK_COUNT = 500;
const MAX_PENDING_XID_COUNT = 32;

// The reference data of the park in $1.
const SELECT_TEMPLATES = `
  SELECT id, module_key, title, templates.version, recurrence, asset_ids, runs_during_closed_period
  FROM check_templates AS templates
  JOIN check_template_versions AS versions
    ON versions.template_id = templates.id AND versions.version = templates.version
  WHERE park_id = $1 AND active AND deleted_at IS NULL
  ORDER BY title, id`;
/** `xmin` changes with every write to a row, and is far cheaper to hash than its columns. */
const SELECT_ASSET_VERSIONS = 'SELECT xmin FROM assets WHERE park_id = $1 ORDER BY id';
const SELECT_MEMBERS = `
  SELECT id, user_id, display_name, role FROM members
  WHERE org_id = (SELECT org_id FROM parks WHERE id = $1) AND status = 'active'
    AND (role = 'admin' OR $1 = ANY (park_ids))
  ORDER BY lower(display_name), id`;
const SELECT_CLOSED_PERIODS = `
  SELECT starts_on, ends_on FROM closed_periods WHERE park_id = $1 AND deleted_at IS NULL
  ORDER BY starts_on, ends_on`;

/** Beyond the window's end in $3, a phone holds only the tasks that do not recur every day. */
const IS_HELD_BY_PHONES = `
  (due_at < $3 OR NOT EXISTS (
    SELECT FROM check_templates
    WHERE id = tasks.template_id AND park_id = $2
      AND recurrence = 'daily' AND recurrence_interval = 1))`;

/**
 * `pendingXids` lists the transactions that have not committed yet, in ascending order. The last
 * one also stands for every later transaction.
 */
export function getSyncState(db: Database, parkId: string, now: Date) {
  const referenceTexts = [
    SELECT_TEMPLATES,
    SELECT_ASSET_VERSIONS,
    SELECT_MEMBERS,
    SELECT_CLOSED_PERIODS,
  ].map(select => `ARRAY(SELECT entity::text FROM (${select}) AS entity)`);
  return queryRow<{ referenceHash: string; pendingXids: string[]; overdueCount: number }>(
    db,
    prepareStatement(`SELECT md5(concat($1::uuid, $3::text, pg_postmaster_start_time(), ${referenceTexts.join()}))
         AS reference_hash,
       ARRAY(SELECT pg_snapshot_xip(pg_current_snapshot())
             UNION ALL SELECT pg_snapshot_xmax(pg_current_snapshot())
             ORDER BY 1 LIMIT $4)::text[] AS pending_xids,
       (${selectOverdueCount('$1', '$2')}) AS overdue_count`),
    [parkId, now, getParkDate(now), MAX_PENDING_XID_COUNT],
  );
}

export async function getReferenceData(db: Database, parkId: string) {
  return {
    templates: await queryRows<TemplateSummary>(db, SELECT_TEMPLATES, [parkId]),
    assets: await listParkAssets(db, parkId),
    members: await queryRows<MemberSummary>(db, SELECT_MEMBERS, [parkId]),
    closedPeriods: await queryRows<ClosedPeriodSummary>(db, SELECT_CLOSED_PERIODS, [parkId]),
  };
}

export function listSnapshotTasks(db: Database, parkId: string, now: Date) {
  return queryRows<Task>(
    db,
    `SELECT ${TASK_COLUMNS} FROM (
       (SELECT * FROM tasks WHERE park_id = $2 AND status = 'open' AND due_at < $4
        ORDER BY due_at DESC, id DESC LIMIT $5)
       UNION ALL
       SELECT * FROM tasks
       WHERE park_id = $2 AND status <> 'removed' AND due_at >= $4 AND ${IS_HELD_BY_PHONES}
     ) AS tasks
     ORDER BY due_at, id`,
    [
      now,
      parkId,
      getStartOfDay(now, WINDOW_DAY_COUNT),
      getStartOfDay(now, 0),
      MAX_OVERDUE_TASK_COUNT,
    ],
  );
}

/** Returns the tasks changed by `xids`, which are the `pendingXids` of an earlier sync. */
export function listChangedTasks(
  db: Database,
  { parkId, xids, limit }: { parkId: string; xids: string[]; limit: number },
  now: Date,
) {
  return queryRows<Task>(
    db,
    `SELECT ${TASK_COLUMNS} FROM tasks
     WHERE park_id = $2 AND (changed_xid = ANY ($4) OR changed_xid >= $5) AND ${IS_HELD_BY_PHONES}
     LIMIT $6`,
    [now, parkId, getStartOfDay(now, WINDOW_DAY_COUNT), xids, xids.at(-1), limit],
  );
}

/** Each of `versionKeys` is "<template id>:<version>". */
export function listTemplateVersions(db: Database, versionKeys: string[]) {
  return queryRows<TemplateVersion>(
    db,
    `SELECT template_id, version, items FROM unnest($1::text[]) AS version_key
     JOIN check_template_versions ON template_id = split_part(version_key, ':', 1)::uuid
       AND version = split_part(version_key, ':', 2)::integer`,
    [versionKeys],
  );
}

export function listParkProgress(db: Database, parkIds: string[], now: Date) {
  return queryRows<ParkProgress>(
    db,
    prepareStatement(`SELECT park.id AS park_id, today.*,
       (${selectOverdueCount('park.id', '$2')}) AS overdue_count
     FROM unnest($1::uuid[]) AS park (id), LATERAL (
       SELECT coalesce(sum(open_count), 0) AS open_count,
         coalesce(sum(done_count), 0) AS done_count,
         coalesce(sum(skipped_count), 0) AS skipped_count
       FROM list_park_task_counts(park.id, $2) WHERE module_key = 'all' AND due_on = $3
     ) AS today`),
    [parkIds, now, getParkDate(now)],
  );
}
