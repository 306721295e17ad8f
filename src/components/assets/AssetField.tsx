import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../api/generatedApi';
import { useAssets } from '../../hooks/useAssets';
import { toAssetOption } from '../../utils/assets';
import type { BoundFieldProps } from '../form/Field';
import { SelectField } from '../form/SelectField';

interface AssetFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  parkId: string;
  /** Limits the options to this module's assets. */
  moduleKey?: ModuleKey;
  /** The label of the null option. */
  emptyLabel?: string;
}

/** Its value is an asset id or null. Renders nothing while there is no asset to choose. */
export function AssetField<Values extends FieldValues>({
  parkId,
  moduleKey,
  emptyLabel,
  ...props
}: AssetFieldProps<Values>) {
  const { t } = useTranslation();
  const options = (useAssets(parkId, moduleKey).data ?? []).map(toAssetOption);
  if (options.length === 0) {
    return null;
  }
  return (
    <SelectField
      isOptional
      label={t('assets.asset')}
      options={[{ value: null, label: emptyLabel ?? t('assets.noAsset') }, ...options]}
      {...props}
    />
  );
}
