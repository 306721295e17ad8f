import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RiskAssessmentSummary } from '../../api/generatedApi';
import { usePark } from '../../hooks/useMembership';
import { getReviewStatus } from '../../utils/risk';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { ListRow } from '../common/ListRow';
import { AssessmentStatusBadge } from './AssessmentStatusBadge';
import { RiskChange } from './RiskChange';

interface AssessmentRowProps {
  assessment: RiskAssessmentSummary;
  now: Date;
  showsPark: boolean;
}

export function AssessmentRow({ assessment, now, showsPark }: AssessmentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, parkId, title, status, approvedReviewOn } = assessment;
  const { hazardCount, highestScore, highestResidual } = assessment;
  const park = usePark(parkId);
  const reviewStatus = getReviewStatus(approvedReviewOn, now);
  const subtitle = joinDetails(
    showsPark && park?.name,
    reviewStatus && status === 'draft' && t('risk.statuses.draft'),
    approvedReviewOn
      ? t('risk.reviewBy', { date: formatDate(approvedReviewOn) })
      : t('risk.hazardCount', { count: hazardCount }),
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      badge={<AssessmentStatusBadge status={reviewStatus ?? status} />}
      onPress={() => navigation.navigate('RiskAssessmentDetail', { assessmentId: id })}
    >
      {highestScore !== null && highestResidual !== null && (
        <RiskChange score={highestScore} residual={highestResidual} />
      )}
    </ListRow>
  );
}
