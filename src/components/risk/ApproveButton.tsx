import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { type RiskAssessment, useUpdateRiskAssessmentMutation } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useGetNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { getNextReviewDate } from '../../utils/risk';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../form/SubmitButton';
import { createReviewDateSchema } from './assessmentForm';
import { ReviewDateField } from './ReviewDateField';

/** Approves a draft, or approves an unchanged assessment again with a new review date. */
export function ApproveButton({ assessment }: { assessment: RiskAssessment }) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const { member } = useMembership();
  const [updateAssessment] = useUpdateRiskAssessmentMutation();
  const sheet = useSheet();
  const mode = assessment.status === 'draft' ? 'approval' : 'review';
  const form = useZodForm({
    schema: z.object({ reviewOn: createReviewDateSchema(getNow) }),
    defaultValues: {},
    async onSubmit({ reviewOn }) {
      // The content is sent too, so that the approval covers exactly what is on screen.
      const { id, title, hazards } = assessment;
      await updateAssessment({
        id,
        body: { title, hazards, reviewOn, status: 'approved' },
      }).unwrap();
      sheet.closeThen(() => showSuccessToast(t('risk.approval.done')));
    },
  });

  function openSheet() {
    const draftReviewOn = mode === 'approval' ? assessment.reviewOn : null;
    form.reset({ reviewOn: draftReviewOn ?? getNextReviewDate(getNow()) });
    sheet.open();
  }

  return (
    <View className="flex-1">
      <Button
        className="grow"
        label={t(`risk.${mode}.action`)}
        isDisabled={assessment.hazards.length === 0}
        onPress={openSheet}
      />
      <Sheet
        sheet={sheet}
        title={t(`risk.${mode}.title`)}
        subtitle={assessment.title}
        leading={<IconTile icon="check-decagram-outline" tone="success" />}
        footer={<SubmitButton form={form} label={t('risk.approval.action')} />}
      >
        <AppText color="foreground-muted">
          {t('risk.approval.message', { name: member.displayName })}
        </AppText>
        <ReviewDateField control={form.control} name="reviewOn" />
      </Sheet>
    </View>
  );
}
