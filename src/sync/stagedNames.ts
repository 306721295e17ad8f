// A staged file is named "<uuid>.<extension>". That name stands in for the server's file id
// in any `photoIds` array of a draft or a request body until the file is uploaded.
const STAGED_NAME_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.(jpg|png|pdf)$/;

export function isStagedName(value: unknown): boolean {
  return typeof value === 'string' && STAGED_NAME_PATTERN.test(value);
}

/** Returns each staged name in the JSON value `json` once, in order of appearance. */
export function findStagedNames(json: unknown): string[] {
  if (typeof json === 'object' && json !== null) {
    return [...new Set(Object.values(json).flatMap(findStagedNames))];
  }
  return isStagedName(json) ? [String(json)] : [];
}

/** Replaces each staged name in the arrays of `json` by its entry in `fileIds`, or removes it. */
export function replaceStagedNames<Json>(json: Json, fileIds: Record<string, string>): Json {
  return JSON.parse(JSON.stringify(json), (_key, value) =>
    Array.isArray(value)
      ? value.flatMap(element => (isStagedName(element) ? (fileIds[element] ?? []) : [element]))
      : value,
  );
}
