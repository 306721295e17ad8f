import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ParkSetupResult,
  type SetupFacility,
  useApplyParkSetupMutation,
} from '../../api/generatedApi';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { getParkDate } from '../../utils/time';
import { Button } from '../common/Button';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { FieldError } from '../form/FieldError';
import { FormBody } from '../form/FormBody';
import { SubmitButton } from '../form/SubmitButton';
import { CountsStep } from './CountsStep';
import { FacilitiesStep } from './FacilitiesStep';
import { ReviewStep } from './ReviewStep';
import {
  createSetupSchema,
  getDefaultSetupValues,
  getSetupPlan,
  listSelectedFacilities,
  toSetupBody,
} from './setupPlan';

interface SetupWizardProps {
  parkId: string;
  parkName: string;
  facilities: SetupFacility[];
  onComplete(result: ParkSetupResult): void;
}

export function SetupWizard({ parkId, parkName, facilities, onComplete }: SetupWizardProps) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const today = getParkDate(getNow());
  const [stepIndex, setStepIndex] = useState(0);
  const [applyParkSetup] = useApplyParkSetupMutation();
  const form = useZodForm({
    schema: createSetupSchema(facilities, today),
    defaultValues: getDefaultSetupValues(facilities, today),
    async onSubmit(submittedValues) {
      onComplete(await applyParkSetup({ id: parkId, body: toSetupBody(submittedValues) }).unwrap());
    },
  });
  const { control } = form;
  const values = form.watch();
  const selectedFacilities = listSelectedFacilities(facilities, values.facilityKeys);
  const steps = selectedFacilities.some(facility => facility.asset)
    ? (['facilities', 'counts', 'review'] as const)
    : (['facilities', 'review'] as const);
  const step = steps[stepIndex];
  const progressText = t('library.setup.progress', { number: stepIndex + 1, total: steps.length });

  // The back button and gesture return to the previous step.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  async function openNextStep() {
    const fieldName = step === 'facilities' ? 'facilityKeys' : 'assetCounts';
    if (await form.trigger(fieldName, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  const header = (
    <ScreenHeader
      exit={stepIndex === 0 ? 'close' : 'back'}
      title={t('library.setup.title')}
      subtitle={progressText}
    >
      <ProgressBar fraction={(stepIndex + 1) / steps.length} label={progressText} />
    </ScreenHeader>
  );

  const footer =
    step === 'review' ? (
      <SubmitButton
        form={form}
        label={t('library.setup.review.submit')}
        isDisabled={getSetupPlan(facilities, values).checks.length === 0}
      />
    ) : (
      <>
        {selectedFacilities.length === 0 && (
          <FieldError message={form.formState.errors.facilityKeys?.message} />
        )}
        <Button label={t('library.setup.next')} onPress={openNextStep} />
      </>
    );

  return (
    <Screen header={header}>
      <FormBody key={step} footer={footer}>
        <ConnectionNotice />
        {step === 'facilities' && (
          <FacilitiesStep control={control} facilities={facilities} parkName={parkName} />
        )}
        {step === 'counts' && <CountsStep control={control} facilities={selectedFacilities} />}
        {step === 'review' && (
          <ReviewStep control={control} facilities={facilities} values={values} />
        )}
      </FormBody>
    </Screen>
  );
}
