import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset } from '../../api/generatedApi';
import { toAssetOption } from '../../utils/assets';
import { type BoundFieldProps, Field } from '../form/Field';
import { MultiSelectField } from '../form/MultiSelectField';
import { AssetTypeChips } from './AssetTypeChips';

interface AssetsFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'control' | 'name'
> {
  assets: Asset[];
}

/** The field's value is an array of asset ids; an empty one means the whole park. */
export function AssetsField<Values extends FieldValues>({
  assets,
  ...bindingProps
}: AssetsFieldProps<Values>) {
  const { t } = useTranslation();
  const { field } = useController(bindingProps);
  const assetIds: string[] = field.value;
  const isWholePark = assetIds.length === 0;
  if (assets.length === 0 && isWholePark) {
    return <Field label={t('templates.editor.assets')} hint={t('templates.editor.noAssetsHint')} />;
  }
  return (
    <View>
      <MultiSelectField
        label={t('templates.editor.assets')}
        hint={t('templates.editor.assetsHint')}
        placeholder={t(
          isWholePark ? 'templates.editor.wholePark' : 'templates.editor.deletedAssets',
        )}
        options={assets.map(toAssetOption)}
        {...bindingProps}
      />
      <AssetTypeChips assets={assets} selectedIds={assetIds} onChange={field.onChange} />
    </View>
  );
}
