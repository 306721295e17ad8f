import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormBody } from '../../components/form/FormBody';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { AssessmentStatusBadge } from '../../components/risk/AssessmentStatusBadge';
import { hazardFormSchema, toHazardFormValues } from '../../components/risk/hazardForm';
import { InitialRiskField } from '../../components/risk/InitialRiskField';
import { ResidualRiskField } from '../../components/risk/ResidualRiskField';
import { useSheet } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import type { AssessmentEditor } from './useAssessmentEditor';

interface HazardFormScreenProps {
  editor: AssessmentEditor;
  /** Equal to the number of hazards for a new one. */
  index: number;
}

export function HazardFormScreen({ editor, index }: HazardFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeSheet = useSheet();
  const [{ title, hazards }] = useState(() => editor.form.getValues());
  const hazard = hazards[index];
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useZodForm({
    schema: hazardFormSchema,
    defaultValues: toHazardFormValues(hazard),
    canSubmitOffline: true,
    onSubmit(savedHazard) {
      editor.replaceHazard(index, savedHazard);
      navigation.goBack();
    },
  });

  function removeHazard() {
    editor.replaceHazard(index, undefined);
    navigation.goBack();
  }

  const header = (
    <ScreenHeader
      title={t('risk.hazard.title', {
        number: index + 1,
        total: Math.max(hazards.length, index + 1),
      })}
      subtitle={title.trim() || t('risk.editor.newTitle')}
      accessory={<AssessmentStatusBadge status="draft" />}
    />
  );

  return (
    <Screen header={header}>
      <FormBody footer={<SubmitButton form={form} label={t('risk.hazard.save')} />}>
        <TextField
          control={form.control}
          name="hazard"
          label={t('risk.hazard.label')}
          placeholder={t('risk.hazard.placeholder')}
          enterKeyHint="done"
        />
        <InitialRiskField control={form.control} />
        <TextField
          control={form.control}
          name="controls"
          label={t('risk.hazard.controls')}
          placeholder={t('risk.hazard.controlsPlaceholder')}
          multiline
        />
        <ResidualRiskField control={form.control} />
        <TextField
          control={form.control}
          name="peopleAtRisk"
          label={t('risk.hazard.peopleAtRisk')}
          isOptional
          enterKeyHint="done"
        />
        {hazard && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('risk.hazard.remove')}
            onPress={removeSheet.open}
          />
        )}
      </FormBody>
      <ConfirmSheet
        sheet={removeSheet}
        title={t('risk.hazard.removeTitle')}
        message={t('risk.hazard.removeMessage')}
        confirmLabel={t('risk.hazard.removeConfirm')}
        needsConnection={false}
        onConfirm={() => setIsRemoved(true)}
        onConfirmed={removeHazard}
      />
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting && !isRemoved} />
    </Screen>
  );
}
