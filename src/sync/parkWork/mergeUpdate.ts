import type { ParkWorkUpdate } from '../../api/generatedApi';
import type { ParkWork, ParkWorkCollections } from '../../store/slices/parkWorkSlice';
import { isTaskOverdue } from '../../utils/tasks';

const EMPTY_COLLECTIONS: ParkWorkCollections = {
  tasks: [],
  versions: [],
  templates: [],
  assets: [],
  members: [],
  closedPeriods: [],
};

/** Replaces items in place and appends new ones, so that few stored chunks change. */
function upsertItems<Item>(items: Item[], changes: Item[], getKey: (item: Item) => string): Item[] {
  if (changes.length === 0) {
    return items;
  }
  return [...new Map([...items, ...changes].map(item => [getKey(item), item])).values()];
}

/** Applies a snapshot or a set of changes to `previous`. */
export function mergeUpdate(
  previous: ParkWorkCollections | undefined,
  { reference, overdueCount, ...update }: ParkWorkUpdate,
): Omit<ParkWork, 'parkId' | 'fetchedAt'> {
  const base = { ...EMPTY_COLLECTIONS, ...(reference ?? previous) };
  const tasks = upsertItems(base.tasks, update.tasks, task => task.id);
  const versions = upsertItems(
    base.versions,
    update.versions,
    ({ templateId, version }) => `${templateId}:${version}`,
  );
  const syncedAt = new Date(update.syncedAt);
  const heldOverdueCount = tasks.filter(task => isTaskOverdue(task, syncedAt)).length;
  const olderOverdueCount = Math.max(0, overdueCount - heldOverdueCount);
  // The older overdue tasks have not changed, so only a snapshot sends them.
  const syncToken = olderOverdueCount > 0 && heldOverdueCount === 0 ? undefined : update.syncToken;
  return { ...base, ...update, tasks, versions, olderOverdueCount, syncToken };
}
