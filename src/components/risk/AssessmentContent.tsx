import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RiskAssessmentDetail } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { getReviewStatus } from '../../utils/risk';
import { formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { AssessmentStatusBadge } from './AssessmentStatusBadge';
import { HazardCard } from './HazardCard';
import { RiskChange } from './RiskChange';
import { VersionRow } from './VersionRow';

interface AssessmentContentProps {
  assessment: RiskAssessmentDetail;
  onOpenVersion(version: number): void;
}

export function AssessmentContent({ assessment, onOpenVersion }: AssessmentContentProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { isManager } = useMembership();
  const { hazards, status, reviewOn, version, approvedVersion } = assessment;
  const reviewStatus = version === approvedVersion && getReviewStatus(reviewOn, now);
  const otherVersions = assessment.versions.filter(summary => summary.version !== version);

  return (
    <>
      {approvedVersion === null && (
        <Notice icon="eye-off-outline" message={t('risk.detail.newDraft')} />
      )}
      {approvedVersion !== null && version !== approvedVersion && (
        <Notice
          message={t(status === 'draft' ? 'risk.detail.revisionDraft' : 'risk.detail.superseded')}
          action={{
            label: t('risk.detail.openApproved'),
            onPress: () => onOpenVersion(approvedVersion),
          }}
        />
      )}
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          <ModuleIllustration moduleKey="risk" size={44} />
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {assessment.title}
            </AppText>
            {hazards.length > 0 && (
              <RiskChange
                score={Math.max(...hazards.map(hazard => hazard.score))}
                residual={Math.max(...hazards.map(hazard => hazard.residual))}
              />
            )}
          </View>
        </View>
        <VersionRow summary={assessment} approvedVersion={approvedVersion} />
        {reviewOn !== null && (
          <ListRow
            title={formatDate(reviewOn)}
            subtitle={t('risk.review.date')}
            leading={<IconTile icon="calendar-refresh-outline" tone="primary" />}
            badge={reviewStatus && <AssessmentStatusBadge status={reviewStatus} />}
          />
        )}
      </RowGroup>
      <SectionHeading title={t('risk.hazardCount', { count: hazards.length })} />
      {hazards.length === 0 && (
        <AppText color="foreground-muted">{t('risk.detail.noHazards')}</AppText>
      )}
      {hazards.map((hazard, index) => (
        <HazardCard key={index} hazard={hazard} />
      ))}
      {isManager && otherVersions.length > 0 && (
        <>
          <SectionHeading title={t('risk.detail.history')} />
          <RowGroup>
            {otherVersions.map(summary => (
              <VersionRow
                key={summary.version}
                summary={summary}
                approvedVersion={approvedVersion}
                onPress={() => onOpenVersion(summary.version)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
