import { createParameters, type Bind } from '../../db/parameters.js';
import { queryRows } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import type { Actor, ActorContext } from '../auth/actor.js';

export type FileOwnerType = 'asset' | 'check_record' | 'incident' | 'job' | 'document';

export interface FileOwner {
  type: FileOwnerType;
  id: string;
  parkId: string;
}

export function createFileMissingError(): ApiError {
  return new ApiError('file_missing', 'An attached file is no longer available. Add it again.');
}

/**
 * Returns a condition on `files` for those of `fileIds` that already belong to `owner`, or are the
 * actor's own unattached uploads to the same park.
 */
function buildAvailableCondition(actor: Actor, owner: FileOwner, fileIds: string[], bind: Bind) {
  return `id = ANY (${bind(fileIds)}) AND park_id = ${bind(owner.parkId)}
    AND (owner_id = ${bind(owner.id)} OR (owner_id IS NULL AND uploaded_by = ${bind(actor.userId)}))`;
}

/** Only a document may hold a PDF. */
function buildAllowedTypeCondition(owner: FileOwner): string {
  return owner.type === 'document' ? 'true' : `mime_type LIKE 'image/%'`;
}

/** Returns a condition that locks the files, and holds if all are attachable. `fileIds` are unique. */
export function buildAttachableCondition(
  actor: Actor,
  owner: FileOwner,
  fileIds: string[],
  bind: Bind,
) {
  return `${bind(fileIds.length)} = cardinality(ARRAY(
    SELECT id FROM files
    WHERE ${buildAvailableCondition(actor, owner, fileIds, bind)} AND ${buildAllowedTypeCondition(owner)}
    FOR NO KEY UPDATE))`;
}

function validateFiles(fileIds: string[], availableFiles: { hasAllowedType: boolean }[]): void {
  if (availableFiles.length !== new Set(fileIds).size) {
    throw createFileMissingError();
  }
  if (!availableFiles.every(file => file.hasAllowedType)) {
    throw new ApiError('unsupported_file_type', 'Photos must be JPEG or PNG.');
  }
}

/** Throws what `attachFiles` would, and changes nothing. */
export async function requireAttachableFiles(
  { db, actor }: ActorContext,
  owner: FileOwner,
  fileIds: string[],
): Promise<void> {
  const { values, bind } = createParameters();
  const sql = `SELECT ${buildAllowedTypeCondition(owner)} AS has_allowed_type FROM files
    WHERE ${buildAvailableCondition(actor, owner, fileIds, bind)}`;
  validateFiles(fileIds, await queryRows(db, sql, values));
}

/** Makes `owner` the record that holds `fileIds`. Call in a transaction, which an error rolls back. */
export async function attachFiles(
  { db, actor }: ActorContext,
  owner: FileOwner,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) {
    return;
  }
  const { values, bind } = createParameters(owner.type, owner.id);
  const sql = `UPDATE files SET owner_type = $1, owner_id = $2
    WHERE ${buildAvailableCondition(actor, owner, fileIds, bind)}
    RETURNING ${buildAllowedTypeCondition(owner)} AS has_allowed_type`;
  validateFiles(fileIds, await queryRows(db, sql, values));
}
