import { queryRow } from '../../../db/query.js';
import type { ActorContext } from '../../auth/actor.js';
import type { CheckAnswer } from '../../checkRecords/schemas.js';
import type { ModuleKey } from '../../modules/moduleKeys.js';
import { buildEntryClauses, type EntryOutcome } from '../entrySources.js';
import { buildParkTimeSql } from '../formatting.js';
import { type JobOutcome, SELECT_JOB_OUTCOMES } from '../jobOutcomes.js';
import { getReportScopeValues, type ReportScope } from '../scope.js';

/** A row of the report: a task that counts towards the score, or a record that does not. */
export interface Entry {
  outcome: EntryOutcome;
  moduleKey: ModuleKey;
  templateId: string | null;
  templateVersion: number | null;
  title: string;
  assetName: string | null;
  /** The completion time, or the due time of a check that has no record. */
  timeMs: number;
  /** The due date if it is in the range, otherwise the completion date, in two formats. */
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

export function measureEntries(
  { db, now }: ActorContext,
  scope: ReportScope,
  maxEntryCount: number,
) {
  return queryRow<{ entryCount: number; byteCount: number }>(
    db,
    `SELECT count(*) AS entry_count, coalesce(sum(byte_count), 0) AS byte_count
     FROM (
       SELECT octet_length(concat(answers, note, skip_reason)) AS byte_count
       ${buildEntryClauses()} LIMIT $7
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
       (extract(epoch FROM coalesce(completed_at, listed_at)) * 1000)::bigint AS "timeMs",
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
     ${buildEntryClauses()}
     ORDER BY assets.sort_name NULLS FIRST, assets.id, listed_at, completed_at`,
    [...getReportScopeValues(scope), now],
  );
  return rows;
}
