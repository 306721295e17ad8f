import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useNow } from '../../hooks/useNow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { RecordRow } from './records/RecordRow';
import { useRecordList } from './records/useRecordList';
import { SectionPlaceholder } from '../common/SectionPlaceholder';

const MAX_ROW_COUNT = 5;

export function AssetRecordsSection({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const scope = { parkId: asset.parkId, moduleKey: asset.moduleKey, assetId: asset.id };
  const query = useRecordList({ ...scope, limit: MAX_ROW_COUNT + 1 });
  const records = query.data ?? [];
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('CheckRecords', scope),
  };

  return (
    <>
      <SectionHeading
        title={t('records.recent')}
        action={records.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      {records.length === 0 ? (
        <SectionPlaceholder
          query={query}
          icon="history"
          errorMessage={t('records.unavailable')}
          emptyMessage={t('records.assetEmptyMessage')}
        />
      ) : (
        <RowGroup>
          {records.slice(0, MAX_ROW_COUNT).map(record => (
            <RecordRow key={record.id} record={record} now={now} hidesAsset />
          ))}
        </RowGroup>
      )}
    </>
  );
}
