import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { ActorContext } from '../auth/actor.js';
import type { CreateDocumentBody, Document } from './schemas.js';

export type DocumentRow = Document & { seriesId: string };

export type NewDocument = CreateDocumentBody &
  Partial<Pick<DocumentRow, 'holderMemberId' | 'seriesId' | 'version'>>;

/** Selects a DocumentRow for each row of the table or CTE `source`, aliased `document`. */
export const selectDocuments = (source: string) => `
  SELECT document.id, document.park_id, document.module_key, asset_id,
    (SELECT name FROM assets WHERE assets.id = asset_id) AS asset_name,
    title, category, file_id, mime_type, byte_count, issued_on, expires_on, holder_member_id,
    series_id, version, superseded_by, document.uploaded_by, uploaded_by_name, document.created_at
  FROM ${source} AS document
  JOIN files ON files.id = file_id`;

const SELECT_UNDELETED = `${selectDocuments('documents')} WHERE document.deleted_at IS NULL`;
const IN_SAME_SERIES = 'series_id = (SELECT series_id FROM documents WHERE id = $1)';

export function findDocument(db: Database, documentId: string) {
  return queryOptionalRow<DocumentRow>(db, `${SELECT_UNDELETED} AND document.id = $1`, [
    documentId,
  ]);
}

export function findDocumentByFile(db: Database, fileId: string) {
  return queryOptionalRow<DocumentRow>(db, `${SELECT_UNDELETED} AND file_id = $1`, [fileId]);
}

/** Returns the undeleted versions of the series that `documentId` belongs to, newest first. */
export function listDocumentVersions(db: Database, documentId: string) {
  return queryRows<DocumentRow>(
    db,
    `${SELECT_UNDELETED} AND ${IN_SAME_SERIES} ORDER BY version DESC`,
    [documentId],
  );
}

/** Serialises writes to a series by locking its first version, deleted or not. */
export async function lockDocumentSeries(db: Database, documentId: string) {
  await db.query(
    `SELECT FROM documents WHERE ${IN_SAME_SERIES} AND version = 1 FOR NO KEY UPDATE`,
    [documentId],
  );
}

export function insertDocument(
  { db, actor, now }: ActorContext,
  id: string,
  document: NewDocument,
) {
  return queryRow<DocumentRow>(
    db,
    `WITH inserted AS (
       INSERT INTO documents (id, park_id, module_key, asset_id, title, category, file_id,
         issued_on, expires_on, holder_member_id, series_id, version, uploaded_by,
         uploaded_by_name, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
       RETURNING *
     ) ${selectDocuments('inserted')}`,
    [
      id,
      document.parkId,
      document.moduleKey,
      document.assetId,
      document.title,
      document.category,
      document.fileId,
      document.issuedOn,
      document.expiresOn,
      document.holderMemberId,
      document.seriesId ?? id,
      document.version ?? 1,
      actor.userId,
      actor.displayName,
      now,
    ],
  );
}

export function saveDocument(db: Database, document: Document) {
  return queryRow<DocumentRow>(
    db,
    `WITH updated AS (
       UPDATE documents
       SET module_key = $2, asset_id = $3, title = $4, category = $5, file_id = $6, issued_on = $7,
         expires_on = $8, holder_member_id = $9
       WHERE id = $1
       RETURNING *
     ) ${selectDocuments('updated')}`,
    [
      document.id,
      document.moduleKey,
      document.assetId,
      document.title,
      document.category,
      document.fileId,
      document.issuedOn,
      document.expiresOn,
      document.holderMemberId,
    ],
  );
}

/** Points each undeleted version at the next one, which leaves the newest as the current one. */
export async function linkDocumentVersions(db: Database, seriesId: string) {
  await db.query(
    `UPDATE documents SET superseded_by = next_id
     FROM (SELECT id, lead(id) OVER (ORDER BY version) AS next_id
           FROM documents WHERE series_id = $1 AND deleted_at IS NULL) AS versions
     WHERE documents.id = versions.id AND superseded_by IS DISTINCT FROM next_id`,
    [seriesId],
  );
}

export async function markDocumentDeleted(
  { db, now }: ActorContext,
  documentId: string,
  { allVersions = false } = {},
) {
  await db.query(
    `UPDATE documents SET deleted_at = $2
     WHERE ${IN_SAME_SERIES} AND deleted_at IS NULL AND (id = $1 OR $3)`,
    [documentId, now, allVersions],
  );
}
