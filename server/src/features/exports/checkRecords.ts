import type { ActorContext } from '../auth/actor.js';
import type { CheckAnswer, CheckRecord } from '../checkRecords/schemas.js';
import type { CheckItem } from '../checkTemplates/schemas.js';
import { MODULE_NAMES } from '../modules/moduleKeys.js';
import { formatAnswer, matchAnswers } from '../reports/formatting.js';
import {
  buildCsvTimeSql,
  type Columns,
  defineDataset,
  type ExportScope,
  type ParkRow,
  readParkRows,
} from './dataset.js';

interface RecordRow
  extends
    ParkRow,
    Pick<CheckRecord, 'moduleKey' | 'title' | 'answers' | 'note' | 'completedByName'> {
  dueTime: string | null;
  completionTime: string;
  receiptTime: string;
  timing: string;
  items: CheckItem[] | null;
}

/** One answer. A record with no answers has one row without `item` and `answer`. */
interface AnswerRow {
  record: RecordRow;
  item?: CheckItem;
  answer?: CheckAnswer;
}

const SOURCE = {
  table: 'check_records',
  timeColumn: 'completed_at',
  columns: `module_key, title, answers, note, completed_by_name,
    ${buildCsvTimeSql('due_at')} AS due_time,
    ${buildCsvTimeSql('completed_at')} AS completion_time,
    ${buildCsvTimeSql('received_at')} AS receipt_time,
    CASE WHEN is_extra THEN 'Extra' WHEN task_id IS NULL THEN 'On demand'
      WHEN completed_at > due_at THEN 'Late' ELSE 'On time' END AS timing,
    (SELECT items FROM check_template_versions
     WHERE template_id = source.template_id AND version = source.template_version)`,
};

function formatResult({ answer }: AnswerRow): string | null {
  if (typeof answer?.value !== 'number' && typeof answer?.value !== 'boolean') {
    return null;
  }
  return answer.failed ? 'Failed' : 'Passed';
}

const COLUMNS: Columns<AnswerRow> = {
  Park: ({ record }) => record.parkName,
  Module: ({ record }) => MODULE_NAMES[record.moduleKey],
  Check: ({ record }) => record.title,
  Asset: ({ record }) => record.assetName,
  Due: ({ record }) => record.dueTime,
  'Signed off': ({ record }) => record.completionTime,
  'Signed off by': ({ record }) => record.completedByName,
  Timing: ({ record }) => record.timing,
  Item: ({ item }) => item?.label,
  Answer: ({ item, answer }) =>
    item && answer && typeof answer.value !== 'number' ? formatAnswer(item, answer) : null,
  Reading: ({ answer }) => (typeof answer?.value === 'number' ? answer.value : null),
  Unit: ({ item }) => item?.unit,
  Minimum: ({ item }) => item?.min,
  Maximum: ({ item }) => item?.max,
  Result: formatResult,
  'Action taken': ({ answer }) => answer?.actionNote,
  Note: ({ record }) => record.note,
  Received: ({ record }) => record.receiptTime,
  'Record reference': ({ record }) => record.id,
};

function toAnswerRows(record: RecordRow): AnswerRow[] {
  const rows = matchAnswers(record.items ?? [], record.answers).map(({ item, answer }) => ({
    record,
    item,
    answer,
  }));
  return rows.length > 0 ? rows : [{ record }];
}

async function* readAnswers(context: ActorContext, scope: ExportScope) {
  for await (const records of readParkRows<RecordRow>(context, scope, SOURCE)) {
    yield records.flatMap(toAnswerRows);
  }
}

export const checkRecordDataset = defineDataset('check records', COLUMNS, readAnswers);
