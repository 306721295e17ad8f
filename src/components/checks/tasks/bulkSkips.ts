import type { Task } from '../../../api/generatedApi';
import { t } from '../../../i18n';
import { createClientId } from '../../../sync/clientId';
import type { Submission } from '../../../sync/types';
import { groupBy } from '../../../utils/collections';

/** The server's limit for one request. */
const MAX_BATCH_SIZE = 500;

function buildParkSkips(tasks: Task[], reason: string): Submission<'bulkSkip'>[] {
  const batch = tasks.slice(0, MAX_BATCH_SIZE);
  if (!batch[0]) {
    return [];
  }
  const submission: Submission<'bulkSkip'> = {
    kind: 'bulkSkip',
    parkId: batch[0].parkId,
    moduleKey: batch[0].moduleKey,
    title: t('tasks.checkCount', { count: batch.length }),
    subtitle: reason,
    tasks: batch.map(({ id, moduleKey, dueAt }) => ({ id, moduleKey, dueAt })),
    body: { clientId: createClientId(), taskIds: batch.map(task => task.id), reason },
  };
  return [submission, ...buildParkSkips(tasks.slice(MAX_BATCH_SIZE), reason)];
}

/** Returns the outbox submissions that skip `tasks`. Each covers one park. */
export function buildBulkSkips(tasks: Task[], reason: string): Submission<'bulkSkip'>[] {
  return groupBy(tasks, task => task.parkId).flatMap(([, parkTasks]) =>
    buildParkSkips(parkTasks, reason),
  );
}
