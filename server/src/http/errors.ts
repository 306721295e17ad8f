import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  task_already_completed: 409,
  payload_too_large: 413,
  validation_failed: 422,
  unsupported_file_type: 422,
  file_missing: 422,
  report_too_large: 422,
  address_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

/** A refusal. The app displays `message` and `fieldErrors`, so write them for its user. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** `entityName` is the user's word for the record, such as "incident". */
export function createNotFoundError(entityName: string): ApiError {
  return new ApiError(
    'not_found',
    `This ${entityName} has been deleted, or you don’t have access to it.`,
  );
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('validation_failed', message, { [fieldName]: message });
}
