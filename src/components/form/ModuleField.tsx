import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePark } from '../../hooks/useMembership';
import { MODULE_KEYS } from '../../utils/modules';
import { toModuleOption } from '../modules/moduleOptions';
import type { BoundFieldProps } from './Field';
import { SelectField } from './SelectField';

interface ModuleFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  /** Limits the options to the modules that this park has switched on. */
  parkId?: string;
}

export function ModuleField<Values extends FieldValues>({
  parkId,
  ...props
}: ModuleFieldProps<Values>) {
  const { t } = useTranslation();
  const park = usePark(parkId);
  const options = MODULE_KEYS.filter(
    moduleKey => !park || park.enabledModules.includes(moduleKey),
  ).map(moduleKey => toModuleOption(moduleKey, 36));
  return <SelectField label={t('common.module')} options={options} {...props} />;
}
