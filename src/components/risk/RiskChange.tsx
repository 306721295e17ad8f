import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRiskScore } from '../../utils/risk';
import { InlineIcon } from '../common/InlineIcon';
import { RiskBadge } from './RiskBadge';

/** A risk's score before controls, then after them. */
export function RiskChange({ score, residual }: { score: number; residual: number }) {
  const { t } = useTranslation();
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
      <InlineIcon name="arrow-right" size={16} />
      <RiskBadge score={residual} />
    </View>
  );
}
