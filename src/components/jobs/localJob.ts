import type { ListMaintenanceJobsApiArg, MaintenanceJob, Member } from '../../api/generatedApi';
import type { OutboxItem } from '../../sync/types';
import { matchesFilters } from '../../utils/filters';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import { createJobValues } from './jobForm';

export type JobFilters = Omit<ListMaintenanceJobsApiArg, 'cursor' | 'limit' | 'isOpen'>;

/** A job from the server, or one that so far exists only as `outboxItem`. */
export interface LocalJob extends MaintenanceJob {
  outboxItem?: OutboxItem<'job'>;
}

export function toLocalJob(item: OutboxItem<'job'>, member: Member): LocalJob {
  return (
    item.result ?? {
      ...createJobValues(item.body),
      id: item.clientId,
      clientId: item.clientId,
      status: 'open',
      assigneeName: null,
      assetName: null,
      createdBy: member.userId,
      createdByName: member.displayName,
      createdAt: new Date(item.submittedAt).toISOString(),
      completedByName: null,
      completedAt: null,
      outboxItem: item,
    }
  );
}

/** Applies the server's list filters to a job from the outbox. */
export function matchesJobFilters(job: MaintenanceJob, { search = '', ...filters }: JobFilters) {
  return (
    matchesFilters(job, filters) && matchesSearch(joinDetails(job.title, job.description), search)
  );
}

export function isJobOverdue({ status, dueAt }: MaintenanceJob, now: Date): boolean {
  return status !== 'done' && dueAt !== null && new Date(dueAt) < now;
}
