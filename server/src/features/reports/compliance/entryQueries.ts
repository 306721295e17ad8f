import { queryRow } from '../../../db/query.js';
import type { ActorContext } from '../../auth/actor.js';
import type { CheckAnswer } from '../../checkRecords/schemas.js';
import type { ModuleKey } from '../../modules/moduleKeys.js';
import { buildParkTimeSql } from '../formatting.js';
import { type JobOutcome, SELECT_JOB_OUTCOMES } from '../jobOutcomes.js';
import { getReportScopeValues, IS_IN_SCOPE, type ReportScope } from '../scope.js';

/** A row of the report: a task that counts towards the score, or a record that does not. */
export interface Entry {
  outcome: 'done' | 'missed' | 'skipped' | 'deleted' | 'extra' | 'on_demand' | 'outside_range';
  moduleKey: ModuleKey;
  templateId: string | null;
  templateVersion: number | null;
  title: string;
  assetName: string | null;
  /** The due time if it is in the range, otherwise the completion time, in three formats. */
  timeMs: number;
  date: string;
  dayLabel: string;
  dueDayLabel: string | null;
  dueTime: string | null;
  isLate: boolean;
  hasFailed: boolean;
  /** Who completed or skipped the check, and when. */
  actorName: string | null;
  actionDayLabel: string | null;
  actionTime: string | null;
  answers: CheckAnswer[];
  /** The record's note, or the reason for a skip. */
  note: string | null;
  photoCount: number | null;
  /** Set only if the record reached the server more than a day after its sign-off. */
  delayedReceiptAt: Date | null;
  deletedAt: Date | null;
  deletedByName: string | null;
  jobs: JobOutcome[] | null;
}

const DAY_PATTERN = 'Dy FMDD Mon YYYY';
const TIME_PATTERN = 'HH24:MI';
const IS_DUE_IN_RANGE = '(due_at >= $4 AND due_at < $5)';

// $1 to $5 come from getReportScopeValues, and $6 is the current time.
const FROM_ENTRIES = `
  FROM (
    SELECT CASE status WHEN 'open' THEN 'missed' ELSE status END AS outcome, due_at AS listed_at,
      module_key, template_id, template_version, title, asset_id, due_at,
      completed_record_id AS record_id, skip_reason, skipped_by_name, skipped_at
    FROM tasks
    WHERE ${IS_IN_SCOPE} AND ${IS_DUE_IN_RANGE}
      AND (status IN ('done', 'skipped') OR (status = 'open' AND due_at < $6))
    UNION ALL
    SELECT
      CASE WHEN deleted_at IS NOT NULL THEN 'deleted' WHEN is_extra THEN 'extra'
        WHEN task_id IS NULL THEN 'on_demand' ELSE 'outside_range' END,
      CASE WHEN ${IS_DUE_IN_RANGE} THEN due_at ELSE completed_at END,
      module_key, template_id, template_version, title, asset_id, due_at, id, NULL, NULL, NULL
    FROM check_records
    WHERE ${IS_IN_SCOPE} AND (
      (completed_at >= $4 AND completed_at < $5 AND ${IS_DUE_IN_RANGE} IS NOT TRUE)
      OR (deleted_at IS NOT NULL AND ${IS_DUE_IN_RANGE}))
  ) AS entry
  LEFT JOIN check_records AS record ON record.id = entry.record_id`;

export function measureEntries(
  { db, now }: ActorContext,
  scope: ReportScope,
  maxEntryCount: number,
) {
  return queryRow<{ entryCount: number; byteCount: number }>(
    db,
    `SELECT count(*) AS entry_count, coalesce(sum(byte_count), 0) AS byte_count
     FROM (
       SELECT octet_length(concat(answers, note, skip_reason)) AS byte_count ${FROM_ENTRIES} LIMIT $7
     ) AS entries`,
    [...getReportScopeValues(scope), now, maxEntryCount],
  );
}

/**
 * Returns the entries by asset, then by time, from one snapshot. The columns are named in SQL,
 * because queryRows would copy thousands of rows in one turn of the event loop.
 */
export async function listEntries({ db, now }: ActorContext, scope: ReportScope) {
  const actionAt = 'coalesce(completed_at, skipped_at)';
  const { rows } = await db.query<Entry>(
    `SELECT outcome, entry.title, entry.module_key AS "moduleKey", assets.name AS "assetName",
       entry.template_id AS "templateId",
       coalesce(record.template_version, entry.template_version) AS "templateVersion",
       (extract(epoch FROM listed_at) * 1000)::bigint AS "timeMs",
       ${buildParkTimeSql('listed_at', 'YYYY-MM-DD')} AS date,
       ${buildParkTimeSql('listed_at', DAY_PATTERN)} AS "dayLabel",
       ${buildParkTimeSql('entry.due_at', DAY_PATTERN)} AS "dueDayLabel",
       ${buildParkTimeSql('entry.due_at', TIME_PATTERN)} AS "dueTime",
       ${buildParkTimeSql(actionAt, DAY_PATTERN)} AS "actionDayLabel",
       ${buildParkTimeSql(actionAt, TIME_PATTERN)} AS "actionTime",
       (completed_at > entry.due_at) IS TRUE AS "isLate",
       (failed_count > 0) IS TRUE AS "hasFailed",
       coalesce(completed_by_name, skipped_by_name) AS "actorName",
       coalesce(answers, '[]') AS answers, coalesce(note, skip_reason) AS note,
       cardinality(photo_ids) AS "photoCount",
       record.deleted_at AS "deletedAt", deleted_by_name AS "deletedByName",
       CASE WHEN received_at - completed_at > '24 hours' THEN received_at END AS "delayedReceiptAt",
       (${SELECT_JOB_OUTCOMES} WHERE source_record_id = record.id)
     ${FROM_ENTRIES}
     LEFT JOIN assets ON assets.id = entry.asset_id
     ORDER BY assets.sort_name NULLS FIRST, assets.id, listed_at, completed_at`,
    [...getReportScopeValues(scope), now],
  );
  return rows;
}
