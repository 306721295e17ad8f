import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { isAccessError } from '../../api/errors';
import { api } from '../../api/generatedApi';
import { toLocalRecord } from '../../components/checks/records/localRecords';
import { RecordDetails } from '../../components/checks/records/RecordDetails';
import { RecordMenu } from '../../components/checks/records/RecordMenu';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { UnsentRecordScreen } from '../../components/common/UnsentRecordScreen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership, usePark } from '../../hooks/useMembership';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';

/** Shows the server's record, or the outbox's copy until that has loaded. */
export function CheckRecordDetailScreen({ route: { params } }: ScreenProps<'CheckRecordDetail'>) {
  const { t } = useTranslation();
  const { member } = useMembership();
  const item = useOutboxItems('checkRecord', undefined).find(({ clientId, result }) =>
    'clientId' in params ? clientId === params.clientId : result?.id === params.recordId,
  );
  const recordId = 'recordId' in params ? params.recordId : item?.result?.id;
  const query = useApiQuery(api.endpoints.getCheckRecord, recordId ? { id: recordId } : skipToken);
  const localRecord = item && !isAccessError(query.error) ? toLocalRecord(item, member) : undefined;
  const record = query.data ?? localRecord;
  const park = usePark(record?.parkId);
  if (!recordId && !item) {
    return <UnsentRecordScreen title={t('records.detail.title')} item={undefined} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={record?.title ?? t('records.detail.title')}
          subtitle={joinDetails(park?.name, record && formatDate(record.completedAt))}
          accessory={item && <SyncBadge item={item} />}
          actions={record && recordId ? <RecordMenu record={record} /> : undefined}
        />
      }
    >
      <QueryView query={{ ...query, data: record }} skeleton={<DetailSkeleton />}>
        {data => (
          <ScrollContent onRefresh={recordId ? query.refetch : undefined}>
            <RecordDetails record={data} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
