import { api } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useUnlistedItems } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { type JobFilters, matchesJobFilters, toLocalJob } from './localJob';

/**
 * Returns the query for `filters`, and the matching outbox jobs that its data lacks. An outbox job
 * names its check record by `sourceRecordClientId`, because the record may have had no id yet.
 */
export function useJobs(filters: JobFilters, sourceRecordClientId?: string) {
  const { member } = useMembership();
  const query = usePagedQuery(api.endpoints.listMaintenanceJobs, filters);
  const unlistedJobs = useUnlistedItems('job', query).flatMap(item => {
    const job = toLocalJob(item, member);
    const isFromRecord =
      sourceRecordClientId !== undefined && item.body.sourceRecordClientId === sourceRecordClientId;
    return isFromRecord || matchesJobFilters(job, filters) ? [job] : [];
  });
  return { query, unlistedJobs };
}
