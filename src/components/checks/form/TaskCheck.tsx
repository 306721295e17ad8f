import { skipToken } from '@reduxjs/toolkit/query';
import { api } from '../../../api/generatedApi';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useParkWork } from '../../../hooks/useParkWork';
import { useAppSelector } from '../../../store/hooks';
import { applyOutboxItems } from '../../../sync/parkWork/localTasks';
import { findVersionItems } from '../../../sync/parkWork/selectors';
import { selectOutboxItems } from '../../../sync/selectors';
import { CheckFlow } from './CheckFlow';
import { CheckLoadingView } from './CheckLoadingView';
import { useLatestCheck } from './useLatestCheck';

/** Opens a task from the phone's park work, and asks the server only for one that it lacks. */
export function TaskCheck({ parkId, taskId }: { parkId: string; taskId: string }) {
  const { data: work, now } = useParkWork(parkId);
  const outboxItems = useAppSelector(selectOutboxItems);
  const heldTask = work?.tasks.find(({ id }) => id === taskId);
  const heldItems = heldTask && (heldTask.templateId ? findVersionItems(work, heldTask) : []);
  const query = useApiQuery(api.endpoints.getTask, heldItems ? skipToken : { id: taskId });

  const [fetchedTask] = applyOutboxItems(
    query.data ? [query.data] : [],
    outboxItems,
    query.fetchedAt,
  );
  const [task, items] = heldItems ? [heldTask, heldItems] : [fetchedTask, query.data?.items];
  const check = useLatestCheck(task && items && { ...task, task, items });

  return check ? <CheckFlow check={check} now={now} /> : <CheckLoadingView query={query} />;
}
