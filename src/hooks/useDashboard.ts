import { shallowEqual } from 'react-redux';
import { api, type Dashboard, type ParkSummary } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { selectOpenTasks } from '../sync/parkWork/localTasks';
import { countOpenTasks, subtractClosedTasks } from '../utils/taskCounts';
import type { QueryResult } from './useApiQuery';
import { useCountQuery } from './useCountQuery';

/** Returns the dashboard, with counts that include this phone's unsent work. */
export function useDashboard(): QueryResult<Dashboard> {
  const { query, now, getOutboxCounts, isOutdated } = useCountQuery(api.endpoints.getDashboard, {});
  const workByParkId = useAppSelector(state => state.parkWork);
  const openTasks = useAppSelector(selectOpenTasks);

  function countHeldTasks(parkId: string) {
    const work = workByParkId[parkId];
    if (!work) {
      return undefined;
    }
    const parkTasks = openTasks.filter(task => task.parkId === parkId);
    const counts = countOpenTasks(parkTasks, now);
    return { ...counts, overdueCount: counts.overdueCount + work.olderOverdueCount };
  }

  function applyLocalCounts(park: ParkSummary): ParkSummary {
    const outboxCounts = getOutboxCounts({
      parkId: park.id,
      countedClientIds: park.ownIncidentClientIds,
    });
    const heldCounts = isOutdated ? countHeldTasks(park.id) : undefined;
    const localPark = {
      ...park,
      ...(heldCounts ?? subtractClosedTasks(park, outboxCounts)),
      openIncidentCount: park.openIncidentCount + outboxCounts.incidentCount,
    };
    // An unchanged park keeps its identity, so that its card does not re-render.
    return shallowEqual(park, localPark) ? park : localPark;
  }

  const { data } = query;
  return { ...query, data: data && { ...data, parks: data.parks.map(applyLocalCounts) } };
}
