import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../common/GroupedList';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import { ReadingsPanel } from './records/ReadingsPanel';
import { type RecordFilter, RecordFilterBar } from './records/RecordFilterBar';
import { RecordRow } from './records/RecordRow';
import { useRecordList } from './records/useRecordList';

interface ModuleRecordsTabProps {
  parkId: string;
  moduleKey: ModuleKey;
  initialAssetId?: string;
}

export function ModuleRecordsTab({ parkId, moduleKey, initialAssetId }: ModuleRecordsTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const now = useNow();
  const [filter, setFilter] = useState<RecordFilter>({ assetId: initialAssetId });
  const { assetId, dayCount } = filter;
  const query = useRecordList({ parkId, moduleKey, ...filter });
  const isFiltered = Object.values(filter).some(Boolean);
  // With every asset listed, the chart follows the asset that has the latest reading.
  const chartedRecord = query.data?.find(({ answers }) =>
    answers.some(answer => typeof answer.value === 'number'),
  );
  const exportAction = {
    label: t('records.export'),
    onPress: () => navigation.navigate('Reports', { parkId, moduleKey, assetId }),
  };
  const heading = { title: t('records.title'), action: isManager ? exportAction : undefined };

  return (
    <>
      {(isFiltered || query.data?.length !== 0) && (
        <RecordFilterBar
          parkId={parkId}
          moduleKey={moduleKey}
          filter={filter}
          onChange={setFilter}
        />
      )}
      <QueryView query={query}>
        {records => (
          <GroupedList
            query={query}
            header={
              chartedRecord && (
                <ReadingsPanel
                  args={{
                    parkId,
                    moduleKey,
                    dayCount,
                    assetId: chartedRecord.assetId ?? undefined,
                  }}
                  assetName={chartedRecord.assetName}
                  now={now}
                />
              )
            }
            sections={[{ key: 'records', heading, items: records }]}
            renderItem={record => (
              <RecordRow record={record} now={now} hidesAsset={assetId !== undefined} />
            )}
            empty={
              isFiltered ? (
                <NoResults controls="filter" onClear={() => setFilter({})} />
              ) : (
                <EmptyState
                  illustration="records"
                  title={t('records.emptyTitle')}
                  message={t('records.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryView>
    </>
  );
}
