import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Asset,
  type CheckTemplate,
  type ModuleKey,
  useCreateCheckTemplateMutation,
  useUpdateCheckTemplateMutation,
} from '../../api/generatedApi';
import { usePark } from '../../hooks/useMembership';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { pickChangedFields } from '../../utils/changes';
import { getParkDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { Notice } from '../common/Notice';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ChecklistEditor } from './ChecklistEditor';
import { ScheduleFields } from './ScheduleFields';
import { templateFormSchema } from './templateFormSchema';
import { TemplateOptions } from './TemplateOptions';
import { createBlankTemplate, toCopyValues, toTemplateValues } from './templateValues';

interface TemplateFormProps {
  title: string;
  subtitle?: string;
  parkId: string;
  moduleKey: ModuleKey;
  assets: Asset[];
  editedTemplate?: CheckTemplate;
  /** Fills in a new template. It may belong to another park. */
  copiedTemplate?: CheckTemplate;
  /** The types of the assets of `copiedTemplate`. */
  assetTypes?: string[];
}

export function TemplateForm({
  parkId,
  moduleKey,
  assets,
  editedTemplate,
  copiedTemplate,
  assetTypes = [],
  ...headerProps
}: TemplateFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getNow = useGetNow();
  const parkName = usePark(parkId)?.name ?? '';
  const [createTemplate] = useCreateCheckTemplateMutation();
  const [updateTemplate] = useUpdateCheckTemplateMutation();

  const [defaultValues] = useState(() => {
    if (copiedTemplate) {
      return toCopyValues(copiedTemplate, parkId, assets, assetTypes);
    }
    return editedTemplate
      ? toTemplateValues(editedTemplate)
      : createBlankTemplate(getParkDate(getNow()));
  });

  const form = useZodForm({
    schema: templateFormSchema,
    defaultValues,
    async onSubmit(settings) {
      if (editedTemplate) {
        const body = pickChangedFields(templateFormSchema.parse(defaultValues), settings);
        await updateTemplate({ id: editedTemplate.id, body }).unwrap();
        showSuccessToast(t('templates.editor.saved'));
      } else {
        const starterKey = copiedTemplate?.starterKey;
        await createTemplate({ body: { ...settings, parkId, moduleKey, starterKey } }).unwrap();
        showSuccessToast(t('templates.editor.savedAtPark', { parkName }));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      background="background"
      submitLabel={t('templates.editor.submit')}
      {...headerProps}
    >
      {editedTemplate?.active === false && (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          message={t('templates.editor.pausedNote')}
        />
      )}
      <TextField
        control={form.control}
        name="title"
        label={t('templates.editor.titleLabel')}
        placeholder={t('templates.editor.titlePlaceholder')}
        enterKeyHint="next"
      />
      <ChecklistEditor control={form.control} trigger={form.trigger} />
      <ScheduleFields control={form.control} assets={assets} editedTemplate={editedTemplate}>
        <TemplateOptions
          control={form.control}
          parkId={parkId}
          assets={assets}
          isInitiallyExpanded={
            copiedTemplate !== undefined || defaultValues.otherDueTimes.length > 0
          }
        />
      </ScheduleFields>
      {editedTemplate && <Notice tone="neutral" message={t('templates.editor.editNote')} />}
    </FormScreen>
  );
}
