import { t } from '../../../i18n';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { isTaskAvailable, isTaskOverdue } from '../../../utils/tasks';
import { countDaysBetween, formatDuration, formatTime } from '../../../utils/time';
import { Badge, type BadgeProps } from '../../common/Badge';
import { SyncBadge } from '../../sync/SyncBadge';

function getDoneBadge({ hasFailed, completedAt, dueAt }: LocalTask): BadgeProps {
  if (hasFailed) {
    return { tone: 'danger', icon: 'alert-circle', label: t('tasks.badges.failed') };
  }
  return completedAt && completedAt > dueAt
    ? { tone: 'warning', icon: 'check', label: t('tasks.badges.doneLate') }
    : { tone: 'success', icon: 'check', label: t('tasks.badges.done') };
}

function getStatusBadge(task: LocalTask, now: Date): BadgeProps | undefined {
  if (task.status === 'done') {
    return getDoneBadge(task);
  }
  if (task.status === 'skipped') {
    return { icon: 'debug-step-over', label: t('tasks.badges.skipped') };
  }
  if (isTaskOverdue(task, now)) {
    const duration = formatDuration(now.getTime() - Date.parse(task.dueAt));
    return { tone: 'danger', label: t('tasks.badges.late', { duration }) };
  }
  if (!isTaskAvailable(task, now) && countDaysBetween(now, task.dueAt) === 0) {
    const time = formatTime(task.availableAt);
    return { icon: 'clock-outline', label: t('tasks.badges.availableFrom', { time }) };
  }
  return undefined;
}

/** Returns undefined for a task with nothing to flag, so that its row shows a chevron. */
export function renderTaskBadge(task: LocalTask, now: Date) {
  if (task.outboxItem && task.outboxItem.status !== 'sent') {
    return <SyncBadge item={task.outboxItem} />;
  }
  const badge = getStatusBadge(task, now);
  return badge && <Badge {...badge} />;
}
