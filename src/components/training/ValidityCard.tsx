import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrainingRecord } from '../../api/generatedApi';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { useToday } from '../../hooks/useNow';
import { getExpiryStatus } from '../../utils/expiry';
import { countDaysBetween, formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Divider } from '../common/Divider';
import { ProgressBar } from '../common/ProgressBar';
import { ExpiryBadge } from '../documents/ExpiryBadge';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

/** The course, its status, and how much of its validity period has passed. */
export function ValidityCard({ record }: { record: TrainingRecord }) {
  const { course, completedOn, expiresOn, isSuperseded } = record;
  const { t } = useTranslation();
  const today = useToday();
  const isExtraCompact = useIsExtraCompact();
  const isExpired = getExpiryStatus(expiresOn, today) === 'expired';
  return (
    <Card isAlert={isExpired && !isSuperseded}>
      <View className="flex-row items-center gap-3 p-4">
        <ModuleIllustration moduleKey="training" size={56} />
        <View className="flex-1 items-start gap-1">
          <AppText variant="heading" className="w-full">
            {course}
          </AppText>
          {isSuperseded ? (
            <Badge label={t('training.refreshed')} />
          ) : (
            <ExpiryBadge expiresOn={expiresOn} today={today} />
          )}
        </View>
      </View>
      {expiresOn && !isExpired && !isSuperseded ? (
        <View className="px-4">
          <ProgressBar
            label={t('training.detail.elapsed')}
            fraction={
              countDaysBetween(completedOn, today) / (countDaysBetween(completedOn, expiresOn) + 1)
            }
          />
        </View>
      ) : (
        <Divider />
      )}
      <View className={isExtraCompact ? undefined : 'flex-row flex-wrap justify-between'}>
        <DetailRow label={t('training.detail.completed')} value={formatDate(completedOn)} />
        <DetailRow
          className={isExtraCompact ? '-mt-3' : 'items-end'}
          label={t('documents.expiry.date')}
          value={expiresOn ? formatDate(expiresOn) : t('documents.expiry.none')}
        />
      </View>
    </Card>
  );
}
