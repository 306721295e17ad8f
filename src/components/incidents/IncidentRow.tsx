import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { joinDetails } from '../../utils/text';
import { formatRelativeDateTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { IncidentBadges } from './IncidentBadges';
import { SEVERITY_TONES, TYPE_ICONS } from './incidentOptions';
import type { LocalIncident } from './localIncident';
import { RiddorDeadlineBadge } from './RiddorDeadlineBadge';

interface IncidentRowProps {
  incident: LocalIncident;
  now: Date;
  showsPark: boolean;
}

export function IncidentRow({ incident, now, showsPark }: IncidentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const { type, severity, riddorDueOn } = incident;
  const deadlineBadge = isManager && riddorDueOn && (
    <RiddorDeadlineBadge dueOn={riddorDueOn} now={now} prefix={t('incidents.riddor.name')} />
  );

  function openIncident() {
    if (incident.outboxItem) {
      navigation.navigate('UnsentIncident', { clientId: incident.clientId });
    } else {
      navigation.navigate('IncidentDetail', { incidentId: incident.id });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={TYPE_ICONS[type]} tone={SEVERITY_TONES[severity]} />}
      title={joinDetails(t(`incidents.types.${type}`), incident.location)}
      subtitle={joinDetails(
        formatRelativeDateTime(incident.occurredAt, now),
        showsPark && incident.parkName,
      )}
      footer={
        <>
          <AppText variant="caption" numberOfLines={2}>
            {incident.description}
          </AppText>
          <IncidentBadges incident={incident} riddorBadge={deadlineBadge} />
        </>
      }
      onPress={openIncident}
    />
  );
}
