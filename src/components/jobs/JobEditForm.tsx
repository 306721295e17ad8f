import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceJob } from '../../api/generatedApi';
import { usePark } from '../../hooks/useMembership';
import { useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch } from '../../store/hooks';
import { uploadPhotos } from '../../sync/uploads';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import { FormScreen } from '../form/FormScreen';
import { PhotoField } from '../photos/PhotoField';
import { JobBasicFields } from './JobBasicFields';
import { jobSchema, type JobValues } from './jobForm';
import { JobPlanningFields } from './JobPlanningFields';
import { useJobActions } from './useJobActions';

export function JobEditForm({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const park = usePark(job.parkId);
  const { updateJob } = useJobActions(job);
  // Compared with a refreshed job, an untouched field would undo someone else's edit.
  const [initialValues] = useState<JobValues>(job);
  const form = useZodForm({
    schema: jobSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const photoIds = await dispatch(uploadPhotos(job.parkId, values.photoIds));
      await updateJob(pickChangedFields(initialValues, { ...values, photoIds }));
      navigation.goBack();
      showSuccessToast(t('jobs.form.updated'));
    },
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t('jobs.form.editTitle')}
      subtitle={park?.name}
      submitLabel={t('common.actions.saveChanges')}
    >
      <JobBasicFields control={control} />
      <JobPlanningFields control={control} />
      <PhotoField control={control} name="photoIds" label={t('jobs.fields.photos')} isOptional />
    </FormScreen>
  );
}
