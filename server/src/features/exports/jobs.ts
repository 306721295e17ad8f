import type { Job } from '../maintenanceJobs/schemas.js';
import { MODULE_NAMES } from '../modules/moduleKeys.js';
import { formatEnumValue } from '../reports/formatting.js';
import {
  buildCsvTimeSql,
  type Columns,
  defineDataset,
  type ParkRow,
  readParkRows,
} from './dataset.js';

type JobRow = Job &
  ParkRow & { creationTime: string; dueTime: string | null; completionTime: string | null };

const SOURCE = {
  table: 'maintenance_jobs',
  timeColumn: 'created_at',
  columns: `source.*,
    ${buildCsvTimeSql('created_at')} AS creation_time,
    ${buildCsvTimeSql('due_at')} AS due_time,
    ${buildCsvTimeSql('completed_at')} AS completion_time,
    (SELECT display_name FROM members WHERE id = source.assignee_id) AS assignee_name`,
};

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

export const jobDataset = defineDataset('jobs', COLUMNS, (context, scope) =>
  readParkRows<JobRow>(context, scope, SOURCE),
);
