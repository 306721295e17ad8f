import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError } from './errors.js';

export const handleUnknownPath: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address.');
};

/** Express and its body parsers report client errors with a numeric `status`. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      'This is too large to send. Shorten it and try again.',
    );
  }
  if (status >= 400 && status < 500) {
    return new ApiError('malformed_request', 'We couldn’t read this request.');
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Please try again.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  const { status, code, message, fieldErrors } = toApiError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'Unhandled error');
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  response.status(status).type('json').json({ code, message, fieldErrors });
};
