import { queryRows } from '../../db/query.js';
import { isManager, resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import type { CheckAnswer, CheckRecord } from '../checkRecords/schemas.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import { MODULE_NAMES } from '../modules/moduleKeys.js';
import { buildEntryClauses, ENTRY_SOURCES, type EntryOutcome } from '../reports/entrySources.js';
import { formatAnswer, formatEnumValue, matchAnswers } from '../reports/formatting.js';
import { getReportScopeValues } from '../reports/scope.js';
import {
  BATCH_SIZE,
  buildCsvTimeSql,
  type Columns,
  defineDataset,
  type ExportScope,
  readByKeyset,
} from './dataset.js';

interface EntryRow extends Pick<CheckRecord, 'moduleKey' | 'title' | 'assetName' | 'answers'> {
  id: string;
  listedAt: Date;
  outcome: EntryOutcome;
  isLate: boolean | null;
  parkName: string;
  items: CheckItem[] | null;
  dueTime: string | null;
  recordId: string | null;
  note: string | null;
  completionTime: string | null;
  completedByName: string | null;
  receiptTime: string | null;
  skipTime: string | null;
  skippedByName: string | null;
  skipReason: string | null;
  deletionTime: string | null;
  deletedByName: string | null;
}

/** One answer. An entry with no answers has one row without `item` and `answer`. */
interface AnswerRow {
  entry: EntryRow;
  item?: CheckItem;
  answer?: CheckAnswer;
}

/** $7 is true to include deleted records, and $8 and $9 are the previous row's key. */
function buildBatchSql(source: string): string {
  return `SELECT entry.id, listed_at, outcome, entry.module_key, entry.title, record_id, note,
      completed_by_name, skipped_by_name, skip_reason, deleted_by_name, assets.name AS asset_name,
      coalesce(answers, '[]') AS answers, completed_at > entry.due_at AS is_late,
      ${buildCsvTimeSql('entry.due_at')} AS due_time,
      ${buildCsvTimeSql('completed_at')} AS completion_time,
      ${buildCsvTimeSql('received_at')} AS receipt_time,
      ${buildCsvTimeSql('skipped_at')} AS skip_time,
      ${buildCsvTimeSql('record.deleted_at')} AS deletion_time,
      (SELECT name FROM parks WHERE id = $1) AS park_name,
      (SELECT items FROM check_template_versions
       WHERE template_id = record.template_id AND version = record.template_version)
    ${buildEntryClauses([source])} AND ($7 OR outcome <> 'deleted')
      AND ($8::timestamptz IS NULL OR (listed_at >= $8 AND (listed_at, entry.id) > ($8, $9::uuid)))
    ORDER BY listed_at, entry.id LIMIT ${BATCH_SIZE}`;
}

function formatStatus({ entry: { outcome, isLate } }: AnswerRow): string {
  const timing = isLate ? 'Late' : 'On time';
  if (outcome === 'outside_range') {
    return `${timing}, due in another period`;
  }
  return outcome === 'done' ? timing : formatEnumValue(outcome);
}

function formatResult({ answer }: AnswerRow): string | null {
  if (typeof answer?.value !== 'number' && typeof answer?.value !== 'boolean') {
    return null;
  }
  return answer.failed ? 'Failed' : 'Passed';
}

const COLUMNS: Columns<AnswerRow> = {
  Park: ({ entry }) => entry.parkName,
  Module: ({ entry }) => MODULE_NAMES[entry.moduleKey],
  Check: ({ entry }) => entry.title,
  Asset: ({ entry }) => entry.assetName,
  Due: ({ entry }) => entry.dueTime,
  'Signed off': ({ entry }) => entry.completionTime,
  'Signed off by': ({ entry }) => entry.completedByName,
  Status: formatStatus,
  Item: ({ item }) => item?.label,
  Answer: ({ item, answer }) =>
    item && answer && typeof answer.value !== 'number' ? formatAnswer(item, answer) : null,
  Reading: ({ answer }) => (typeof answer?.value === 'number' ? answer.value : null),
  Unit: ({ item }) => item?.unit,
  Minimum: ({ item }) => item?.min,
  Maximum: ({ item }) => item?.max,
  Result: formatResult,
  'Action taken': ({ answer }) => answer?.actionNote,
  Note: ({ entry }) => entry.note,
  Skipped: ({ entry }) => entry.skipTime,
  'Skipped by': ({ entry }) => entry.skippedByName,
  'Reason for skipping': ({ entry }) => entry.skipReason,
  Deleted: ({ entry }) => entry.deletionTime,
  'Deleted by': ({ entry }) => entry.deletedByName,
  Received: ({ entry }) => entry.receiptTime,
  'Record reference': ({ entry }) => entry.recordId,
};

function toAnswerRows(entry: EntryRow): AnswerRow[] {
  const rows = matchAnswers(entry.items ?? [], entry.answers).map(match => ({ entry, ...match }));
  return rows.length > 0 ? rows : [{ entry }];
}

/** Reads each park's sources in turn, oldest first. Only managers can read deleted records. */
async function* readAnswers({ db, actor, now }: ActorContext, scope: ExportScope) {
  for (const parkId of resolveParkIds(actor, scope.parkId)) {
    const values = [...getReportScopeValues({ ...scope, parkId }), now, isManager(actor)];
    for (const sql of ENTRY_SOURCES.map(buildBatchSql)) {
      const batches = readByKeyset<EntryRow>(lastRow =>
        queryRows(db, sql, [...values, lastRow?.listedAt, lastRow?.id]),
      );
      for await (const entries of batches) {
        yield entries.flatMap(toAnswerRows);
      }
    }
  }
}

export const checkRecordDataset = defineDataset('check records', COLUMNS, readAnswers);
