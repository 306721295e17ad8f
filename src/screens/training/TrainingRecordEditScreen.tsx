import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { TrainingForm } from '../../components/training/TrainingForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function TrainingRecordEditScreen({ route, navigation }: ScreenProps<'TrainingRecordEdit'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.endpoints.getTrainingRecord, { id: route.params.trainingRecordId });
  return (
    <FormLoader query={query} title={t('training.form.editTitle')}>
      {record => <TrainingForm record={record} onSaved={navigation.goBack} />}
    </FormLoader>
  );
}
