import { useTranslation } from 'react-i18next';
import type { ModuleKey, Park } from '../../api/generatedApi';
import { MODULE_KEYS } from '../../utils/modules';
import { IconTile } from '../common/IconTile';
import { SelectField } from '../form/SelectField';
import { toModuleOption } from '../modules/moduleOptions';
import type { ReportFormControl } from './reportForm';

/** Unlike ModuleField, it ends with the modules that are switched off, which keep their history. */
export function ReportModuleField({ control, park }: { control: ReportFormControl; park?: Park }) {
  const { t } = useTranslation();
  const isOff = (moduleKey: ModuleKey) => park?.enabledModules.includes(moduleKey) === false;
  const moduleOptions = [...MODULE_KEYS]
    .sort((first, second) => Number(isOff(first)) - Number(isOff(second)))
    .map(moduleKey => ({
      ...toModuleOption(moduleKey, 44),
      description: isOff(moduleKey) ? t('reports.form.moduleOff') : undefined,
    }));
  const allOption = {
    value: null,
    label: t('reports.form.allModules'),
    leading: <IconTile icon="view-grid-outline" tone="primary" />,
  };
  return (
    <SelectField
      control={control}
      name="moduleKey"
      label={t('common.module')}
      options={[allOption, ...moduleOptions]}
    />
  );
}
