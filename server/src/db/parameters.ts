/** Appends `value` to a statement's values and returns its placeholder, such as "$3". */
export type Bind = (value: unknown) => string;

/** The values of a statement whose text depends on the filters of a request. */
interface SqlParameters {
  values: unknown[];
  bind: Bind;
}

export function createParameters(...values: unknown[]): SqlParameters {
  return { values, bind: value => `$${values.push(value)}` };
}

/** Joins with AND the conditions that are present. */
export function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ') || 'true';
}
