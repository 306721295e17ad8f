import type { ModuleKey } from '../api/generatedApi';
import { addCalendarDays, getParkDate, getParkInstant } from '../utils/time';
import { filterByKind } from './selectors';
import { isTaskItem, listClosedTasks } from './taskItems';
import type { OutboxItem } from './types';

export interface CountScope {
  parkId?: string;
  moduleKey?: ModuleKey;
  /** Items that the server has counted, although their acknowledgement may not have arrived. */
  countedClientIds?: string[];
}

interface OutboxCounts {
  /** Tasks completed or skipped on this phone that the server counted as overdue. */
  closedOverdueCount: number;
  /** Tasks completed or skipped on this phone that the server counted as due later that day. */
  closedDueTodayCount: number;
  incidentCount: number;
}

/** Returns what `items` change in counts that the server computed at `countedAt`. */
export function countItems(
  items: OutboxItem[],
  countedAt: number,
  { parkId, moduleKey, countedClientIds = [] }: CountScope,
): OutboxCounts {
  const uncountedItems = items.filter(
    item =>
      item.status !== 'refused' &&
      !countedClientIds.includes(item.clientId) &&
      (!parkId || item.parkId === parkId),
  );
  const isInModule = (record: { moduleKey: ModuleKey }) =>
    !moduleKey || record.moduleKey === moduleKey;
  const dayEnd = getParkInstant(addCalendarDays(getParkDate(countedAt), 1)).getTime();
  const dueTimes = uncountedItems
    .filter(isTaskItem)
    .flatMap(listClosedTasks)
    .filter(isInModule)
    .map(task => Date.parse(task.dueAt));
  return {
    closedOverdueCount: dueTimes.filter(dueAt => dueAt < countedAt).length,
    closedDueTodayCount: dueTimes.filter(dueAt => dueAt >= countedAt && dueAt < dayEnd).length,
    incidentCount: filterByKind(uncountedItems, 'incident').filter(isInModule).length,
  };
}
