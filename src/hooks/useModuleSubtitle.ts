import { useTranslation } from 'react-i18next';
import type { ModuleScope } from '../navigation/DashboardNavigator';
import { joinDetails } from '../utils/text';
import { usePark } from './useMembership';

/** "Pools & hot tubs · Birch Park" */
export function useModuleSubtitle(scope: ModuleScope | undefined): string | undefined {
  const { t } = useTranslation();
  const park = usePark(scope?.parkId);
  return scope && joinDetails(t(`moduleNames.${scope.moduleKey}`), park?.name);
}
