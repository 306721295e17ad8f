import type { DraftController } from '../../../hooks/useDraft';
import type { Submission } from '../../../sync/types';
import type { Check } from './check';
import { type CheckValues, toAnswers } from './checkValues';

/** A correction keeps its task and time. A task that is already done gets an extra record. */
export function buildSubmission(
  check: Check,
  { answers, note, photoIds }: CheckValues,
  { clientId, correctedItem }: DraftController<CheckValues>,
  now: Date,
): Submission<'checkRecord'> {
  const { parkId, moduleKey, title, assetName, items, task } = check;
  const correctedBody = correctedItem?.kind === 'checkRecord' ? correctedItem.body : undefined;
  const isExtra = correctedBody?.isExtra ?? task?.status === 'done';
  const serverTask = task && { ...task, outboxItem: undefined };
  return {
    kind: 'checkRecord',
    parkId,
    moduleKey,
    title,
    subtitle: assetName ?? undefined,
    assetName,
    items,
    task: isExtra ? undefined : serverTask,
    body: {
      clientId,
      isExtra,
      taskId: correctedBody?.taskId ?? task?.id,
      templateId: check.templateId ?? undefined,
      templateVersion: check.templateVersion ?? undefined,
      assetId: check.assetId ?? undefined,
      completedAt: correctedBody?.completedAt ?? now.toISOString(),
      answers: toAnswers(items, answers),
      note,
      photoIds,
    },
  };
}
