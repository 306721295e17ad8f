/** True if each value in `filters` is undefined, or equals the same field of `record`. */
export function matchesFilters(record: Record<string, unknown>, filters: object): boolean {
  return Object.entries(filters).every(
    ([fieldName, value]) => value === undefined || record[fieldName] === value,
  );
}

export function hasActiveFilter(filters: object): boolean {
  return Object.values(filters).some(value => value !== undefined);
}
