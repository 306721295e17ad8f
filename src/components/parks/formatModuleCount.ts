import type { Park } from '../../api/generatedApi';
import { t } from '../../i18n';
import { MODULE_KEYS } from '../../utils/modules';

/** "24 of 27 modules on" */
export function formatModuleCount({ enabledModules }: Park): string {
  return t('parks.moduleCount', {
    enabledCount: enabledModules.length,
    totalCount: MODULE_KEYS.length,
  });
}
