import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IncidentMenu } from '../../components/incidents/IncidentMenu';
import { IncidentView } from '../../components/incidents/IncidentView';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.endpoints.getIncident, { id: route.params.incidentId });
  const { data } = query;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(data ? `incidents.types.${data.type}` : 'incidents.incident')}
          subtitle={data?.parkName}
          actions={data && <IncidentMenu incident={data} />}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {incident => (
          <IncidentView key={incident.id} incident={incident} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
