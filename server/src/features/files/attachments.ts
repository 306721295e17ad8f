import { queryRows } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';

export type FileOwnerType = 'asset' | 'check_record' | 'incident' | 'job' | 'document';

interface FileOwner {
  type: FileOwnerType;
  id: string;
  parkId: string;
}

export function createFileMissingError(): ApiError {
  return new ApiError('file_missing', 'An attached file is no longer available. Add it again.');
}

/**
 * Makes `owner` the record that holds `fileIds`. Each file must already belong to `owner`, or be
 * the actor's own unattached upload to the same park. Only a document may hold a PDF.
 */
export async function attachFiles(
  { db, actor }: ActorContext,
  owner: FileOwner,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) {
    return;
  }
  const files = await queryRows<{ mimeType: string }>(
    db,
    `UPDATE files SET owner_type = $2, owner_id = $3
     WHERE id = ANY ($1) AND park_id = $4
       AND (owner_id = $3 OR (owner_id IS NULL AND uploaded_by = $5))
     RETURNING mime_type`,
    [fileIds, owner.type, owner.id, owner.parkId, actor.userId],
  );
  if (files.length !== new Set(fileIds).size) {
    throw createFileMissingError();
  }
  if (owner.type !== 'document' && files.some(file => !file.mimeType.startsWith('image/'))) {
    throw new ApiError('unsupported_file_type', 'Photos must be JPEG or PNG.');
  }
}
