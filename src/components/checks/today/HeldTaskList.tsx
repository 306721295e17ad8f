import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useMembership';
import type { ParkWorkQuery } from '../../../hooks/useParkWork';
import type { LocalParkWork } from '../../../sync/parkWork/localTasks';
import { getDayBounds } from '../../../utils/tasks';
import { matchesSearch } from '../../../utils/search';
import { joinDetails } from '../../../utils/text';
import { EmptyState } from '../../common/EmptyState';
import { GroupedList } from '../../common/GroupedList';
import { Notice } from '../../common/Notice';
import { AddTaskButton } from '../tasks/AddTaskButton';
import { useDaySections } from '../tasks/useDaySections';
import { WorkEntryRow } from '../tasks/WorkEntryRow';
import type { TodayFilterProps } from './TodayControls';
import { TodayEmptyState } from './TodayEmptyState';

interface HeldTaskListProps extends TodayFilterProps {
  query: ParkWorkQuery<LocalParkWork[]>;
  workList: LocalParkWork[];
  /** Undefined for "All parks". */
  parkId: string | undefined;
}

/** Today's list for the parks whose work the phone holds. */
export function HeldTaskList({ query, workList, parkId, ...filterProps }: HeldTaskListProps) {
  const { t } = useTranslation();
  const { member, parks } = useMembership();
  const { now } = query;
  const { endsAt } = getDayBounds(now);
  const { isMineOnly, searchText = '' } = filterProps.filter;
  const isFiltered = isMineOnly || searchText !== '';
  const tasks = useMemo(
    () =>
      workList
        .flatMap(work => work.tasks)
        .filter(task => task.dueAt < endsAt && (!isMineOnly || task.assigneeId === member.id))
        .filter(
          task => !searchText || matchesSearch(joinDetails(task.assetName, task.title), searchText),
        ),
    [workList, endsAt, isMineOnly, member.id, searchText],
  );
  const hasOlderOverdue = workList.some(work => work.olderOverdueCount > 0);
  const { openSections, finishedSection } = useDaySections(tasks, now, {
    overdueScope: isFiltered ? undefined : { parkId },
    hasOlderOverdue,
    shouldFoldRounds: searchText === '',
  });

  const heldParks = parks.filter(park => workList.some(work => work.parkId === park.id));
  const names = heldParks.map(park => park.name).join(', ');
  const isPartial = !parkId && heldParks.length < parks.length;
  const isAllDone =
    !isFiltered &&
    !hasOlderOverdue &&
    openSections.length === 0 &&
    finishedSection.items.length > 0;
  const isUnscheduled = workList.every(work => work.templates.length === 0);

  return (
    <GroupedList
      query={query}
      hasFloatingButton
      header={
        isPartial ? (
          <Notice tone="warning" message={t('tasks.today.savedParksOnly', { names })} />
        ) : (
          isAllDone && (
            <EmptyState
              illustration="allDone"
              title={t('tasks.today.allDoneTitle')}
              message={t('tasks.today.allDoneMessage')}
            />
          )
        )
      }
      sections={[...openSections, finishedSection]}
      renderItem={entry => <WorkEntryRow entry={entry} now={now} showsPark={!parkId} />}
      empty={
        <TodayEmptyState
          unscheduledParkId={isUnscheduled ? heldParks[0]?.id : undefined}
          {...filterProps}
        />
      }
      footer={!isFiltered && parks.length > 0 && <AddTaskButton parkId={parkId} />}
    />
  );
}
