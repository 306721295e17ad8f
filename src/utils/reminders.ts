import { millisecondsInHour } from 'date-fns/constants';
import type { Member, Park, Task } from '../api/generatedApi';
import { t } from '../i18n';
import type { NotifierItem } from '../services/Notifier';
import { encodeAlertTarget, getReminderId } from './alerts';
import { groupBy } from './collections';
import { joinDetails } from './text';
import { formatTime } from './time';

export const REMINDER_LEAD_MS = millisecondsInHour;
/** Android allows 50 pending triggers, and iOS 64. */
const MAX_REMINDER_COUNT = 48;

export type Reminder = Required<NotifierItem>;

interface ReminderOptions {
  member: Member;
  parks: Park[];
  /** The server-corrected time. */
  now: Date;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

/** A reminder goes to the assignee, or to everyone assigned to the park if there is none. */
function isRecipient(member: Member, { assigneeId, parkId }: Task): boolean {
  return assigneeId ? assigneeId === member.id : member.parkIds.includes(parkId);
}

/** `task` is one of `tasks`, which share a park and a due time. */
function buildReminder(task: Task, tasks: Task[], options: ReminderOptions): Reminder {
  const { parkId, dueAt, title } = task;
  const count = tasks.length;
  const titles = [...new Set(tasks.map(groupTask => groupTask.title))].sort();
  return {
    id: getReminderId(task),
    title: t('notifications.alerts.dueTitle', { count, title }),
    body: joinDetails(
      options.parks.find(park => park.id === parkId)?.name,
      t('notifications.alerts.dueTime', { time: formatTime(dueAt) }),
      count === 1 ? task.assetName : titles.join(', '),
    ),
    triggerAt: Date.parse(dueAt) - REMINDER_LEAD_MS - options.clockOffsetMs,
    data: encodeAlertTarget({
      kind: 'due',
      targetType: count === 1 ? 'task' : 'task_list',
      targetId: count === 1 ? task.id : parkId,
      parkId,
      dueAt,
    }),
  };
}

/** Returns one reminder for each of the nearest park and due time pairs among `openTasks`. */
export function planReminders(openTasks: Task[], options: ReminderOptions): Reminder[] {
  // ISO instants compare as text.
  const nowIso = options.now.toISOString();
  const tasks = openTasks
    .filter(task => task.dueAt > nowIso && isRecipient(options.member, task))
    .sort((first, second) => (first.dueAt < second.dueAt ? -1 : 1));
  return groupBy(tasks, getReminderId)
    .slice(0, MAX_REMINDER_COUNT)
    .flatMap(([, group]) => (group[0] ? buildReminder(group[0], group, options) : []));
}
