import { t } from '../i18n';
import type { ErrorBody } from './generatedApi';

export interface ApiError extends Omit<ErrorBody, 'code'> {
  /** "unreachable" means that no reply came from the server: the outcome is unknown. */
  code: ErrorBody['code'] | 'unreachable';
  /** The HTTP status, or 0 if the server was unreachable. */
  status: number;
}

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'status' in value;
}

/** A reply without the API's error body came from a proxy or a Wi-Fi login page. */
export function toApiError(status: number | undefined, body: unknown): ApiError {
  return status !== undefined && isErrorBody(body)
    ? { ...body, status }
    : { code: 'unreachable', status: 0, message: t('common.errors.unreachable') };
}

/** True if the record is deleted or no longer accessible, so a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return isApiError(error) && (error.code === 'not_found' || error.code === 'forbidden');
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : t('common.errors.unexpected');
}
