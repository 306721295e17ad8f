import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkSkipSheet } from '../../components/checks/tasks/BulkSkipSheet';
import { TaskProgress } from '../../components/checks/tasks/TaskProgress';
import { TaskRow } from '../../components/checks/tasks/TaskRow';
import { formatDueTime } from '../../components/checks/tasks/taskText';
import { useOpenTask } from '../../components/checks/tasks/useOpenTask';
import { ActionMenu } from '../../components/common/ActionMenu';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { ListControls } from '../../components/common/ListControls';
import { NoResults } from '../../components/common/NoResults';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { useMembership, usePark } from '../../hooks/useMembership';
import { useParkWork } from '../../hooks/useParkWork';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';
import { countTasks, getRoundKey, isTaskAvailable, isTaskOpen, sortTasks } from '../../utils/tasks';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';

const MIN_SEARCHABLE_TASK_COUNT = 10;

export function CheckRoundScreen({ route: { params } }: ScreenProps<'CheckRound'>) {
  const { parkId } = params;
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const park = usePark(parkId);
  const openTask = useOpenTask();
  const skipSheet = useSheet();
  const [searchText, setSearchText] = useState('');
  const query = useParkWork(parkId);
  const { data: work, now } = query;
  const tasks = useMemo(() => {
    const roundTasks = work?.tasks.filter(task =>
      'dueAt' in params ? task.dueAt === params.dueAt : getRoundKey(task) === params.roundKey,
    );
    return sortTasks(roundTasks ?? []);
  }, [work, params]);
  const [firstTask] = tasks;
  const hasOneTitle = tasks.every(task => task.title === firstTask?.title);
  const openTasks = tasks.filter(isTaskOpen);
  const nextTask = openTasks.find(task => isTaskAvailable(task, now));
  const matches = tasks.filter(task =>
    matchesSearch(joinDetails(task.assetName, task.title), searchText),
  );
  const sections = (['toDo', 'finished'] as const).map(key => ({
    key,
    heading: { title: t(`tasks.sections.${key}`) },
    items: matches.filter(task => isTaskOpen(task) === (key === 'toDo')),
  }));
  const title = hasOneTitle
    ? (firstTask?.title ?? t('tasks.round.title'))
    : t('tasks.checkCount', { count: tasks.length });

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(park?.name, firstTask && formatDueTime(firstTask.dueAt, now))}
          actions={
            <ActionMenu
              title={title}
              actions={[
                isManager &&
                  openTasks.length > 0 && {
                    label: t('tasks.skip.bulkAction', { count: openTasks.length }),
                    icon: 'debug-step-over',
                    onPress: skipSheet.open,
                  },
              ]}
            />
          }
        >
          {firstTask && <TaskProgress counts={countTasks(tasks)} />}
        </ScreenHeader>
      }
    >
      {tasks.length >= MIN_SEARCHABLE_TASK_COUNT && (
        <ListControls>
          <SearchField
            label={t('tasks.round.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ListControls>
      )}
      <QueryView query={query}>
        {() => (
          <GroupedList
            query={query}
            sections={sections}
            renderItem={task =>
              hasOneTitle && task.assetName ? (
                <TaskRow task={task} title={task.assetName} now={now} hidesAsset />
              ) : (
                <TaskRow task={task} now={now} />
              )
            }
            empty={
              firstTask ? (
                <NoResults />
              ) : (
                <EmptyState
                  illustration="allDone"
                  title={t('tasks.list.emptyTitle')}
                  message={t('tasks.round.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryView>
      {nextTask && searchText === '' && (
        <ScreenFooter>
          <Button
            label={t(
              openTasks.length < tasks.length ? 'tasks.round.continue' : 'tasks.round.start',
            )}
            onPress={() => openTask(nextTask)}
          />
        </ScreenFooter>
      )}
      <BulkSkipSheet sheet={skipSheet} tasks={openTasks} />
    </Screen>
  );
}
