import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hazard } from '../../api/generatedApi';
import { formatRiskScore } from '../../utils/risk';
import { Icon } from '../common/Icon';
import { RiskBadge } from './RiskBadge';

/** The highest score of `hazards` before controls, then the highest after them. */
export function HighestRisk({ hazards }: { hazards: Hazard[] }) {
  const { t } = useTranslation();
  if (hazards.length === 0) {
    return null;
  }
  const score = Math.max(...hazards.map(hazard => hazard.score));
  const residual = Math.max(...hazards.map(hazard => hazard.residual));
  return (
    <View
      accessible
      role="img"
      aria-label={t('risk.change', {
        before: formatRiskScore(score),
        after: formatRiskScore(residual),
      })}
      className="mt-1.5 flex-row flex-wrap items-center gap-1"
    >
      <RiskBadge score={score} />
      <Icon name="arrow-right" size={16} />
      <RiskBadge score={residual} />
    </View>
  );
}
