import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

const STATUS_STYLES = {
  draft: { tone: 'neutral' },
  approved: { tone: 'primary', icon: 'check' },
  superseded: { tone: 'neutral', icon: 'history' },
  dueSoon: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function AssessmentStatusBadge({ status }: { status: keyof typeof STATUS_STYLES }) {
  const { t } = useTranslation();
  return <Badge label={t(`risk.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
