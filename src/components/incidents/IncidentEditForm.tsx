import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Incident } from '../../api/generatedApi';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { uploadPhotos } from '../../sync/uploads';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import { FormScreen } from '../form/FormScreen';
import { IncidentFields } from './IncidentFields';
import { createIncidentSchema, type IncidentValues } from './incidentForm';
import { useUpdateIncident } from './useUpdateIncident';

export function IncidentEditForm({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getNow = useGetNow();
  const updateIncident = useUpdateIncident(incident.id);
  // Compared with a refreshed incident, an untouched field would undo someone else's edit.
  const [initialValues] = useState<IncidentValues>(incident);
  const form = useZodForm({
    schema: createIncidentSchema(getNow, initialValues.occurredAt),
    defaultValues: initialValues,
    async onSubmit(values) {
      const photoIds = await dispatch(uploadPhotos(incident.parkId, values.photoIds));
      await updateIncident(pickChangedFields(initialValues, { ...values, photoIds }));
      navigation.goBack();
      showSuccessToast(t('incidents.form.updated'));
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('incidents.form.editTitle')}
      subtitle={incident.parkName}
      submitLabel={t('common.actions.saveChanges')}
    >
      <IncidentFields control={form.control} />
    </FormScreen>
  );
}
