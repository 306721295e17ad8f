import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { countDaysBetween } from '../../utils/time';
import { Badge } from '../common/Badge';

interface RiddorDeadlineBadgeProps {
  dueOn: string;
  now: Date;
  prefix?: string;
}

export function RiddorDeadlineBadge({ dueOn, now, prefix }: RiddorDeadlineBadgeProps) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(now, dueOn);
  const label =
    dayCount === 0
      ? t('incidents.riddor.dueToday')
      : t(dayCount > 0 ? 'incidents.riddor.daysLeft' : 'incidents.riddor.daysLate', {
          count: Math.abs(dayCount),
        });
  return <Badge tone="danger" icon="clock-outline" label={joinDetails(prefix, label)} />;
}
