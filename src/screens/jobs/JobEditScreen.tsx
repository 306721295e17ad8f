import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { JobEditForm } from '../../components/jobs/JobEditForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function JobEditScreen({ route }: ScreenProps<'JobEdit'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.endpoints.getMaintenanceJob, { id: route.params.jobId });
  return (
    <FormLoader title={t('jobs.form.editTitle')} query={query}>
      {job => <JobEditForm job={job} />}
    </FormLoader>
  );
}
