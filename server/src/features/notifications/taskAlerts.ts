import type { Database } from '../../db/query.js';
import { formatParkTime } from '../../utils/time.js';
import { type AddressedNotification, upsertNotificationBatch } from './queries.js';
import {
  claimTaskGroups,
  listRecipientTaskGroups,
  type RecipientTaskGroup,
  type TaskAlertKind,
} from './taskAlertQueries.js';

const BATCH_SIZE = 2000;
const MAX_LISTED_TITLE_COUNT = 2;

const TEXT_BY_KIND = {
  due: { state: 'Due soon', duePattern: 'HH:mm' },
  overdue: { state: 'Overdue', duePattern: 'd MMM, HH:mm' },
};

/** "Pool water test, Play area walk-round and 3 more" */
function describeTitles(titles: string[]): string {
  const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
  const unlistedCount = titles.length - MAX_LISTED_TITLE_COUNT;
  return unlistedCount > 0 ? `${listedTitles} and ${unlistedCount} more` : listedTitles;
}

function buildAlert(kind: TaskAlertKind, group: RecipientTaskGroup): AddressedNotification {
  const { userId, parkId, moduleKey, dueAt, titles, taskCount } = group;
  const isSingleTask = taskCount === 1;
  const { state, duePattern } = TEXT_BY_KIND[kind];
  const details = [
    group.parkName,
    `Due ${formatParkTime(dueAt, duePattern)}`,
    isSingleTask ? group.assetName : describeTitles(titles),
  ];
  return {
    userId,
    kind,
    targetType: isSingleTask ? 'task' : 'task_list',
    targetId: isSingleTask ? group.taskId : parkId,
    parkId,
    moduleKey,
    title: isSingleTask
      ? `${state}: ${titles[0]}`
      : `${taskCount} checks are ${state.toLowerCase()}`,
    body: details.filter(Boolean).join(' · '),
    dueAt,
    deduplicationKey: `${kind}:${parkId}:${dueAt.toISOString()}`,
  };
}

/** Call in a transaction. Resolves to false if no task was waiting for an alert of `kind`. */
export async function sendTaskAlertBatch(db: Database, kind: TaskAlertKind, now: Date) {
  const groups = await claimTaskGroups(db, kind, now, BATCH_SIZE);
  if (groups.length === 0) {
    return false;
  }
  const recipientGroups = await listRecipientTaskGroups(db, kind, groups);
  const alerts = recipientGroups.map(group => buildAlert(kind, group));
  await upsertNotificationBatch(db, alerts, now);
  return true;
}
