import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../utils/text';
import { formatRelativeDateTime } from '../../../utils/time';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import type { LocalRecord } from '../records/localRecords';

const TICK_ANIMATION = ZoomIn.duration(260);

export function SignOffSummary({ record, now }: { record: LocalRecord; now: Date }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { failedCount, answers, isExtra, outboxItem } = record;
  const deliveryText = {
    waiting: t(isOnline ? 'checks.confirmation.sending' : 'checks.confirmation.offline'),
    sent: t(isExtra ? 'checks.confirmation.sentAsExtra' : 'checks.confirmation.sent'),
    refused: t('checks.confirmation.refused'),
  }[outboxItem?.status ?? 'sent'];

  return (
    <View className="items-center gap-3 pb-4 pt-6">
      <Animated.View entering={TICK_ANIMATION}>
        <View className="rounded-full bg-success-subtle p-4">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-success">
            <Icon name="check-bold" size={44} color="surface" />
          </View>
        </View>
      </Animated.View>
      <View aria-live="polite">
        <AppText role="heading" variant="title" className="text-center">
          {t('checks.confirmation.title')}
        </AppText>
        <AppText color="foreground-muted" className="text-center">
          {joinDetails(record.completedByName, formatRelativeDateTime(record.completedAt, now))}
        </AppText>
      </View>
      {failedCount > 0 && (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={t('checks.confirmation.failedCount', { count: failedCount })}
        />
      )}
      {failedCount === 0 && answers.length > 0 && (
        <Badge tone="success" icon="check" label={t('checks.confirmation.allPassed')} />
      )}
      <AppText variant="caption" color="foreground-muted" className="text-center">
        {deliveryText}
      </AppText>
    </View>
  );
}
