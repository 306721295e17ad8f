import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { type JobValues, PRIORITY_OPTIONS } from './jobForm';

export function JobBasicFields({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('jobs.fields.title')}
        placeholder={t('jobs.fields.titlePlaceholder')}
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="description"
        label={t('jobs.fields.description')}
        placeholder={t('jobs.fields.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <ChoiceField
        control={control}
        name="priority"
        label={t('jobs.fields.priority')}
        choices={PRIORITY_OPTIONS}
      />
    </>
  );
}
