import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { Button } from '../common/Button';
import { SubmitButton } from '../form/SubmitButton';
import { JobBasicFields } from './JobBasicFields';
import type { JobPrefill, JobValues } from './jobForm';
import { useNewJobForm } from './useNewJobForm';

interface RaiseJobFormProps {
  prefill: JobPrefill;
  onRaised(): void;
  onDeclined(): void;
}

/** The content of RaiseJobSheet. It mounts each time the sheet opens, with a new draft. */
export function RaiseJobForm({ prefill, onRaised, onDeclined }: RaiseJobFormProps) {
  const { t } = useTranslation();
  const { parkId, sourceIncidentId, sourceRecordClientId, sourceRecordId } = prefill;
  const draft = useDraft<JobValues>(
    `job:${sourceIncidentId ?? sourceRecordClientId ?? sourceRecordId}`,
    { name: 'JobReport', params: { parkId } },
  );
  const form = useNewJobForm(draft, prefill, onRaised);

  function declineJob() {
    draft.discard();
    onDeclined();
  }

  return (
    <>
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-4 px-4 pb-4 pt-1"
        keyboardShouldPersistTaps="handled"
      >
        <JobBasicFields control={form.control} />
      </ScrollView>
      <View className="gap-1 px-4 pb-2">
        <SubmitButton form={form} icon="wrench" label={t('jobs.form.submit')} />
        <Button variant="text" label={t('jobs.raise.decline')} onPress={declineJob} />
      </View>
    </>
  );
}
