import { queryRows } from '../../db/query.js';
import { resolveParkIds } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import type { Job } from '../maintenanceJobs/schemas.js';
import { MODULE_NAMES } from '../modules/moduleKeys.js';
import { formatEnumValue } from '../reports/formatting.js';
import { getReportScopeValues, IS_IN_SCOPE } from '../reports/scope.js';
import {
  BATCH_SIZE,
  buildCsvTimeSql,
  type Columns,
  defineDataset,
  type ExportScope,
  readByKeyset,
} from './dataset.js';

type JobRow = Job & {
  parkName: string;
  assetName: string | null;
  creationTime: string;
  dueTime: string | null;
  completionTime: string | null;
};

// $1 to $5 come from getReportScopeValues, and $6 and $7 are the previous row's key.
const SELECT_BATCH = `
  SELECT *,
    ${buildCsvTimeSql('created_at')} AS creation_time,
    ${buildCsvTimeSql('due_at')} AS due_time,
    ${buildCsvTimeSql('completed_at')} AS completion_time,
    (SELECT name FROM parks WHERE id = $1) AS park_name,
    (SELECT name FROM assets WHERE id = jobs.asset_id) AS asset_name,
    (SELECT display_name FROM members WHERE id = jobs.assignee_id) AS assignee_name
  FROM maintenance_jobs AS jobs
  WHERE ${IS_IN_SCOPE} AND deleted_at IS NULL
    AND created_at >= coalesce($6::timestamptz, $4) AND created_at < $5
    AND ($7::uuid IS NULL OR (created_at, id) > ($6, $7))
  ORDER BY created_at, id LIMIT ${BATCH_SIZE}`;

const COLUMNS: Columns<JobRow> = {
  Park: job => job.parkName,
  Module: job => MODULE_NAMES[job.moduleKey],
  Asset: job => job.assetName,
  Job: job => job.title,
  Description: job => job.description,
  Priority: job => formatEnumValue(job.priority),
  Status: job => formatEnumValue(job.status),
  'Assigned to': job => job.assigneeName,
  Raised: job => job.creationTime,
  'Raised by': job => job.createdByName,
  'Raised from': job => (job.sourceRecordId && 'Check') ?? (job.sourceIncidentId && 'Incident'),
  Due: job => job.dueTime,
  Done: job => job.completionTime,
  'Done by': job => job.completedByName,
  'Job reference': job => job.id,
};

async function* readJobs({ db, actor }: ActorContext, scope: ExportScope) {
  for (const parkId of resolveParkIds(actor, scope.parkId)) {
    const values = getReportScopeValues({ ...scope, parkId });
    yield* readByKeyset<JobRow>(lastRow =>
      queryRows(db, SELECT_BATCH, [...values, lastRow?.createdAt, lastRow?.id]),
    );
  }
}

export const jobDataset = defineDataset('jobs', COLUMNS, readJobs);
