import { api } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { selectOpenTasks } from '../sync/parkWork/localTasks';
import { selectParkWork } from '../sync/parkWork/selectors';
import { countModules, type ModuleCounts, subtractClosedTasks } from '../utils/taskCounts';
import type { QueryResult } from './useApiQuery';
import { useCountQuery } from './useCountQuery';

/** Returns the counts of a park's 27 modules, including this phone's unsent work. */
export function useModuleSummaries(parkId: string): QueryResult<ModuleCounts[]> {
  const { query, now, getOutboxCounts, isOutdated } = useCountQuery(api.endpoints.listModules, {
    parkId,
  });
  const work = useAppSelector(state => selectParkWork(state, parkId));
  const openTasks = useAppSelector(selectOpenTasks);

  // The phone does not know the modules of the oldest overdue tasks, so any response beats that.
  if (work && isOutdated && (work.olderOverdueCount === 0 || !query.data)) {
    const parkTasks = openTasks.filter(task => task.parkId === parkId);
    return {
      ...query,
      data: countModules(parkTasks, work, now),
      fetchedAt: work.fetchedAt,
    };
  }
  const data = query.data?.items.map(summary => ({
    ...summary,
    ...subtractClosedTasks(summary, getOutboxCounts({ parkId, moduleKey: summary.key })),
  }));
  return { ...query, data };
}
