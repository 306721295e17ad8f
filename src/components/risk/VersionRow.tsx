import { useTranslation } from 'react-i18next';
import type { RiskAssessmentDetail } from '../../api/generatedApi';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { AssessmentStatusBadge } from './AssessmentStatusBadge';

interface VersionRowProps {
  summary: RiskAssessmentDetail['versions'][number];
  approvedVersion: number | null;
  onPress?(): void;
}

export function VersionRow({ summary, approvedVersion, onPress }: VersionRowProps) {
  const { t } = useTranslation();
  const { version, status, updatedByName: name, updatedAt } = summary;
  const isSuperseded = status === 'approved' && version !== approvedVersion;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t('risk.detail.version', { version }), formatDate(updatedAt))}
      leading={<Avatar name={name} size={44} />}
      badge={<AssessmentStatusBadge status={isSuperseded ? 'superseded' : status} />}
      onPress={onPress}
    />
  );
}
