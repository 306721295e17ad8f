import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseNumber } from '../../utils/numbers';
import { IconButton } from '../common/IconButton';
import { TextField } from '../form/TextField';
import {
  type FacilityAsset,
  getMinAssetCount,
  MAX_ASSET_COUNT,
  type SetupStepProps,
} from './setupPlan';

interface AssetCountFieldProps extends Pick<SetupStepProps, 'control'> {
  facilityKey: string;
  asset: FacilityAsset;
}

/** A number that can be typed or stepped. */
export function AssetCountField({ control, facilityKey, asset }: AssetCountFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `assetCounts.${facilityKey}` });
  const count = Math.round(parseNumber(field.value) ?? 0);
  const minCount = getMinAssetCount(asset);
  const label = asset.countLabel;

  function setCount(newCount: number) {
    field.onChange(String(Math.min(Math.max(newCount, minCount), MAX_ASSET_COUNT)));
    field.onBlur();
  }

  return (
    <TextField
      control={control}
      name={field.name}
      label={label}
      hint={
        asset.existingCount > 0
          ? t('library.setup.counts.existing', { count: asset.existingCount })
          : undefined
      }
      inputMode="numeric"
      isProminent
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon="minus-circle-outline"
            color="primary"
            label={t('library.setup.counts.decrease', { label })}
            isDisabled={count <= minCount}
            onPress={() => setCount(count - 1)}
          />
          <IconButton
            icon="plus-circle-outline"
            color="primary"
            label={t('library.setup.counts.increase', { label })}
            isDisabled={count >= MAX_ASSET_COUNT}
            onPress={() => setCount(count + 1)}
          />
        </>
      }
    />
  );
}
