import { isDeepStrictEqual } from 'node:util';

const listFormat = new Intl.ListFormat('en-GB');

/**
 * Returns an audit detail such as "Changed the title and due date.", or undefined if no field in
 * `labels` differs. `labels` maps field names to the user's words for them.
 */
export function describeChanges<Entity extends object>(
  before: Entity,
  after: NoInfer<Entity>,
  labels: { [Field in keyof NoInfer<Entity>]?: string },
): string | undefined {
  const changedLabels = (Object.entries(labels) as [keyof Entity, string][])
    .filter(([field]) => !isDeepStrictEqual(before[field], after[field]))
    .map(([, label]) => label);
  return changedLabels.length > 0 ? `Changed the ${listFormat.format(changedLabels)}.` : undefined;
}
