import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { TextField } from '../form/TextField';
import { PhotoField } from '../photos/PhotoField';
import type { IncidentValues } from './incidentForm';
import { SEVERITY_OPTIONS, TYPE_OPTIONS } from './incidentOptions';
import { RiddorField } from './RiddorField';

export function IncidentFields({ control }: { control: Control<IncidentValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('incidents.fields.type')}
        choices={TYPE_OPTIONS}
        isTiled
      />
      <DateTimeField
        control={control}
        name="occurredAt"
        label={t('incidents.fields.occurredAt')}
        mode="datetime"
      />
      <TextField
        control={control}
        name="location"
        label={t('incidents.fields.location')}
        placeholder={t('incidents.fields.locationPlaceholder')}
        isOptional
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="description"
        label={t('incidents.fields.description')}
        hint={t('incidents.fields.publicHint')}
        multiline
      />
      <ChoiceField
        control={control}
        name="severity"
        label={t('incidents.fields.severity')}
        choices={SEVERITY_OPTIONS}
      />
      <RiddorField control={control} />
      <TextField
        control={control}
        name="people"
        label={t('incidents.fields.people')}
        placeholder={t('incidents.fields.peoplePlaceholder')}
        hint={t('incidents.fields.restrictedHint')}
        isOptional
        multiline
      />
      <TextField
        control={control}
        name="actions"
        label={t('incidents.fields.actions')}
        placeholder={t('incidents.fields.actionsPlaceholder')}
        hint={t('incidents.fields.publicHint')}
        isOptional
        multiline
      />
      <PhotoField
        control={control}
        name="photoIds"
        label={t('incidents.fields.photos')}
        hint={t('incidents.fields.restrictedHint')}
        isOptional
      />
    </>
  );
}
