// A staged file is named "<uuid>.<extension>". That name stands in for the server's file id
// anywhere in a draft or a request body until the file is uploaded.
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

/**
 * Returns `json` with each staged name replaced by its entry in `fileIds`. A name with no entry is
 * removed from its array, and so is an array element whose `value` it is (a photo answer).
 */
export function replaceStagedNames<Json>(json: Json, fileIds: Record<string, string>): Json {
  const isMissing = (value: unknown) => isStagedName(value) && !(String(value) in fileIds);
  return JSON.parse(JSON.stringify(json), (_key, value) => {
    if (Array.isArray(value)) {
      return value.filter(element => !isMissing(element?.value ?? element));
    }
    return isStagedName(value) ? (fileIds[value] ?? value) : value;
  });
}
