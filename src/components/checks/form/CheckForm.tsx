import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraft } from '../../../hooks/useDraft';
import { useDraftAutosave } from '../../../hooks/useDraftAutosave';
import { useGetNow } from '../../../hooks/useNow';
import { useSheet } from '../../../hooks/useSheet';
import { useZodForm } from '../../../hooks/useZodForm';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { DraftNotice } from '../../form/DraftNotice';
import { FormBody } from '../../form/FormBody';
import { SubmitButton } from '../../form/SubmitButton';
import { TaskMenu } from '../tasks/TaskMenu';
import { AssetLocation } from './AssetLocation';
import type { Check } from './check';
import { CheckHeader } from './CheckHeader';
import { CheckItemCard } from './CheckItemCard';
import { CheckProgress } from './CheckProgress';
import { buildSubmission } from './checkSubmission';
import { type CheckValues, createCheckSchema, createCheckValues } from './checkValues';
import { NoteCard } from './NoteCard';
import { ReviewSheet } from './ReviewSheet';

interface CheckFormProps {
  check: Check;
  now: Date;
  /** Called once the draft is discarded; the parent must mount a new form. */
  onRestart(): void;
  onSignedOff(clientId: string): void;
}

export function CheckForm({ check: latestCheck, now, onRestart, onSignedOff }: CheckFormProps) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  // The questions stay as they were if a manager edits the template while the form is open.
  const [{ items, templateVersion }] = useState(latestCheck);
  const check = { ...latestCheck, items, templateVersion };
  const { task, templateId, assetId } = check;

  const draft = useDraft<CheckValues>(`check:${task?.id ?? `${templateId}:${assetId}`}`);
  const [schema] = useState(() => createCheckSchema(items));
  const [defaultValues] = useState(() => createCheckValues(items, draft.initialValues));
  const [reviewedValues, setReviewedValues] = useState(defaultValues);
  const [isSignedOff, setIsSignedOff] = useState(false);
  const reviewSheet = useSheet();
  const form = useZodForm({
    schema,
    defaultValues,
    canSubmitOffline: true,
    onSubmit(values) {
      setReviewedValues(values);
      reviewSheet.open();
    },
  });
  useDraftAutosave(draft, form);

  async function signOff() {
    await draft.submit(buildSubmission(check, reviewedValues, draft, getNow()));
    setIsSignedOff(true);
    reviewSheet.closeThen(() => onSignedOff(draft.clientId));
  }

  return (
    <Screen
      header={
        <CheckHeader
          check={check}
          now={now}
          actions={
            task && !draft.correctedItem && <TaskMenu task={task} onClosed={draft.discard} />
          }
        >
          {items.length > 0 && <CheckProgress control={form.control} items={items} />}
        </CheckHeader>
      }
    >
      <FormBody footer={<SubmitButton form={form} label={t('checks.form.review')} />}>
        <DraftNotice draft={draft} onRestart={onRestart} />
        {task?.completedByName && !isSignedOff ? (
          <Notice
            tone="warning"
            message={t('checks.form.completedElsewhere', { name: task.completedByName })}
          />
        ) : null}
        <AssetLocation check={check} />
        <View className="gap-3">
          {items.length === 0 && <Notice tone="neutral" message={t('checks.form.oneOffHint')} />}
          {items.map((item, index) => (
            <CheckItemCard key={item.id} control={form.control} item={item} index={index} />
          ))}
          <NoteCard control={form.control} isInitiallyOpen={items.length === 0} />
        </View>
      </FormBody>
      <ReviewSheet sheet={reviewSheet} check={check} values={reviewedValues} onSignOff={signOff} />
    </Screen>
  );
}
