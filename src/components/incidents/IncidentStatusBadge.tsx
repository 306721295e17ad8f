import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../sync/SyncBadge';
import { STATUS_STYLES } from './incidentOptions';
import type { LocalIncident } from './localIncident';

export function IncidentStatusBadge({ incident }: { incident: LocalIncident }) {
  const { t } = useTranslation();
  const { status, outboxItem } = incident;
  return outboxItem ? (
    <SyncBadge item={outboxItem} />
  ) : (
    <Badge label={t(`incidents.statuses.${status}`)} {...STATUS_STYLES[status]} />
  );
}
