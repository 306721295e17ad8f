/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function sumField<Field extends string>(
  rows: Record<Field, number>[],
  field: Field,
): number {
  return rows.reduce((total, row) => total + row[field], 0);
}
