import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Asset, useCreateAssetMutation, useUpdateAssetMutation } from '../../api/generatedApi';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import { useZodForm } from '../../hooks/useZodForm';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { useAppDispatch } from '../../store/hooks';
import { uploadPhotos } from '../../sync/uploads';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import { FormScreen } from '../form/FormScreen';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { PhotoField } from '../photos/PhotoField';
import { assetSchema } from './assetSchemas';
import { AssetTemplatesField } from './AssetTemplatesField';
import { AssetTypeField } from './AssetTypeField';
import { useAssetTemplates } from './useAssetTemplates';

const NEW_ASSET_FIELDS = { name: '', type: '', locationNote: '', photoId: null, active: true };

interface AssetFormProps extends ModuleScope {
  /** Undefined adds a new asset. */
  asset?: Asset;
  onSaved(): void;
}

export function AssetForm({ parkId, moduleKey, asset, onSaved }: AssetFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subtitle = useModuleSubtitle({ parkId, moduleKey });
  const [createAsset] = useCreateAssetMutation();
  const [updateAsset] = useUpdateAssetMutation();
  const { templates, getDefaultTemplateIds } = useAssetTemplates({ parkId, moduleKey }, asset);
  // A refetch of `asset` must not make an untouched field look edited.
  const [initialFields] = useState(asset ?? NEW_ASSET_FIELDS);
  const form = useZodForm({
    schema: assetSchema,
    defaultValues: {
      ...initialFields,
      photoIds: initialFields.photoId ? [initialFields.photoId] : [],
      templateIds: null,
    },
    async onSubmit({ photoIds, templateIds, ...values }) {
      const [photoId = null] = await dispatch(uploadPhotos(parkId, photoIds));
      const fields = { ...values, photoId };
      const request = asset
        ? updateAsset({
            id: asset.id,
            body: {
              ...pickChangedFields<typeof fields>(initialFields, fields),
              templateIds: templateIds ?? undefined,
            },
          })
        : createAsset({
            body: {
              parkId,
              moduleKey,
              ...fields,
              templateIds: templateIds ?? getDefaultTemplateIds(fields.type),
            },
          });
      const { name } = await request.unwrap();
      showSuccessToast(t('assets.form.saved', { name }));
      onSaved();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(asset ? 'assets.edit' : 'assets.add')}
      subtitle={subtitle}
      submitLabel={t('assets.form.save')}
    >
      <TextField control={control} name="name" label={t('assets.form.name')} enterKeyHint="next" />
      <AssetTypeField control={control} name="type" moduleKey={moduleKey} />
      <TextField
        control={control}
        name="locationNote"
        label={t('assets.form.locationNote')}
        hint={t('assets.form.locationHint')}
        isOptional
        enterKeyHint="done"
      />
      <PhotoField
        control={control}
        name="photoIds"
        label={t('assets.form.photo')}
        maxCount={1}
        isOptional
      />
      {asset && (
        <SwitchField
          control={control}
          name="active"
          label={t('assets.inService')}
          hint={t('assets.form.inServiceHint')}
        />
      )}
      <AssetTemplatesField
        control={control}
        name="templateIds"
        templates={templates}
        defaultIds={getDefaultTemplateIds(form.watch('type'))}
      />
    </FormScreen>
  );
}
