import type { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_FIELD_ERROR_COUNT = 20;

/** The message for an issue whose schema has none: `dueTimes` gives "Check the due times…". */
function getDefaultMessage(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.findLast(segment => typeof segment === 'string') ?? 'request';
  const label = fieldName
    .replace(/Id(s?)$/, '$1')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return `Check the ${label}: it is missing or not valid.`;
}

/** Throws a 422 whose message is that of the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: getDefaultMessage });
  if (result.success) {
    return result.data;
  }
  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  const [message = result.error.message] = Object.values(fieldErrors);
  throw new ApiError('validation_failed', message, fieldErrors);
}
