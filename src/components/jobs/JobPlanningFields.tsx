import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssetField } from '../assets/AssetField';
import { DateTimeField } from '../form/DateTimeField';
import { ModuleField } from '../form/ModuleField';
import { AssigneeField } from '../team/AssigneeField';
import type { JobValues } from './jobForm';

export function JobPlanningFields({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  const parkId = useWatch({ control, name: 'parkId' });
  return (
    <>
      <AssigneeField control={control} name="assigneeId" parkId={parkId} />
      <DateTimeField
        control={control}
        name="dueAt"
        label={t('jobs.fields.dueAt')}
        placeholder={t('jobs.fields.noDueDate')}
        mode="datetime"
        isOptional
      />
      <ModuleField control={control} name="moduleKey" />
      {parkId !== '' && <AssetField control={control} name="assetId" parkId={parkId} />}
    </>
  );
}
