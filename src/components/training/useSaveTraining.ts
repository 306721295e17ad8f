import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type TrainingRecord,
  useCreateTrainingBatchMutation,
  useCreateTrainingRecordMutation,
  useUpdateTrainingRecordMutation,
} from '../../api/generatedApi';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useMembership } from '../../hooks/useMembership';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import type { TrainingValues } from './trainingSchema';

/** Uploads the certificate, then edits `record` or creates one record for each chosen member. */
export function useSaveTraining(record: TrainingRecord | undefined, onSaved: () => void) {
  const { t } = useTranslation();
  // Every upload needs a park, but a certificate's visibility follows its holder instead.
  const [storagePark] = useMembership().parks;
  const upload = useFileUpload();
  const [createRecord] = useCreateTrainingRecordMutation();
  const [createBatch] = useCreateTrainingBatchMutation();
  const [updateRecord] = useUpdateTrainingRecordMutation();
  const [original] = useState(
    record && { ...record, certificateFileId: record.certificate?.fileId ?? null },
  );

  async function saveTraining({ memberIds, file, ...details }: TrainingValues) {
    const certificateFileId =
      file && (storagePark ? await upload.uploadFile(storagePark.id, file.name) : file.name);
    if (certificateFileId === undefined) {
      return;
    }
    const fields = { ...details, certificateFileId };
    const [memberId] = memberIds;
    if (original) {
      await updateRecord({ id: original.id, body: pickChangedFields(original, fields) }).unwrap();
    } else if (memberId && memberIds.length === 1) {
      await createRecord({ body: { ...fields, memberId } }).unwrap();
    } else {
      await createBatch({ body: { ...details, memberIds } }).unwrap();
    }
    showSuccessToast(t('training.form.saved', { count: memberIds.length }));
    onSaved();
  }

  return { saveTraining, upload, canUpload: storagePark !== undefined };
}
