import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { evaluateAnswers } from '../../../utils/answers';
import { formatDateTime, formatDuration, formatRelativeDateTime } from '../../../utils/time';
import { Avatar } from '../../common/Avatar';
import { Badge, type BadgeProps } from '../../common/Badge';
import { DetailRow } from '../../common/DetailRow';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { ModuleIllustration } from '../../illustrations/ModuleIllustration';
import { PhotoGallery } from '../../photos/PhotoGallery';
import { AnswerRow } from '../AnswerRow';
import { RefusedItemNotice } from '../RefusedItemNotice';
import { formatDueTime } from '../tasks/taskText';
import type { LocalRecordDetail } from './localRecords';
import { RecordJobs } from './RecordJobs';
import { ResultBadge } from './ResultBadge';

/** A shorter delay between sign-off and receipt is not worth showing. */
const MIN_SHOWN_DELAY_MS = 10 * millisecondsInMinute;

export function RecordDetails({ record }: { record: LocalRecordDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { assetId, moduleKey, dueAt, completedAt, receivedAt, answers } = record;
  const answerPhotoIds = answers.flatMap(answer => answer.photoIds ?? []);
  const otherPhotoIds = record.photoIds.filter(photoId => !answerPhotoIds.includes(photoId));
  const wasDelayed = Date.parse(receivedAt) - Date.parse(completedAt) > MIN_SHOWN_DELAY_MS;

  function getTimingBadge(): BadgeProps {
    if (!dueAt) {
      return { label: t(record.isExtra ? 'records.extra' : 'checks.onDemand') };
    }
    const delayMs = Date.parse(completedAt) - Date.parse(dueAt);
    return delayMs > 0
      ? { tone: 'warning', label: t('tasks.badges.late', { duration: formatDuration(delayMs) }) }
      : { tone: 'success', icon: 'clock-outline', label: t('records.detail.onTime') };
  }

  return (
    <>
      <RefusedItemNotice item={record.outboxItem} />
      <RowGroup>
        <ListRow
          title={record.assetName ?? t(`moduleNames.${moduleKey}`)}
          subtitle={dueAt ? formatDueTime(dueAt, now) : undefined}
          leading={<ModuleIllustration moduleKey={moduleKey} size={44} />}
          badge={<ResultBadge record={record} />}
          onPress={assetId ? () => navigation.navigate('AssetDetail', { assetId }) : undefined}
        />
        <ListRow
          title={record.completedByName}
          subtitle={formatRelativeDateTime(completedAt, now)}
          leading={<Avatar name={record.completedByName} size={44} />}
          badge={<Badge {...getTimingBadge()} />}
        />
        {wasDelayed && (
          <DetailRow label={t('records.detail.received')} value={formatDateTime(receivedAt)} />
        )}
        {record.note !== '' && <DetailRow label={t('checks.form.note')} value={record.note} />}
      </RowGroup>
      {!dueAt && <Notice tone="neutral" message={t('records.detail.notCounted')} />}
      {record.items.length > 0 && (
        <>
          <SectionHeading title={t('records.detail.answers')} />
          <RowGroup>
            {evaluateAnswers(record.items, answers).map(answeredItem => (
              <AnswerRow key={answeredItem.item.id} answeredItem={answeredItem} showsPhotos />
            ))}
          </RowGroup>
        </>
      )}
      {otherPhotoIds.length > 0 && (
        <>
          <SectionHeading title={t('checks.form.photos')} />
          <PhotoGallery photoIds={otherPhotoIds} />
        </>
      )}
      {(record.failedCount > 0 || record.hasJob) && <RecordJobs record={record} />}
    </>
  );
}
