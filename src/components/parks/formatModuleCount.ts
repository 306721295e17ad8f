import type { Park } from '../../api/generatedApi';
import { t } from '../../i18n';
import { MODULE_KEYS } from '../../utils/modules';

/** "24 of 27 modules" or "All 27 modules". */
export function formatModuleCount({ enabledModules }: Park): string {
  const areAllEnabled = enabledModules.length === MODULE_KEYS.length;
  return t(areAllEnabled ? 'parks.allModules' : 'parks.moduleCount', {
    enabledCount: enabledModules.length,
    totalCount: MODULE_KEYS.length,
  });
}
