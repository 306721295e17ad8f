import type { Park, Task } from '../../../api/generatedApi';
import { t } from '../../../i18n';
import { createClientId } from '../../../sync/clientId';
import type { Submission } from '../../../sync/types';
import { groupBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';

/** The server's limit for one request. */
const MAX_BATCH_SIZE = 500;

function buildParkSkips(
  tasks: Task[],
  reason: string,
  parkName?: string,
): Submission<'bulkSkip'>[] {
  const batch = tasks.slice(0, MAX_BATCH_SIZE);
  if (!batch[0]) {
    return [];
  }
  const titles = new Set(batch.map(task => task.title));
  const submission: Submission<'bulkSkip'> = {
    kind: 'bulkSkip',
    parkId: batch[0].parkId,
    moduleKey: batch[0].moduleKey,
    title: joinDetails(t('tasks.checkCount', { count: batch.length }), parkName),
    subtitle: joinDetails(titles.size === 1 && batch[0].title, reason),
    tasks: batch.map(({ id, moduleKey, dueAt }) => ({ id, moduleKey, dueAt })),
    body: { clientId: createClientId(), taskIds: batch.map(task => task.id), reason },
  };
  return [submission, ...buildParkSkips(tasks.slice(MAX_BATCH_SIZE), reason, parkName)];
}

/** Returns the outbox submissions that skip `tasks`. Each covers one park. */
export function buildBulkSkips(
  tasks: Task[],
  reason: string,
  parks: Park[],
): Submission<'bulkSkip'>[] {
  return groupBy(tasks, task => task.parkId).flatMap(([parkId, parkTasks]) =>
    buildParkSkips(parkTasks, reason, parks.find(park => park.id === parkId)?.name),
  );
}
