import { finished } from 'node:stream/promises';
import type { RequestHandler, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { ApiError } from '../../http/errors.js';
import { TemporaryFile } from '../../storage/TemporaryFile.js';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from './schemas.js';

const LIMITS = {
  files: 1,
  fileSize: MAX_FILE_BYTE_COUNT,
  fields: 10,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};

/** Streams the upload into `file`, and removes it when `response` ends, whatever the outcome. */
function createStorageEngine(file: TemporaryFile, response: Response): StorageEngine {
  return {
    _handleFile(request, { stream }, callback) {
      const write = file.writeContent(stream);
      write.then(() => callback(null, {}), callback);
      Promise.allSettled([write, finished(response)])
        .then(() => file.removeContent())
        .catch((error: unknown) => request.log.error({ err: error }, 'Temporary file not removed'));
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function toApiError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'payload_too_large',
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`,
    );
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  return isFileSystemError
    ? error
    : new ApiError('malformed_request', 'We couldn’t read this upload. Try sending it again.');
}

/** Parses a multipart body. Its `file` part becomes a TemporaryFile, so it occupies no memory. */
export const parseUpload: RequestHandler = (request, response, next) => {
  const file = new TemporaryFile();
  const storage = createStorageEngine(file, response);
  return multer({ storage, limits: LIMITS }).single('file')(request, response, error => {
    if (request.file) {
      request.body.file = file;
    }
    next(error && toApiError(error));
  });
};
