import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { api, type ParkProgress } from '../../api/generatedApi';
import { FilteredTaskList } from '../../components/checks/today/FilteredTaskList';
import { HeldTaskList } from '../../components/checks/today/HeldTaskList';
import { ParkProgressList } from '../../components/checks/today/ParkProgressList';
import { TodayControls, type TodayFilter } from '../../components/checks/today/TodayControls';
import { TodayControlsSkeleton } from '../../components/checks/today/TodayControlsSkeleton';
import { TodayHeader } from '../../components/checks/today/TodayHeader';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ReportButton } from '../../components/incidents/ReportButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../hooks/useMembership';
import { POLLING_INTERVAL_MS, useParkWorkList } from '../../hooks/useParkWork';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useAppSelector } from '../../store/hooks';
import { MAX_RECENT_PARK_COUNT } from '../../store/slices/preferencesSlice';
import { selectHeldParkIds } from '../../sync/parkWork/selectors';
import { countTasks, getDayBounds, type TaskCounts } from '../../utils/tasks';

function sumProgress(progressList: ParkProgress[]): TaskCounts {
  const sumField = (field: keyof TaskCounts) =>
    progressList.reduce((sum, progress) => sum + progress[field], 0);
  return {
    openCount: sumField('openCount'),
    doneCount: sumField('doneCount'),
    skippedCount: sumField('skippedCount'),
  };
}

export function TodayScreen() {
  const { parks } = useMembership();
  const parkId = useSelectedPark()?.id;
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<TodayFilter>({});
  const filterProps = { filter, onFilterChange: setFilter };

  const heldParkIds = useAppSelector(
    state =>
      parkId
        ? [parkId]
        : (selectHeldParkIds(state) ?? parks.slice(0, MAX_RECENT_PARK_COUNT).map(park => park.id)),
    shallowEqual,
  );
  const workQuery = useParkWorkList(heldParkIds);
  const { data: workList, now } = workQuery;
  const heldCounts = useMemo(() => {
    const { startsAt, endsAt } = getDayBounds(now);
    const tasks = (workList ?? []).flatMap(work => work.tasks);
    return countTasks(tasks.filter(({ dueAt }) => dueAt >= startsAt && dueAt < endsAt));
  }, [workList, now]);

  // The phone cannot hold every park, so the server summarises them while there is a signal.
  const isSummarized = !parkId && isOnline && parks.length > MAX_RECENT_PARK_COUNT;
  const progressQuery = useApiQuery(
    api.endpoints.listParkProgress,
    isSummarized ? undefined : skipToken,
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const counts = isSummarized ? sumProgress(progressQuery.data?.items ?? []) : heldCounts;
  const activeQuery = isSummarized ? progressQuery : workQuery;
  const isLoading = isOnline && !activeQuery.data && !activeQuery.error;
  const hasControls = isSummarized || workList?.some(work => work.tasks.length > 0);

  function renderList() {
    if (!isSummarized) {
      return (
        <QueryView query={workQuery}>
          {data => (
            <HeldTaskList query={workQuery} workList={data} parkId={parkId} {...filterProps} />
          )}
        </QueryView>
      );
    }
    if (filter.isMineOnly || filter.searchText) {
      return <FilteredTaskList now={now} {...filterProps} />;
    }
    return (
      <QueryView query={progressQuery}>
        {({ items }) => <ParkProgressList query={progressQuery} progressList={items} />}
      </QueryView>
    );
  }

  return (
    <Screen header={<TodayHeader now={now} counts={counts} isLoading={isLoading} />}>
      {hasControls ? <TodayControls {...filterProps} /> : isLoading && <TodayControlsSkeleton />}
      {renderList()}
      {parks.length > 0 && <ReportButton />}
    </Screen>
  );
}
