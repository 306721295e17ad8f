import { useTranslation } from 'react-i18next';
import { type Document, useRenewDocumentMutation } from '../../api/generatedApi';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useToday } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { describeExpiry } from '../../utils/expiry';
import { joinDetails } from '../../utils/text';
import { showSuccessToast } from '../../utils/toast';
import { Notice } from '../common/Notice';
import { DateTimeField } from '../form/DateTimeField';
import { TextField } from '../form/TextField';
import { createRenewalSchema } from './documentSchemas';
import { ExpiryField } from './ExpiryField';
import { FileField } from './FileField';
import { UploadFormScreen } from './UploadFormScreen';

interface RenewalFormProps {
  document: Document;
  onRenewed(documentId: string): void;
}

export function RenewalForm({ document, onRenewed }: RenewalFormProps) {
  const { id, parkId, title, version, expiresOn } = document;
  const { t } = useTranslation();
  const today = useToday();
  const upload = useFileUpload();
  const [renewDocument] = useRenewDocumentMutation();

  const form = useZodForm({
    schema: createRenewalSchema(document),
    defaultValues: { file: null, title, issuedOn: today, expiresOn: null },
    async onSubmit({ file, ...values }) {
      const fileId = await upload.uploadFile(parkId, file.name);
      if (fileId) {
        const renewal = await renewDocument({ id, body: { ...values, fileId } }).unwrap();
        showSuccessToast(t('documents.form.renewed'));
        onRenewed(renewal.id);
      }
    },
  });
  const { control } = form;

  return (
    <UploadFormScreen
      form={form}
      title={t('documents.form.renewTitle')}
      subtitle={title}
      submitLabel={t('documents.form.saveRenewal')}
      offlineMessage={t('documents.file.offline')}
      upload={upload}
    >
      <Notice
        icon="history"
        title={joinDetails(
          t('documents.detail.version', { version }),
          describeExpiry(expiresOn, today),
        )}
        message={t('documents.form.renewalNote')}
      />
      <FileField control={control} name="file" label={t('documents.form.newFile')} />
      <DateTimeField
        control={control}
        name="issuedOn"
        mode="date"
        label={t('documents.form.issuedOn')}
      />
      <ExpiryField
        control={control}
        name="expiresOn"
        startName="issuedOn"
        isOptional={expiresOn === null}
      />
      <TextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        enterKeyHint="done"
      />
    </UploadFormScreen>
  );
}
