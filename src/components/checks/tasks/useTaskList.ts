import { useMemo } from 'react';
import { isAccessError } from '../../../api/errors';
import { api, type ListTasksApiArg } from '../../../api/generatedApi';
import { type PagedQueryResult, usePagedQuery } from '../../../hooks/usePagedQuery';
import { useAppSelector } from '../../../store/hooks';
import { applyOutboxItems, type LocalTask } from '../../../sync/parkWork/localTasks';
import { selectOutboxItems } from '../../../sync/selectors';
import {
  getDayBounds,
  isTaskOpen,
  isTaskOverdue,
  reverseDueTimes,
  sortTasks,
} from '../../../utils/tasks';

interface TaskListData {
  tasks: LocalTask[];
  /** Undefined if the list may be incomplete, or was requested without `includeCount`. */
  totalCount?: number;
}

/** True for the filters whose tasks are still to be done. */
export function isOpenFilter(filter: ListTasksApiArg['filter']): boolean {
  return filter === 'overdue' || filter === 'dueToday' || filter === 'missed';
}

/** Keeps the server's order of due times, and sorts by title and asset within each. */
function sortForFilter(tasks: LocalTask[], filter: ListTasksApiArg['filter']): LocalTask[] {
  const sortedTasks = sortTasks(tasks);
  return filter === 'today' || filter === 'dueToday'
    ? sortedTasks
    : reverseDueTimes(sortedTasks, task => task.dueAt);
}

/** Returns the overdue or due tasks that the phone holds, or undefined if it holds no such list. */
function useHeldTasks(
  { parkId, moduleKey, filter }: ListTasksApiArg,
  now: Date,
  isNeeded: boolean,
) {
  const workByParkId = useAppSelector(state => state.parkWork);
  const items = useAppSelector(selectOutboxItems);
  return useMemo(() => {
    const workList = Object.values(workByParkId).filter(work => !parkId || work.parkId === parkId);
    if (!isNeeded || workList.length === 0 || (filter !== 'overdue' && filter !== 'dueToday')) {
      return undefined;
    }
    const { endsAt } = getDayBounds(now);
    const tasks = workList
      .flatMap(work => applyOutboxItems(work.tasks, items, work.fetchedAt))
      .filter(task => isTaskOpen(task) && task.dueAt < endsAt)
      .filter(task => !moduleKey || task.moduleKey === moduleKey)
      .filter(task => isTaskOverdue(task, now) === (filter === 'overdue'));
    return {
      data: { tasks: sortForFilter(tasks, filter) },
      isTruncated: false,
      fetchedAt: Math.min(...workList.map(work => work.fetchedAt)),
    };
  }, [workByParkId, items, parkId, moduleKey, filter, now, isNeeded]);
}

/** Reads a task list with the outbox laid over it. Uses park work if the server is unreachable. */
export function useTaskList(args: ListTasksApiArg, now: Date): PagedQueryResult<TaskListData> {
  const query = usePagedQuery(api.endpoints.listTasks, args);
  const { data: page, error, fetchedAt } = query;
  const items = useAppSelector(selectOutboxItems);
  const heldResult = useHeldTasks(args, now, Boolean(error) && !isAccessError(error));
  const { filter } = args;

  const data = useMemo(() => {
    if (!page) {
      return undefined;
    }
    const tasks = applyOutboxItems(page.items, items, fetchedAt).filter(
      task => !isOpenFilter(filter) || isTaskOpen(task),
    );
    const closedCount = page.items.length - tasks.length;
    return {
      tasks: sortForFilter(tasks, filter),
      totalCount: page.totalCount && page.totalCount - closedCount,
    };
  }, [page, items, fetchedAt, filter]);

  return { ...query, data, ...heldResult };
}
