import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModuleKey } from '../../api/generatedApi';
import { getSuggestedAssetTypes } from '../../utils/assets';
import type { BoundFieldProps } from '../form/Field';
import { SuggestionChips } from '../form/SuggestionChips';
import { TextField } from '../form/TextField';

interface AssetTypeFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'control' | 'name'
> {
  moduleKey: ModuleKey;
}

/** A text field with the module's usual types as one-tap suggestions. */
export function AssetTypeField<Values extends FieldValues>({
  moduleKey,
  ...binding
}: AssetTypeFieldProps<Values>) {
  const { t } = useTranslation();
  const { field } = useController(binding);
  return (
    <View className="gap-2.5">
      <TextField
        {...binding}
        label={t('assets.form.type')}
        placeholder={t('assets.form.typePlaceholder')}
        enterKeyHint="next"
      />
      <SuggestionChips
        suggestions={getSuggestedAssetTypes(moduleKey)}
        value={field.value}
        onSelect={field.onChange}
      />
    </View>
  );
}
