import { createParameters } from '../../db/parameters.js';
import { queryRows } from '../../db/query.js';
import { getParkDate } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import { EXPIRY_STATUS_NAMES, type ExportedExpiryStatus } from '../reports/formatting.js';
import { SELECT_TRAINING_RECORDS } from '../trainingRecords/queries.js';
import type { TrainingRecord } from '../trainingRecords/schemas.js';
import { buildTraineeScope } from '../trainingRecords/trainees.js';
import {
  BATCH_SIZE,
  type Columns,
  defineDataset,
  type ExportScope,
  formatYesNo,
  readByKeyset,
} from './dataset.js';

type TrainingRow = TrainingRecord & { status: ExportedExpiryStatus };

const COLUMNS: Columns<TrainingRow> = {
  Person: record => record.memberName,
  Course: record => record.course,
  Completed: record => record.completedOn,
  Expires: record => record.expiresOn,
  Status: record => EXPIRY_STATUS_NAMES[record.status],
  'Certificate on file': record => formatYesNo(record.documentId !== null),
};

/** Ignores the date range: a course taken years before it may still be the one in force. */
function readTrainingRecords({ db, actor, now }: ActorContext, { parkId }: ExportScope) {
  return readByKeyset<TrainingRow>(lastRow => {
    const { memberName, course, id } = lastRow ?? {};
    const { values, bind } = createParameters(getParkDate(now), memberName, course, id, BATCH_SIZE);
    const scope = buildTraineeScope(actor, bind, parkId);
    return queryRows(
      db,
      `SELECT *,
         CASE WHEN is_superseded THEN 'replaced' ELSE get_expiry_status(expires_on, $1) END AS status
       FROM (${SELECT_TRAINING_RECORDS} AND ${scope} AND members.status <> 'removed') AS records
       WHERE $4::uuid IS NULL OR (member_name, course, id) > ($2, $3, $4)
       ORDER BY member_name, course, id LIMIT $5`,
      values,
    );
  });
}

export const trainingRecordDataset = defineDataset(
  'training records',
  COLUMNS,
  readTrainingRecords,
);
