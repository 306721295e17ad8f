import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDate } from '../../utils/time';
import { Notice } from '../common/Notice';

/** Renders nothing unless a closed period of the park includes today. */
export function ParkClosedNotice({ parkId }: { parkId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const periods = usePagedQuery(api.endpoints.listClosedPeriods, { parkId }).data?.items;
  const period = periods?.find(({ startsOn, endsOn }) => startsOn <= today && today <= endsOn);
  if (!period) {
    return null;
  }
  return (
    <Notice
      icon="snowflake"
      title={t('closedPeriods.closedUntil', { date: formatDate(period.endsOn) })}
      message={t('closedPeriods.closedMessage')}
    />
  );
}
