import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Dashboard, ParkSummary } from '../../api/generatedApi';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { ComplianceRing } from '../compliance/ComplianceRing';
import { TrendBars } from '../compliance/TrendBars';

interface ScoreSummaryProps {
  score: Dashboard | ParkSummary;
  /** Undefined for "All parks". */
  parkId: string | undefined;
}

function getBarColor(percent: number | null, isToday: boolean) {
  if (percent === null) {
    return 'brand-raised';
  }
  return isToday ? 'on-brand' : 'brand-chart';
}

/** The ring and 30-day trend on the navy header. It opens the breakdown. */
export function ScoreSummary({ score, parkId }: ScoreSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('dashboard.score.openHint')}
      onPress={() => navigation.navigate('Compliance', { parkId })}
      className="flex-row items-center gap-4 active:opacity-70"
    >
      <ComplianceRing isOnBrand percent={score.compliancePercent} size={isCompact ? 80 : 96} />
      <View className="flex-1">
        <View className="flex-row items-center">
          <AppText
            variant="bodyStrong"
            color="on-brand"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="shrink"
          >
            {t('dashboard.score.title')}
          </AppText>
          {!isCompact && <Icon name="chevron-right" size={20} color="on-brand-muted" />}
        </View>
        <AppText
          variant="caption"
          color="on-brand-muted"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="mb-2"
        >
          {t('dashboard.score.done', { doneCount: score.doneCount, count: score.scoredCount })}
        </AppText>
        <TrendBars
          percents={score.trend}
          height={score.scoredCount > 0 ? 30 : 8}
          getColor={getBarColor}
        />
      </View>
    </Pressable>
  );
}
