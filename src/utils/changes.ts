/** Returns the fields of `after` whose JSON differs from that in `before`, as a PATCH body. */
export function pickChangedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in after) {
    if (JSON.stringify(before[name]) !== JSON.stringify(after[name])) {
      changes[name] = after[name];
    }
  }
  return changes;
}
