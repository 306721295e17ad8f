import type { ApiError } from '../api/errors';

/** A failure on the phone. It has the shape of an API error, so forms display its `message`. */
export class DeviceError extends Error implements ApiError {
  readonly status = 0;

  constructor(
    message: string,
    readonly code: ApiError['code'] = 'internal_error',
  ) {
    super(message);
  }
}
