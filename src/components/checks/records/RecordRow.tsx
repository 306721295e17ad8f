import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/text';
import { formatRelativeDateTime } from '../../../utils/time';
import { Avatar } from '../../common/Avatar';
import { ListRow } from '../../common/ListRow';
import { SyncBadge } from '../../sync/SyncBadge';
import type { LocalRecord } from './localRecords';
import { ResultBadge } from './ResultBadge';

interface RecordRowProps {
  record: LocalRecord;
  now: Date;
  hidesAsset: boolean;
}

export function RecordRow({ record, now, hidesAsset }: RecordRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, clientId, outboxItem, completedAt, dueAt } = record;
  const isUnsent = outboxItem && outboxItem.status !== 'sent';
  return (
    <ListRow
      title={record.title}
      subtitle={joinDetails(
        !hidesAsset && record.assetName,
        formatRelativeDateTime(completedAt, now),
        dueAt && completedAt > dueAt && t('tasks.badges.doneLate'),
        record.isExtra && t('records.extra'),
        record.hasJob && t('records.jobRaised'),
      )}
      leading={<Avatar name={record.completedByName} />}
      badge={isUnsent ? <SyncBadge item={outboxItem} /> : <ResultBadge record={record} />}
      onPress={() =>
        navigation.navigate('CheckRecordDetail', isUnsent ? { clientId } : { recordId: id })
      }
    />
  );
}
