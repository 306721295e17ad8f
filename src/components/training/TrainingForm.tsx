import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { api, type TrainingRecord } from '../../api/generatedApi';
import { useAllPages } from '../../hooks/useAllPages';
import { useToday } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { Notice } from '../common/Notice';
import { toFileValue } from '../documents/documentSchemas';
import { ExpiryField } from '../documents/ExpiryField';
import { FileField } from '../documents/FileField';
import { UploadFormScreen } from '../documents/UploadFormScreen';
import { DateTimeField } from '../form/DateTimeField';
import { MultiSelectField } from '../form/MultiSelectField';
import { SuggestionChips } from '../form/SuggestionChips';
import { TextField } from '../form/TextField';
import { toMemberOption } from '../team/memberOptions';
import { createTrainingSchema } from './trainingSchema';
import { useSaveTraining } from './useSaveTraining';

/** A name has few fields, so a page can hold more rows than usual. */
const TRAINEE_PAGE_SIZE = 250;

export interface TrainingPrefill {
  /** Limits the people to choose from. */
  parkId?: string;
  memberId?: string;
  course?: string;
  /** Set for a refresher of a course that expires, whose reminders would otherwise stop. */
  needsExpiry?: boolean;
}

interface TrainingFormProps {
  prefill?: TrainingPrefill;
  /** Undefined adds new training. */
  record?: TrainingRecord;
  onSaved(): void;
}

export function TrainingForm({ prefill = {}, record, onSaved }: TrainingFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const trainees = useAllPages(
    api.endpoints.listTraineeNames,
    record ? skipToken : { parkId: prefill.parkId, limit: TRAINEE_PAGE_SIZE },
  );
  const options = useMemo(
    () =>
      (trainees.data?.items ?? [])
        .map(toMemberOption)
        .sort((first, second) => first.label.localeCompare(second.label)),
    [trainees.data],
  );
  const { saveTraining, upload, canUpload } = useSaveTraining(record, onSaved);
  const initialMemberId = record?.memberId ?? prefill.memberId;
  const form = useZodForm({
    schema: createTrainingSchema(today, prefill.needsExpiry ?? false),
    defaultValues: {
      memberIds: initialMemberId ? [initialMemberId] : [],
      course: record?.course ?? prefill.course ?? '',
      completedOn: record?.completedOn ?? today,
      expiresOn: record?.expiresOn ?? null,
      file: record?.certificate ? toFileValue(record.certificate) : null,
    },
    onSubmit: saveTraining,
  });
  const { control } = form;
  const [memberIds, course, file] = useWatch({ control, name: ['memberIds', 'course', 'file'] });
  const isGroup = memberIds.length > 1 && !file;

  return (
    <UploadFormScreen
      form={form}
      title={t(record ? 'training.form.editTitle' : 'training.add')}
      subtitle={record?.memberName}
      submitLabel={t('training.form.save')}
      upload={upload}
    >
      {!record && (
        <MultiSelectField
          control={control}
          name="memberIds"
          label={t('training.form.people')}
          placeholder={t('training.form.peoplePlaceholder')}
          hint={trainees.error && !trainees.data ? getErrorMessage(trainees.error) : undefined}
          options={options}
        />
      )}
      <View className="gap-2.5">
        <TextField
          control={control}
          name="course"
          label={t('training.form.course')}
          enterKeyHint="done"
        />
        <SuggestionChips
          suggestions={t('training.form.suggestions', { returnObjects: true })}
          value={course}
          onSelect={suggestion =>
            form.setValue('course', suggestion, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
      <DateTimeField
        control={control}
        name="completedOn"
        mode="date"
        label={t('training.form.completedOn')}
      />
      <ExpiryField
        control={control}
        name="expiresOn"
        startName="completedOn"
        isOptional={!prefill.needsExpiry}
      />
      {isGroup && <Notice icon="lock-outline" message={t('training.form.certificatesLater')} />}
      {!isGroup && canUpload && (
        <FileField
          control={control}
          name="file"
          label={t('training.certificate.title')}
          hint={t('training.certificate.privacy')}
          isOptional
        />
      )}
    </UploadFormScreen>
  );
}
