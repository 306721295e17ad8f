import { useTranslation } from 'react-i18next';
import { useMembership, usePark } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { findVersionItems, selectParkWork } from '../../../sync/parkWork/selectors';
import { joinDetails } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { formatDueTime, formatShortDateTime } from './taskText';

/** What a list's rows must say because its headings do not. */
export interface TaskRowOptions {
  now: Date;
  showsPark?: boolean;
  showsDueTime?: boolean;
  hidesDueDate?: boolean;
  hidesAsset?: boolean;
}

export function useTaskSubtitle(task: LocalTask, options: TaskRowOptions): string {
  const { now, showsPark, showsDueTime, hidesDueDate, hidesAsset } = options;
  const { t } = useTranslation();
  const { member } = useMembership();
  const park = usePark(task.parkId);
  const itemCount = useAppSelector(
    state => findVersionItems(selectParkWork(state, task.parkId), task)?.length ?? 0,
  );
  const location = joinDetails(showsPark && park?.name, !hidesAsset && task.assetName);

  if (task.completedAt) {
    const time = formatShortDateTime(task.completedAt, now);
    return joinDetails(location, t('tasks.doneAt', { time }));
  }
  const dueTime =
    showsDueTime &&
    (hidesDueDate
      ? t('tasks.dueAtTime', { time: formatTime(task.dueAt) })
      : formatDueTime(task.dueAt, now));
  if (task.skipReason) {
    return joinDetails(location, dueTime, task.skipReason);
  }
  return joinDetails(
    location,
    dueTime || (itemCount > 0 && !task.assigneeId && t('tasks.itemCount', { count: itemCount })),
    !task.templateId && t('tasks.oneOff'),
    task.assigneeId === member.id ? t('tasks.assignedToYou') : task.assigneeName,
  );
}
