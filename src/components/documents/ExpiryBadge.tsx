import { useTranslation } from 'react-i18next';
import { EXPIRY_TONES, getExpiryStatus } from '../../utils/expiry';
import { countDaysBetween } from '../../utils/time';
import { Badge } from '../common/Badge';

/** "Expired", "25 days left" or "In date". */
export function ExpiryBadge({ expiresOn, today }: { expiresOn: string | null; today: string }) {
  const { t } = useTranslation();
  const status = getExpiryStatus(expiresOn, today);
  if (status !== 'expiring' || !expiresOn) {
    return <Badge tone={EXPIRY_TONES[status]} label={t(`documents.expiry.statuses.${status}`)} />;
  }
  const count = countDaysBetween(today, expiresOn);
  const label =
    count === 0 ? t('documents.expiry.lastDay') : t('documents.expiry.daysLeft', { count });
  return <Badge tone="warning" label={label} />;
}
