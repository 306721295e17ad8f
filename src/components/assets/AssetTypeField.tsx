import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModuleKey } from '../../api/generatedApi';
import { getSuggestedAssetTypes } from '../../utils/assets';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import type { BoundFieldProps } from '../form/Field';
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
      <ChipBar>
        {getSuggestedAssetTypes(moduleKey).map(type => (
          <Chip
            key={type}
            label={type}
            isSelected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipBar>
    </View>
  );
}
