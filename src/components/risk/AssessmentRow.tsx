import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RiskAssessmentSummary } from '../../api/generatedApi';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePark } from '../../hooks/useMembership';
import { getReviewStatus } from '../../utils/risk';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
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
  const isCompact = useIsCompact();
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
  const scores = highestScore !== null && highestResidual !== null && (
    <RiskChange score={highestScore} residual={highestResidual} />
  );
  // A compact row stacks the status badge with the scores, so a label distinguishes them.
  const labelledScores = scores && (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="caption" color="foreground-muted">
        {t('risk.highestRisk')}
      </AppText>
      {scores}
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      badge={<AssessmentStatusBadge status={reviewStatus ?? status} />}
      footer={isCompact && labelledScores}
      onPress={() => navigation.navigate('RiskAssessmentDetail', { assessmentId: id })}
    >
      {!isCompact && scores}
    </ListRow>
  );
}
