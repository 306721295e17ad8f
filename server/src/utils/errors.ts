/** A failed connection to a host with several addresses is an AggregateError with no message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError && !error.message) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** For a `cause` that the operator can fix through the environment variable `variableName`. */
export function createConfigError(variableName: string, cause: unknown): Error {
  return new Error(`Cannot use ${variableName}: ${getErrorMessage(cause)}`, { cause });
}
