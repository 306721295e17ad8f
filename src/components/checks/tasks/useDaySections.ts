import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../../api/generatedApi';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { getDayBounds, isTaskOverdue } from '../../../utils/tasks';
import type { ListSection } from '../../common/GroupedList';
import { buildDayPlan, type WorkEntry } from './taskSections';

/** A backlog must not push today's work off the screen. Today's overdue rows always show. */
const MAX_OVERDUE_ROW_COUNT = 3;
const MAX_FINISHED_ROW_COUNT = 3;

interface DaySectionOptions {
  /** The scope of the full overdue list. Without one, every row is shown. */
  overdueScope?: { parkId?: string; moduleKey?: ModuleKey };
  /** True if the scope has overdue tasks that are too old for the phone to hold. */
  hasOlderOverdue?: boolean;
  shouldFoldRounds?: boolean;
}

/** Returns the overdue and due sections of today's list, and its section of finished tasks. */
export function useDaySections(
  tasks: LocalTask[],
  now: Date,
  { overdueScope, hasOlderOverdue, shouldFoldRounds }: DaySectionOptions,
): { openSections: ListSection<WorkEntry>[]; finishedSection: ListSection<WorkEntry> } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsAllFinished, setShowsAllFinished] = useState(false);
  const { overdue, dueSections, finished } = useMemo(
    () => buildDayPlan(tasks, now, shouldFoldRounds),
    [tasks, now, shouldFoldRounds],
  );

  const { startsAt } = getDayBounds(now);
  const overdueItems = overdue.filter(
    ({ task }, index) => !overdueScope || index < MAX_OVERDUE_ROW_COUNT || task.dueAt >= startsAt,
  );
  const count = overdue
    .flatMap(entry => entry.tasks)
    .filter(task => isTaskOverdue(task, now)).length;
  const overdueAction = {
    label: hasOlderOverdue ? t('common.actions.seeAll') : t('tasks.sections.seeAll', { count }),
    onPress: () => navigation.navigate('TaskList', { ...overdueScope, filter: 'overdue' }),
  };
  const isFinishedTruncated =
    overdueScope && !showsAllFinished && finished.length > MAX_FINISHED_ROW_COUNT;
  const finishedAction = {
    label: t('common.actions.showAll'),
    onPress: () => setShowsAllFinished(true),
  };

  const overdueSection = {
    key: 'overdue',
    heading: {
      title: t('tasks.sections.overdue'),
      action: overdueScope && (count > 1 || hasOlderOverdue) ? overdueAction : undefined,
    },
    items: overdueItems,
  };
  return {
    openSections: [overdueSection, ...dueSections].filter(section => section.items.length > 0),
    finishedSection: {
      key: 'finished',
      heading: {
        title: t('tasks.sections.finished'),
        action: isFinishedTruncated ? finishedAction : undefined,
      },
      items: isFinishedTruncated ? finished.slice(0, MAX_FINISHED_ROW_COUNT) : finished,
    },
  };
}
