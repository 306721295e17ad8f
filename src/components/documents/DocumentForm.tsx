import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type Document,
  useCreateDocumentMutation,
  useUpdateDocumentMutation,
} from '../../api/generatedApi';
import type { DocumentScope } from '../../hooks/useDocumentList';
import { useFieldChange } from '../../hooks/useFieldChange';
import { useFileUpload } from '../../hooks/useFileUpload';
import { usePark } from '../../hooks/useMembership';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import type { StagedFile } from '../../sync/stagedFiles';
import { pickChangedFields } from '../../utils/changes';
import { isPdf, suggestTitle } from '../../utils/files';
import { getParkDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { AssetField } from '../assets/AssetField';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { ModuleField } from '../form/ModuleField';
import { ParkField } from '../form/ParkField';
import { TextField } from '../form/TextField';
import { CATEGORY_ICONS, DOCUMENT_CATEGORIES, getUsualCategory } from './categories';
import { documentSchema, toFileValue } from './documentSchemas';
import { ExpiryField } from './ExpiryField';
import { FileField } from './FileField';
import { UploadFormScreen } from './UploadFormScreen';

interface DocumentFormProps {
  /** Fills in a new document. */
  scope?: DocumentScope;
  /** Undefined uploads a new document. */
  document?: Document;
  onSaved(): void;
}

export function DocumentForm({ scope = {}, document, onSaved }: DocumentFormProps) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const park = usePark(document?.parkId ?? scope.parkId);
  const upload = useFileUpload();
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  // Changes are measured against the document as it was opened, not as it is refetched.
  const [original] = useState(document);

  const form = useZodForm({
    schema: documentSchema,
    defaultValues: original
      ? { ...original, file: toFileValue(original) }
      : {
          ...scope,
          assetId: scope.assetId ?? null,
          file: null,
          title: '',
          category: getUsualCategory(scope.moduleKey),
          issuedOn: getParkDate(getNow()),
          expiresOn: null,
        },
    async onSubmit({ file, parkId, ...values }) {
      const fileId = await upload.uploadFile(parkId, file.name);
      if (!fileId) {
        return;
      }
      const fields = { ...values, fileId };
      const request = original
        ? updateDocument({ id: original.id, body: pickChangedFields(original, fields) })
        : createDocument({ body: { ...fields, parkId } });
      await request.unwrap();
      showSuccessToast(t('documents.form.saved'));
      onSaved();
    },
  });
  const { control, getValues, setValue } = form;
  const [parkId, moduleKey] = useWatch({ control, name: ['parkId', 'moduleKey'] });

  useFieldChange(form, ['parkId', 'moduleKey'], () => setValue('assetId', null));

  function fillEmptyTitle({ originalName, mimeType }: StagedFile) {
    if (originalName && isPdf(mimeType) && !getValues('title')) {
      setValue('title', suggestTitle(originalName), { shouldValidate: true });
    }
  }

  return (
    <UploadFormScreen
      form={form}
      title={t(original ? 'documents.form.editTitle' : 'documents.form.uploadTitle')}
      subtitle={park?.name}
      submitLabel={t('documents.form.save')}
      offlineMessage={original ? undefined : t('documents.file.offline')}
      upload={upload}
    >
      <FileField
        control={control}
        name="file"
        label={t('documents.file.label')}
        onPicked={fillEmptyTitle}
      />
      <TextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        placeholder={t('documents.form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('documents.form.category')}
        isTiled
        choices={DOCUMENT_CATEGORIES.map(category => ({
          value: category,
          label: t(`documents.categories.${category}.name`),
          icon: CATEGORY_ICONS[category],
        }))}
      />
      {!park && <ParkField control={control} name="parkId" />}
      <ModuleField control={control} name="moduleKey" parkId={parkId} />
      {parkId && moduleKey ? (
        <AssetField control={control} name="assetId" parkId={parkId} moduleKey={moduleKey} />
      ) : null}
      <DateTimeField
        control={control}
        name="issuedOn"
        mode="date"
        label={t('documents.form.issuedOn')}
      />
      <ExpiryField control={control} name="expiresOn" startName="issuedOn" isOptional />
    </UploadFormScreen>
  );
}
