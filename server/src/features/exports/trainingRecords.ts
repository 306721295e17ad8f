import { queryRows } from '../../db/query.js';
import { getParkDate } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import { EXPIRY_STATUS_NAMES, type ExportedExpiryStatus } from '../reports/formatting.js';
import { SELECT_TRAINING_RECORDS } from '../trainingRecords/queries.js';
import type { TrainingRecord } from '../trainingRecords/schemas.js';
import { getScopeValues, IS_TRAINEE_IN_SCOPE } from '../trainingRecords/trainees.js';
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
  return readByKeyset<TrainingRow>(lastRow =>
    queryRows(
      db,
      `SELECT *,
         CASE WHEN is_superseded THEN 'replaced' ELSE get_expiry_status(expires_on, $6) END AS status
       FROM (
         ${SELECT_TRAINING_RECORDS} AND ${IS_TRAINEE_IN_SCOPE} AND members.status <> 'removed'
       ) AS records
       WHERE $9::uuid IS NULL OR (member_name, course, id) > ($7, $8, $9)
       ORDER BY member_name, course, id LIMIT $10`,
      [
        ...getScopeValues(actor, parkId),
        getParkDate(now),
        lastRow?.memberName,
        lastRow?.course,
        lastRow?.id,
        BATCH_SIZE,
      ],
    ),
  );
}

export const trainingRecordDataset = defineDataset(
  'training records',
  COLUMNS,
  readTrainingRecords,
);
