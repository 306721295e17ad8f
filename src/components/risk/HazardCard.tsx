import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hazard } from '../../api/generatedApi';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { TONES } from '../../theme/tones';
import { formatRiskScore, getRiskLevel, RISK_TONES } from '../../utils/risk';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { getHazardRatings, type RiskRating } from './hazardForm';

export function HazardCard({ hazard }: { hazard: Hazard }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isExtraCompact = useIsExtraCompact();
  const isRatingNarrow = isCompact && !isExtraCompact;
  const { initial, residual } = getHazardRatings(hazard);

  function renderRating(label: string, { likelihood, severity, score }: RiskRating) {
    const { background, color } = TONES[RISK_TONES[getRiskLevel(score)]];
    return (
      <View
        accessible
        className={clsx('rounded-control px-3 py-2', !isExtraCompact && 'flex-1', background)}
      >
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
        <View
          className={clsx(
            !isRatingNarrow && 'flex-row flex-wrap items-baseline justify-between gap-x-2',
          )}
        >
          <AppText variant="row" color={color} className="shrink">
            {formatRiskScore(score)}
          </AppText>
          {likelihood !== null && (
            <AppText variant="caption" color={color}>
              {likelihood} × {severity}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return (
    // Focusable, so that a hardware keyboard can scroll through a read-only assessment.
    <Card tabIndex={0} className="gap-3 p-4">
      <View>
        <AppText role="heading" variant="row">
          {hazard.hazard}
        </AppText>
        {hazard.peopleAtRisk ? (
          <AppText variant="caption" color="foreground-muted">
            {t('risk.hazard.peopleAtRiskSummary', { people: hazard.peopleAtRisk })}
          </AppText>
        ) : null}
      </View>
      <View className="gap-0.5">
        <AppText variant="captionStrong" color="foreground-muted">
          {t('risk.hazard.controls')}
        </AppText>
        <AppText selectable>{hazard.controls || t('risk.hazard.noControls')}</AppText>
      </View>
      <View className={clsx('gap-2', !isExtraCompact && 'flex-row')}>
        {renderRating(t('risk.hazard.before'), initial)}
        {renderRating(t('risk.hazard.after'), residual)}
      </View>
    </Card>
  );
}
