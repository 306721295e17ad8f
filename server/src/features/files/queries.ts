import { type Database, queryOptionalRow, queryRow, queryRows } from '../../db/query.js';
import type { FileOwnerType } from './attachments.js';
import type { MimeType } from './schemas.js';

interface NewFile {
  id: string;
  parkId: string;
  uploadedBy: string;
  clientId: string;
  mimeType: MimeType;
  byteCount: number;
}

export type StoredFile = NewFile &
  ({ ownerType: FileOwnerType; ownerId: string } | { ownerType: null; ownerId: null });

const FILE_COLUMNS =
  'id, park_id, uploaded_by, client_id, mime_type, byte_count, owner_type, owner_id';

export function findFile(db: Database, fileId: string) {
  return queryOptionalRow<StoredFile>(db, `SELECT ${FILE_COLUMNS} FROM files WHERE id = $1`, [
    fileId,
  ]);
}

/** Returns the new row, or the uploader's existing row for `file.clientId`. */
export function insertFile(db: Database, file: NewFile, createdAt: Date) {
  return queryRow<StoredFile>(
    db,
    `INSERT INTO files (id, park_id, uploaded_by, client_id, mime_type, byte_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (uploaded_by, client_id) DO UPDATE SET client_id = excluded.client_id
     RETURNING ${FILE_COLUMNS}`,
    [
      file.id,
      file.parkId,
      file.uploadedBy,
      file.clientId,
      file.mimeType,
      file.byteCount,
      createdAt,
    ],
  );
}

export function deleteUnattachedFiles(db: Database, createdBefore: Date, limit: number) {
  return queryRows<{ id: string }>(
    db,
    `DELETE FROM files
     WHERE id = ANY (ARRAY(SELECT id FROM files WHERE owner_id IS NULL AND created_at < $1
                           LIMIT $2 FOR UPDATE SKIP LOCKED))
     RETURNING id`,
    [createdBefore, limit],
  );
}
