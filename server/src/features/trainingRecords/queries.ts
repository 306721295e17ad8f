import { type Database, queryOptionalRow, queryRow } from '../../db/query.js';
import type { TrainingRecord } from './schemas.js';

export type TrainingRecordFields = Omit<TrainingRecord, 'certificate' | 'isSuperseded'>;

/** Selects undeleted records, aliased `record`. */
export const SELECT_TRAINING_RECORDS = `
  SELECT record.id, record.member_id, display_name AS member_name, record.course,
    record.completed_on, record.expires_on, record.document_id, is_superseded,
    (SELECT json_build_object('fileId', file_id, 'mimeType', mime_type, 'byteCount', byte_count)
     FROM documents JOIN files ON files.id = file_id
     WHERE documents.id = record.document_id) AS certificate
  FROM training_records AS record
  JOIN members ON members.id = record.member_id
  WHERE record.deleted_at IS NULL`;

const SELECT_BY_ID = `${SELECT_TRAINING_RECORDS} AND record.id = $1`;

export function findTrainingRecord(db: Database, recordId: string) {
  return queryOptionalRow<TrainingRecord>(db, SELECT_BY_ID, [recordId]);
}

/** Serialises the writes to one member's records, each of which can supersede another. */
export async function lockMemberTraining(db: Database, memberId: string) {
  await db.query('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [memberId]);
}

async function markSupersededRecords(db: Database, memberId: string) {
  await db.query(
    `UPDATE training_records SET is_superseded = has_later_record
     FROM (SELECT id, lead(id) OVER (PARTITION BY course_key ORDER BY completed_on, created_at, id)
             IS NOT NULL AS has_later_record
           FROM training_records WHERE member_id = $1 AND deleted_at IS NULL) AS history
     WHERE training_records.id = history.id AND is_superseded <> has_later_record`,
    [memberId],
  );
}

export function findIdenticalTrainingRecord(db: Database, record: TrainingRecordFields) {
  return queryOptionalRow<{ id: string }>(
    db,
    `SELECT id FROM training_records
     WHERE member_id = $1 AND course = $2 AND completed_on = $3
       AND expires_on IS NOT DISTINCT FROM $4 AND deleted_at IS NULL`,
    [record.memberId, record.course, record.completedOn, record.expiresOn],
  );
}

export async function upsertTrainingRecord(db: Database, record: TrainingRecordFields, now: Date) {
  const { id, memberId, course, completedOn, expiresOn, documentId } = record;
  await db.query(
    `INSERT INTO training_records (id, member_id, course, completed_on, expires_on, document_id,
       created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
       SET course = $3, completed_on = $4, expires_on = $5, document_id = $6`,
    [id, memberId, course, completedOn, expiresOn, documentId, now],
  );
  await markSupersededRecords(db, memberId);
  return queryRow<TrainingRecord>(db, SELECT_BY_ID, [id]);
}

export async function markTrainingRecordDeleted(db: Database, record: TrainingRecord, now: Date) {
  await db.query('UPDATE training_records SET deleted_at = $2 WHERE id = $1', [record.id, now]);
  await markSupersededRecords(db, record.memberId);
}
