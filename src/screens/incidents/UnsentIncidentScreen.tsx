import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentRecordScreen } from '../../components/common/UnsentRecordScreen';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { IncidentDetails } from '../../components/incidents/IncidentDetails';
import { toLocalIncident } from '../../components/incidents/localIncident';
import { useMembership } from '../../hooks/useMembership';
import { useOutboxItem } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/types';

export function UnsentIncidentScreen({ route, navigation }: ScreenProps<'UnsentIncident'>) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isFocused = useIsFocused();
  const item = useOutboxItem('incident', route.params.clientId);
  const incident = item && toLocalIncident(item, membership);
  const incidentId = item?.result?.id;

  useEffect(() => {
    if (incidentId && isFocused) {
      navigation.replace('IncidentDetail', { incidentId });
    }
  }, [navigation, incidentId, isFocused]);

  return (
    <UnsentRecordScreen title={item?.title ?? t('incidents.incident')} item={item}>
      {incident && (
        <>
          <IncidentCard incident={incident} />
          <IncidentDetails incident={incident} />
        </>
      )}
    </UnsentRecordScreen>
  );
}
