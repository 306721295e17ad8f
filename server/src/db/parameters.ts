/** The values of a statement whose text depends on the filters of a request. */
export interface SqlParameters {
  values: unknown[];
  /** Appends `value` and returns its placeholder, such as "$3". */
  bind(value: unknown): string;
}

export function createParameters(...values: unknown[]): SqlParameters {
  return { values, bind: value => `$${values.push(value)}` };
}

/** Joins with AND the conditions that are present. */
export function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ') || 'true';
}
