import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { IncidentEditForm } from '../../components/incidents/IncidentEditForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function IncidentEditScreen({ route }: ScreenProps<'IncidentEdit'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.endpoints.getIncident, { id: route.params.incidentId });
  return (
    <FormLoader title={t('incidents.form.editTitle')} query={query}>
      {incident => <IncidentEditForm incident={incident} />}
    </FormLoader>
  );
}
