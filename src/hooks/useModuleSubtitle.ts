import { useTranslation } from 'react-i18next';
import type { ModuleScope } from '../navigation/DashboardNavigator';
import { joinDetails } from '../utils/text';
import { usePark } from './useMembership';

/** "Birch Park · Pools & hot tubs" */
export function useModuleSubtitle(scope: ModuleScope | undefined): string | undefined {
  const { t } = useTranslation();
  const park = usePark(scope?.parkId);
  return scope && joinDetails(park?.name, t(`moduleNames.${scope.moduleKey}`));
}
