import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../sync/SyncBadge';
import { SEVERITY_TONES, STATUS_STYLES } from './incidentOptions';
import type { LocalIncident } from './localIncident';

interface IncidentBadgesProps {
  incident: LocalIncident;
  /** Replaces the plain RIDDOR badge. */
  riddorBadge?: ReactNode;
}

export function IncidentBadges({ incident, riddorBadge }: IncidentBadgesProps) {
  const { t } = useTranslation();
  const { status, severity, outboxItem } = incident;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {outboxItem ? (
        <SyncBadge item={outboxItem} />
      ) : (
        <Badge label={t(`incidents.statuses.${status}`)} {...STATUS_STYLES[status]} />
      )}
      <Badge
        label={t(`incidents.severityLabels.${severity}`)}
        tone={severity === 'low' ? 'neutral' : SEVERITY_TONES[severity]}
      />
      {incident.riddor && (riddorBadge || <Badge label={t('incidents.riddor.name')} />)}
    </View>
  );
}
