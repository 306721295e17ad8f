import { formatRiskScore, getRiskLevel, RISK_TONES } from '../../utils/risk';
import { Badge } from '../common/Badge';

export function RiskBadge({ score }: { score: number }) {
  return <Badge tone={RISK_TONES[getRiskLevel(score)]} label={formatRiskScore(score)} />;
}
