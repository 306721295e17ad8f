import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { ApiError } from '../../http/errors.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { requirePark } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { createThumbnail, detectMimeType } from './content.js';
import { insertFile, type StoredFile } from './queries.js';
import type { UploadBody } from './schemas.js';

/** An upload is in memory only while it is checked and stored. The others wait on disk. */
const limitConcurrency = pLimit(2);

interface StoreResult {
  file: StoredFile;
  isCreated: boolean;
}

export const getThumbnailName = (fileId: string) => `${fileId}.thumbnail`;

export async function removeFileContent(fileStorage: FileStorage, fileId: string): Promise<void> {
  await fileStorage.removeFile(getThumbnailName(fileId));
  await fileStorage.removeFile(fileId);
}

/** Writes the content before the row, so that no row ever names a missing file. */
export async function storeFile(
  { db, actor, now }: ActorContext,
  fileStorage: FileStorage,
  upload: { parkId: string; clientId?: string; content: Buffer },
): Promise<StoreResult> {
  const { parkId, clientId = randomUUID(), content } = upload;
  const mimeType = await detectMimeType(content);
  const id = randomUUID();
  if (mimeType !== 'application/pdf') {
    await fileStorage.writeFile(getThumbnailName(id), await createThumbnail(content));
  }
  await fileStorage.writeFile(id, content).catch(async (error: unknown) => {
    await removeFileContent(fileStorage, id);
    throw error;
  });
  // If this rejects, the content stays: a connection can be lost after the row has been committed.
  const file = await insertFile(
    db,
    { id, parkId, clientId, mimeType, uploadedBy: actor.userId, byteCount: content.length },
    now,
  );
  const isCreated = file.id === id;
  if (!isCreated) {
    await removeFileContent(fileStorage, id);
  }
  return { file, isCreated };
}

export async function uploadFile(
  context: ActorContext,
  fileStorage: FileStorage,
  { parkId, clientId, file }: UploadBody,
): Promise<StoreResult> {
  requirePark(context.actor, parkId);
  const result = await limitConcurrency(async () =>
    storeFile(context, fileStorage, { parkId, clientId, content: await file.readContent() }),
  );
  if (result.file.parkId !== parkId) {
    throw new ApiError('conflict', 'This file was uploaded to another park. Add it again.');
  }
  return result;
}
