import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkSkipFooter } from '../../components/checks/tasks/BulkSkipFooter';
import { SelectableTaskRow } from '../../components/checks/tasks/SelectableTaskRow';
import { TaskRow } from '../../components/checks/tasks/TaskRow';
import { isOpenFilter, useTaskList } from '../../components/checks/tasks/useTaskList';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useMembership, usePark } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useRemainingPages } from '../../hooks/useRemainingPages';
import type { ScreenProps } from '../../navigation/types';
import { toggleItem } from '../../utils/collections';
import { buildDaySections } from '../../utils/daySections';
import { joinDetails } from '../../utils/text';

const MAX_PRELOADED_TASK_COUNT = 500;

export function TaskListScreen({ route }: ScreenProps<'TaskList'>) {
  const { parkId, moduleKey, filter } = route.params;
  const { t } = useTranslation();
  const { isManager, parks } = useMembership();
  const park = usePark(parks.length === 1 ? parks[0]?.id : parkId);
  const now = useNow();
  const query = useTaskList({ parkId, moduleKey, filter, includeCount: true }, now);
  const { tasks, totalCount } = query.data ?? {};
  // Undefined outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const sections = useMemo(
    () => buildDaySections(tasks ?? [], task => task.dueAt, now),
    [tasks, now],
  );
  const rowOptions = { now, showsPark: !park, showsDueTime: true, hidesDueDate: true };
  const subtitle = joinDetails(
    totalCount !== undefined && t('tasks.checkCount', { count: totalCount }),
    moduleKey && t(`moduleNames.${moduleKey}`),
    park?.name ?? t('common.allParks'),
    filter !== 'overdue' && filter !== 'dueToday' && t('tasks.list.window'),
  );

  // "Select all" covers the loaded rows, so selection mode loads the following pages.
  useRemainingPages(
    query,
    selectedIds !== undefined && (tasks?.length ?? 0) < MAX_PRELOADED_TASK_COUNT,
  );

  function toggleTask(taskId: string) {
    setSelectedIds((ids = []) => toggleItem(ids, taskId));
  }

  return (
    <Screen header={<ScreenHeader title={t(`tasks.list.titles.${filter}`)} subtitle={subtitle} />}>
      <QueryView query={query}>
        {() => (
          <GroupedList
            query={query}
            sections={sections}
            renderItem={task =>
              selectedIds ? (
                <SelectableTaskRow
                  task={task}
                  isSelected={selectedIds.includes(task.id)}
                  onPress={() => toggleTask(task.id)}
                  {...rowOptions}
                />
              ) : (
                <TaskRow task={task} {...rowOptions} />
              )
            }
            empty={
              <EmptyState
                illustration={filter === 'onTime' ? 'records' : 'allDone'}
                title={t('tasks.list.emptyTitle')}
                message={t(`tasks.list.emptyMessages.${filter}`)}
              />
            }
          />
        )}
      </QueryView>
      {isManager && isOpenFilter(filter) && (
        <BulkSkipFooter
          tasks={tasks ?? []}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
    </Screen>
  );
}
