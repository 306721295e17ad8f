import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ComplianceBreakdown } from '../../api/generatedApi';
import { formatScore } from '../../utils/compliance';
import { formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ComplianceRing } from './ComplianceRing';

/** The score, and the division that produces it. */
export function FormulaCard({ breakdown }: { breakdown: ComplianceBreakdown }) {
  const { t } = useTranslation();
  const { compliancePercent, doneCount, overdueCount, skippedCount, scoredCount } = breakdown.total;
  const numerator = t('dashboard.breakdown.formula.done', { doneCount });
  const denominator = t('dashboard.breakdown.formula.scored', {
    doneCount,
    overdueCount,
    skippedCount,
  });
  const percent = formatScore(compliancePercent);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <ComplianceRing percent={compliancePercent} size={80} />
        <View className="flex-1">
          <AppText variant="heading">
            {t('dashboard.score.done', { doneCount, count: scoredCount })}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {t('dashboard.breakdown.dateRange', {
              startDate: formatDate(breakdown.startsOn),
              endDate: formatDate(breakdown.endsOn),
            })}
          </AppText>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('dashboard.breakdown.formula.label', { numerator, denominator, percent })}
        className="flex-row items-center justify-center gap-2 rounded-control bg-surface-muted p-3"
      >
        <View className="shrink gap-1">
          <AppText variant="captionStrong" className="text-center">
            {numerator}
          </AppText>
          <View className="h-px bg-border-input" />
          <AppText variant="captionStrong" className="text-center">
            {denominator}
          </AppText>
        </View>
        <AppText variant="row" maxFontSizeMultiplier={1.4} className="shrink-0">
          =&nbsp;{percent}
        </AppText>
      </View>
      <AppText variant="caption" color="foreground-muted">
        {t('dashboard.breakdown.formula.note')}
      </AppText>
    </Card>
  );
}
