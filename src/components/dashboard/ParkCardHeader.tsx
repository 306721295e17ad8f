import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ParkSummary } from '../../api/generatedApi';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScaledLineCount } from '../../hooks/useScaledLineCount';
import type { DashboardNavigation } from '../../navigation/DashboardNavigator';
import { getScoreLabel } from '../../utils/compliance';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ComplianceRing } from '../compliance/ComplianceRing';

export function ParkCardHeader({ park }: { park: ParkSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<DashboardNavigation>();
  const isCompact = useIsCompact();
  const maxLineCount = useScaledLineCount(2);

  function describeToday() {
    if (park.dueTodayCount > 0) {
      return t('dashboard.card.moreDue', { count: park.dueTodayCount });
    }
    if (park.isClosedToday) {
      return t('dashboard.card.closed');
    }
    if (park.overdueCount > 0) {
      return t('dashboard.card.noMoreDue');
    }
    return park.hasTemplates ? t('dashboard.card.allDone') : t('modules.status.none');
  }

  return (
    <Pressable
      role="button"
      aria-label={[park.name, getScoreLabel(park.compliancePercent), describeToday()].join(', ')}
      onPress={() => navigation.navigate('ModuleGrid', { parkId: park.id })}
      className="flex-row items-center gap-3 px-4 pb-3 pt-4 active:bg-surface-muted"
    >
      <ComplianceRing percent={park.compliancePercent} size={56} />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={maxLineCount}>
          {park.name}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {joinDetails(!isCompact && park.postcode, describeToday())}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
