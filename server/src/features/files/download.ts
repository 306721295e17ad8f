import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { Response } from 'express';
import { ApiError } from '../../http/errors.js';
import { streamToResponse } from '../../http/streaming.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import type { StoredFile } from './queries.js';
import { getThumbnailName } from './service.js';

export async function sendThumbnail(
  response: Response,
  fileStorage: FileStorage,
  file: StoredFile,
) {
  if (file.mimeType === 'application/pdf') {
    throw new ApiError('not_found', 'A PDF has no thumbnail.');
  }
  response.type('image/jpeg').send(await fileStorage.readFile(getThumbnailName(file.id)));
}

/** Streams the file, so that a slow download holds only a chunk of it in memory. */
export async function sendOriginal(response: Response, fileStorage: FileStorage, file: StoredFile) {
  const content = Readable.from(fileStorage.streamFile(file.id));
  // Until the first chunk is sent, a storage failure can still be answered with an error body.
  await once(content, 'readable');
  response.attachment().type(file.mimeType).set('Content-Length', String(file.byteCount));
  await streamToResponse(content, response);
}
