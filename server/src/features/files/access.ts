import { queryOptionalRow } from '../../db/query.js';
import { createNotFoundError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';
import { canReadDocument } from '../documents/access.js';
import { findDocumentByFile } from '../documents/queries.js';
import { canReadIncidentPhoto } from '../incidents/access.js';
import { findFile, type StoredFile } from './queries.js';

/** Each matches while the record $1 exists and still holds the file $2. */
const HOLDER_QUERIES = {
  asset: 'SELECT FROM assets WHERE id = $1 AND photo_id = $2 AND deleted_at IS NULL',
  job: 'SELECT FROM maintenance_jobs WHERE id = $1 AND $2 = ANY (photo_ids) AND deleted_at IS NULL',
  // A check record is immutable, so it holds every file that was attached to it.
  check_record: 'SELECT $2::uuid FROM check_records WHERE id = $1 AND deleted_at IS NULL',
};

async function canReadFile(context: ActorContext, file: StoredFile): Promise<boolean> {
  const { db, actor } = context;
  if (file.ownerType === 'incident') {
    return canReadIncidentPhoto(context, file.ownerId, file.id);
  }
  if (file.ownerType === 'document') {
    const document = await findDocumentByFile(db, file.id);
    return document !== undefined && canReadDocument(context, document);
  }
  if (!actor.parkIds.includes(file.parkId)) {
    return false;
  }
  if (file.ownerType === null) {
    return file.uploadedBy === actor.userId;
  }
  const holder = await queryOptionalRow(db, HOLDER_QUERIES[file.ownerType], [
    file.ownerId,
    file.id,
  ]);
  return holder !== undefined;
}

/** A file is visible to its uploader until a record holds it, and then as that record is. */
export async function requireReadableFile(
  context: ActorContext,
  fileId: string,
): Promise<StoredFile> {
  const file = await findFile(context.db, fileId);
  if (!file || !(await canReadFile(context, file))) {
    throw createNotFoundError('file');
  }
  return file;
}
