import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Hazard,
  type RiskAssessment,
  useCreateRiskAssessmentMutation,
  useUpdateRiskAssessmentMutation,
} from '../../api/generatedApi';
import {
  type AssessmentFormValues,
  createAssessmentFormSchema,
  suggestReviewDate,
} from '../../components/risk/assessmentForm';
import { useDraft } from '../../hooks/useDraft';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changes';
import { getNextReviewDate } from '../../utils/risk';
import { showSuccessToast } from '../../utils/toast';

type EditorScreenProps = ScreenProps<'RiskAssessmentEdit'>;

function getInitialValues(
  { assessment, copySource, parkId }: EditorScreenProps['route']['params'],
  now: Date,
): AssessmentFormValues {
  const source = assessment ?? copySource;
  return {
    title: source?.title ?? '',
    parkId: source?.parkId ?? parkId ?? '',
    hazards: source?.hazards ?? [],
    reviewOn: assessment ? suggestReviewDate(assessment, now) : getNextReviewDate(now),
  };
}

/** The form that the editor's screens share. Its values are kept on the phone until it is saved. */
export function useAssessmentEditor({ navigation, route: { params } }: EditorScreenProps) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const { assessment, copySource } = params;
  const [createAssessment] = useCreateRiskAssessmentMutation();
  const [updateAssessment] = useUpdateRiskAssessmentMutation();
  const requestedStatus = useRef<RiskAssessment['status']>('draft');
  const localDraft = useDraft<AssessmentFormValues>(
    ['riskAssessment', assessment?.id, copySource?.id, params.parkId].join(':'),
  );

  async function sendValues(
    { parkId, ...content }: AssessmentFormValues,
    status: RiskAssessment['status'],
  ) {
    const body = { ...content, parkId, status, clientId: localDraft.clientId };
    // After a lost response, this returns the earlier attempt, which later edits must update.
    const saved = assessment ?? (await createAssessment({ body }).unwrap());
    const changedFields = pickChangedFields<Partial<RiskAssessment>>(saved, content);
    if (!assessment && saved.status === status && Object.keys(changedFields).length === 0) {
      return saved;
    }
    // An approval sends every field, so that it never signs off a colleague's concurrent edit.
    const changes = status === 'approved' ? content : changedFields;
    return updateAssessment({ id: saved.id, body: { ...changes, status } }).unwrap();
  }

  const form = useZodForm({
    schema: createAssessmentFormSchema(getNow),
    defaultValues: localDraft.initialValues ?? getInitialValues(params, getNow()),
    async onSubmit(values) {
      const status = requestedStatus.current;
      const { id } = await sendValues(values, status);
      await localDraft.discard();
      showSuccessToast(t(status === 'draft' ? 'risk.editor.draftSaved' : 'risk.approval.done'));
      if (assessment) {
        navigation.popTo('RiskAssessmentDetail', { assessmentId: id });
      } else {
        navigation.replace('RiskAssessmentDetail', { assessmentId: id });
      }
    },
  });
  useDraftAutosave(localDraft, form);

  return {
    assessment,
    form,
    localDraft,
    savingStatus: form.isSubmitting ? requestedStatus.current : undefined,
    saveAs(status: RiskAssessment['status']) {
      requestedStatus.current = status;
      return form.submit();
    },
    /** Replaces the hazard at `index`, or removes it if `hazard` is undefined. */
    replaceHazard(index: number, hazard?: Hazard) {
      const hazards = [...form.getValues('hazards')];
      hazards.splice(index, 1, ...(hazard ? [hazard] : []));
      form.setValue('hazards', hazards, { shouldDirty: true, shouldValidate: true });
    },
  };
}

export type AssessmentEditor = ReturnType<typeof useAssessmentEditor>;
