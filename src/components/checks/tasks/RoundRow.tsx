import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { usePark } from '../../../hooks/useMembership';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { countTasks, isTaskOpen } from '../../../utils/tasks';
import { joinDetails } from '../../../utils/text';
import { ListRow } from '../../common/ListRow';
import { ModuleIllustration } from '../../illustrations/ModuleIllustration';
import { renderTaskBadge } from './renderTaskBadge';
import { TaskProgressBar } from './TaskProgressBar';
import type { TaskEntry } from './taskSections';
import { formatDueTime, formatProgress } from './taskText';
import type { TaskRowOptions } from './useTaskSubtitle';

type RoundRowProps = TaskRowOptions & { entry: TaskEntry };

/** Returns the task whose badge matters most to the round. */
function findBadgeTask(tasks: LocalTask[]): LocalTask | undefined {
  return (
    tasks.find(task => task.outboxItem?.status === 'refused') ??
    tasks.find(isTaskOpen) ??
    tasks.find(task => task.outboxItem?.status === 'waiting') ??
    tasks.find(task => task.hasFailed) ??
    tasks.find(task => task.status === 'done')
  );
}

/** Every sign-off rebuilds all entries, so this compares their tasks. */
function arePropsEqual(previous: RoundRowProps, next: RoundRowProps): boolean {
  return (
    shallowEqual(previous.entry.tasks, next.entry.tasks) &&
    shallowEqual(previous, { ...next, entry: previous.entry })
  );
}

export const RoundRow = memo(
  ({ entry: { id: roundKey, task, tasks }, now, showsPark, showsDueTime }: RoundRowProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const park = usePark(task.parkId);
    const counts = countTasks(tasks);
    const isStarted = counts.openCount < tasks.length;
    return (
      <ListRow
        title={task.title}
        subtitle={joinDetails(
          showsPark && park?.name,
          isStarted
            ? formatProgress(counts, 'round')
            : t('tasks.progress.left', { count: counts.openCount }),
          showsDueTime && formatDueTime(task.dueAt, now),
        )}
        leading={<ModuleIllustration moduleKey={task.moduleKey} size={44} />}
        badge={renderTaskBadge(findBadgeTask(tasks) ?? task, now)}
        onPress={() => navigation.navigate('CheckRound', { parkId: task.parkId, roundKey })}
      >
        {isStarted && counts.openCount > 0 && (
          <View aria-hidden className="mt-1.5">
            <TaskProgressBar counts={counts} />
          </View>
        )}
      </ListRow>
    );
  },
  arePropsEqual,
);
