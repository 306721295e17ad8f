import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConnectionNotice } from '../../components/common/ConnectionNotice';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormBody } from '../../components/form/FormBody';
import { ParkField } from '../../components/form/ParkField';
import { SubmitFeedback } from '../../components/form/SubmitFeedback';
import { TextField } from '../../components/form/TextField';
import { HazardListField } from '../../components/risk/HazardListField';
import { ReviewDateField } from '../../components/risk/ReviewDateField';
import { useIsDraftSaved } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership, usePark } from '../../hooks/useMembership';
import type { AssessmentEditor } from './useAssessmentEditor';

interface AssessmentFormScreenProps {
  editor: AssessmentEditor;
  onOpenHazard(index: number): void;
}

export function AssessmentFormScreen({ editor, onOpenHazard }: AssessmentFormScreenProps) {
  const { t } = useTranslation();
  const { assessment, form, localDraft, savingStatus } = editor;
  const isOnline = useIsOnline();
  const { member } = useMembership();
  const park = usePark(useWatch({ control: form.control, name: 'parkId' }));
  const isRestored = localDraft.initialValues !== undefined;
  // Saving is impossible offline, so leaving then keeps the local draft instead of asking.
  const isKeptOnLeaving = useIsDraftSaved(localDraft) && !isOnline;

  const header = (
    <ScreenHeader
      exit="close"
      title={t(assessment ? 'risk.editor.editTitle' : 'risk.editor.newTitle')}
      subtitle={park?.name}
    />
  );

  const footer = (
    <>
      <SubmitFeedback form={form} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('risk.editor.saveDraft')}
          isBusy={savingStatus === 'draft'}
          isDisabled={form.lacksConnection || savingStatus === 'approved'}
          onPress={() => editor.saveAs('draft')}
        />
        <Button
          className="flex-1"
          label={t('risk.approval.action')}
          isBusy={savingStatus === 'approved'}
          isDisabled={form.lacksConnection || savingStatus === 'draft'}
          onPress={() => editor.saveAs('approved')}
        />
      </View>
    </>
  );

  return (
    <Screen background="surface" header={header}>
      <FormBody footer={footer}>
        <ConnectionNotice message={t('risk.editor.offline')} />
        {isRestored && <Notice icon="history" message={t('risk.editor.restored')} />}
        {assessment?.status === 'approved' && <Notice message={t('risk.editor.startsDraft')} />}
        <TextField
          control={form.control}
          name="title"
          label={t('risk.editor.title')}
          placeholder={t('risk.editor.titlePlaceholder')}
          enterKeyHint="done"
        />
        {!assessment && <ParkField control={form.control} name="parkId" />}
        <HazardListField control={form.control} onOpenHazard={onOpenHazard} />
        <ReviewDateField control={form.control} name="reviewOn" />
        <AppText variant="caption" color="foreground-muted">
          {t('risk.approval.message', { name: member.displayName })}
        </AppText>
      </FormBody>
      <DiscardGuard
        hasUnsavedChanges={(form.isDirty || isRestored) && !form.isSubmitting && !isKeptOnLeaving}
        onDiscard={localDraft.discard}
      />
    </Screen>
  );
}
