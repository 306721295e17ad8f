import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMembership } from '../../../hooks/useMembership';
import { getDayBounds } from '../../../utils/tasks';
import { GroupedList } from '../../common/GroupedList';
import { QueryView } from '../../common/QueryView';
import { useDaySections } from '../tasks/useDaySections';
import { useTaskList } from '../tasks/useTaskList';
import { WorkEntryRow } from '../tasks/WorkEntryRow';
import type { TodayFilterProps } from './TodayControls';
import { TodayEmptyState } from './TodayEmptyState';

/** "Mine" or a search over more parks than the phone holds, answered by the server. */
export function FilteredTaskList({ now, ...filterProps }: TodayFilterProps & { now: Date }) {
  const { member } = useMembership();
  const { isMineOnly, searchText } = filterProps.filter;
  const search = useDebouncedValue(searchText);
  const args = { search, assigneeId: isMineOnly ? member.id : undefined };
  const query = useTaskList({ ...args, filter: 'today' }, now);
  const overdueQuery = useTaskList({ ...args, filter: 'overdue' }, now);
  const { startsAt } = getDayBounds(now);
  const earlierTasks = overdueQuery.data?.tasks.filter(task => task.dueAt < startsAt) ?? [];
  const { openSections, finishedSection } = useDaySections(
    [...earlierTasks, ...(query.data?.tasks ?? [])],
    now,
    { shouldFoldRounds: false },
  );
  const combinedQuery = {
    isFetchingNextPage: query.isFetchingNextPage,
    refetch: () => Promise.all([query.refetch(), overdueQuery.refetch()]),
    fetchNextPage: () => [query, overdueQuery].forEach(list => list.fetchNextPage()),
  };
  return (
    <QueryView query={query}>
      {() => (
        <GroupedList
          query={combinedQuery}
          hasFloatingButton
          sections={[...openSections, finishedSection]}
          renderItem={entry => <WorkEntryRow entry={entry} now={now} showsPark />}
          empty={<TodayEmptyState {...filterProps} />}
        />
      )}
    </QueryView>
  );
}
