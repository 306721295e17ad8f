import { type Database, prepareStatement, queryOptionalRow, queryRow } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import type { CreateJobBody, Job, JobDetail } from './schemas.js';

/** Omits the search text. */
export const JOB_COLUMNS = `jobs.id, jobs.park_id, jobs.module_key, jobs.title, jobs.description,
  jobs.priority, jobs.status, jobs.sort_rank, jobs.assignee_id, jobs.due_at, jobs.asset_id,
  jobs.source_record_id, jobs.source_record_client_id, jobs.source_incident_id, jobs.photo_ids,
  jobs.created_by, jobs.created_by_name, jobs.completed_by_name, jobs.completed_at, jobs.client_id,
  jobs.created_at, jobs.deleted_at,
  (SELECT display_name FROM members WHERE id = jobs.assignee_id) AS assignee_name,
  (SELECT name FROM assets WHERE id = jobs.asset_id) AS asset_name`;

export function findJob(db: Database, jobId: string, shouldLock = false) {
  return queryOptionalRow<JobDetail>(
    db,
    `SELECT ${JOB_COLUMNS},
       (SELECT title FROM check_records WHERE id = jobs.source_record_id AND deleted_at IS NULL)
         AS source_record_title,
       (SELECT type FROM incidents WHERE id = jobs.source_incident_id AND deleted_at IS NULL)
         AS source_incident_type
     FROM maintenance_jobs AS jobs
     WHERE id = $1 AND deleted_at IS NULL
     ${shouldLock ? 'FOR NO KEY UPDATE' : ''}`,
    [jobId],
  );
}

/** Also returns a deleted job, so that a replay is acknowledged. */
export function findJobByClientId({ db, actor }: ActorContext, clientId: string) {
  return queryOptionalRow<Job>(
    db,
    `SELECT ${JOB_COLUMNS} FROM maintenance_jobs AS jobs WHERE created_by = $1 AND client_id = $2`,
    [actor.userId, clientId],
  );
}

/** Returns undefined if the actor has already used `clientId`. */
export function insertJob({ db, actor, now }: ActorContext, body: CreateJobBody, clientId: string) {
  return queryOptionalRow<Job>(
    db,
    prepareStatement(`INSERT INTO maintenance_jobs AS jobs (park_id, created_by, created_by_name, client_id,
       created_at, module_key, title, description, priority, assignee_id, due_at, asset_id,
       photo_ids, source_incident_id, source_record_id, source_record_client_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, coalesce($15::uuid, (
       SELECT id FROM check_records WHERE completed_by = $2 AND client_id = $16 AND park_id = $1)),
       $16)
     ON CONFLICT (created_by, client_id) DO NOTHING
     RETURNING ${JOB_COLUMNS}`),
    [
      body.parkId,
      actor.userId,
      actor.displayName,
      clientId,
      now,
      body.moduleKey ?? 'maintenance',
      body.title,
      body.description ?? '',
      body.priority ?? 'normal',
      body.assigneeId,
      body.dueAt,
      body.assetId,
      body.photoIds ?? [],
      body.sourceIncidentId,
      body.sourceRecordId,
      body.sourceRecordClientId,
    ],
  );
}

export function saveJob(db: Database, job: Job) {
  return queryRow<Job>(
    db,
    `UPDATE maintenance_jobs AS jobs
     SET module_key = $2, title = $3, description = $4, priority = $5, status = $6,
       assignee_id = $7, due_at = $8, asset_id = $9, photo_ids = $10, completed_by_name = $11,
       completed_at = $12
     WHERE id = $1
     RETURNING ${JOB_COLUMNS}`,
    [
      job.id,
      job.moduleKey,
      job.title,
      job.description,
      job.priority,
      job.status,
      job.assigneeId,
      job.dueAt,
      job.assetId,
      job.photoIds,
      job.completedByName,
      job.completedAt,
    ],
  );
}

export async function markJobDeleted({ db, now }: ActorContext, jobId: string) {
  await db.query('UPDATE maintenance_jobs SET deleted_at = $2 WHERE id = $1', [jobId, now]);
}
