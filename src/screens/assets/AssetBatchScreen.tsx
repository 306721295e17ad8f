import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCreateAssetBatchMutation } from '../../api/generatedApi';
import {
  assetBatchSchema,
  getRangeSize,
  nameRangeSchema,
} from '../../components/assets/assetSchemas';
import { AssetTemplatesField } from '../../components/assets/AssetTemplatesField';
import { AssetTypeField } from '../../components/assets/AssetTypeField';
import { useAssetTemplates } from '../../components/assets/useAssetTemplates';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAssets } from '../../hooks/useAssets';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { countUnusedNames, getSuggestedAssetTypes } from '../../utils/assets';
import { showSuccessToast } from '../../utils/toast';

const NUMBER_FIELD_NAMES = ['firstNumber', 'lastNumber'] as const;

export function AssetBatchScreen({ navigation, route }: ScreenProps<'AssetBatch'>) {
  const { parkId, moduleKey } = route.params;
  const { t } = useTranslation();
  const subtitle = useModuleSubtitle(route.params);
  const [createAssetBatch] = useCreateAssetBatchMutation();
  const assets = useAssets(parkId, moduleKey).data ?? [];
  const { templates, getDefaultTemplateIds } = useAssetTemplates(route.params);
  const [type = ''] = getSuggestedAssetTypes(moduleKey);
  const form = useZodForm({
    schema: assetBatchSchema,
    defaultValues: {
      namePrefix: type,
      firstNumber: '1',
      lastNumber: '',
      type,
      locationNote: '',
      templateIds: null,
    },
    async onSubmit(values) {
      const templateIds = values.templateIds ?? getDefaultTemplateIds(values.type);
      const body = { parkId, moduleKey, ...values, templateIds };
      const { createdCount } = await createAssetBatch({ body }).unwrap();
      showSuccessToast(t('assets.batch.added', { count: createdCount }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const { data: range } = nameRangeSchema.safeParse(useWatch({ control }));
  const newAssetCount = range ? countUnusedNames(assets, range) : 0;

  return (
    <FormScreen
      form={form}
      title={t('assets.addSeveral')}
      subtitle={subtitle}
      submitLabel={t('assets.batch.submit', { count: newAssetCount })}
    >
      <TextField
        control={control}
        name="namePrefix"
        label={t('assets.form.name')}
        hint={t('assets.batch.nameHint')}
        enterKeyHint="next"
      />
      <View className="flex-row gap-3">
        {NUMBER_FIELD_NAMES.map(name => (
          <View key={name} className="flex-1">
            <TextField
              control={control}
              name={name}
              label={t(`assets.batch.${name}`)}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      {range && (
        <Notice
          icon="format-list-numbered"
          title={t('assets.batch.preview', { ...range, count: getRangeSize(range) })}
          message={t('assets.batch.previewNote')}
        />
      )}
      <AssetTypeField control={control} name="type" moduleKey={moduleKey} />
      <TextField
        control={control}
        name="locationNote"
        label={t('assets.form.locationNote')}
        isOptional
        enterKeyHint="done"
      />
      <AssetTemplatesField
        control={control}
        name="templateIds"
        templates={templates}
        defaultIds={getDefaultTemplateIds(form.watch('type'))}
      />
    </FormScreen>
  );
}
