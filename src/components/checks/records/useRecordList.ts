import { api, type ListCheckRecordsApiArg } from '../../../api/generatedApi';
import { useMembership } from '../../../hooks/useMembership';
import { useUnlistedItems } from '../../../hooks/useOutbox';
import { type PagedQueryResult, usePagedQuery } from '../../../hooks/usePagedQuery';
import { type LocalRecord, toLocalRecord } from './localRecords';

type RecordListArgs = ListCheckRecordsApiArg & Pick<LocalRecord, 'parkId' | 'moduleKey'>;

/** Reads a module's records, with those that are still in the outbox first. */
export function useRecordList(args: RecordListArgs): PagedQueryResult<LocalRecord[]> {
  const { member } = useMembership();
  const query = usePagedQuery(api.endpoints.listCheckRecords, args);
  const unlistedRecords = useUnlistedItems('checkRecord', query)
    .filter(item => item.parkId === args.parkId && item.moduleKey === args.moduleKey)
    .map(item => toLocalRecord(item, member))
    .filter(record => !args.assetId || record.assetId === args.assetId)
    .filter(record => !args.isFailedOnly || record.failedCount > 0);
  const hasData = query.data || (query.error && unlistedRecords.length > 0);
  return {
    ...query,
    data: hasData ? [...unlistedRecords, ...(query.data?.items ?? [])] : undefined,
  };
}
