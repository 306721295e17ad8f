import type { CheckAnswerInput, CheckRecordDetail, Member } from '../../../api/generatedApi';
import type { OutboxItem } from '../../../sync/types';
import { countFailures, evaluateAnswers } from '../../../utils/answers';

/** A record from the server, or one that is still in the outbox. */
export interface LocalRecord extends Omit<
  CheckRecordDetail,
  'items' | 'answers' | 'templateId' | 'templateVersion'
> {
  answers: CheckAnswerInput[];
  outboxItem?: OutboxItem<'checkRecord'>;
}

export type LocalRecordDetail = LocalRecord & Pick<CheckRecordDetail, 'items'>;

/** `member` is the signed-in member, who owns every outbox item. */
export function toLocalRecord(
  outboxItem: OutboxItem<'checkRecord'>,
  member: Member,
): LocalRecordDetail {
  const { clientId, parkId, moduleKey, title, task, body, items = [] } = outboxItem;
  const { answers = [], note = '', photoIds = [], isExtra = false } = body;
  const completedAt = body.completedAt ?? new Date(outboxItem.submittedAt).toISOString();
  return {
    id: clientId,
    clientId,
    parkId,
    moduleKey,
    title,
    taskId: task?.id ?? null,
    dueAt: task?.dueAt ?? null,
    isExtra,
    assetId: body.assetId ?? null,
    assetName: outboxItem.assetName ?? null,
    items,
    answers,
    note,
    photoIds,
    failedCount: countFailures(evaluateAnswers(items, answers)),
    hasJob: false,
    completedBy: member.userId,
    completedByName: member.displayName,
    completedAt,
    receivedAt: completedAt,
    ...outboxItem.result,
    outboxItem,
  };
}
