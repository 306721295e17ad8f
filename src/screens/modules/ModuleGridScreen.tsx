import { useTranslation } from 'react-i18next';
import { ParkClosedNotice } from '../../components/closedPeriods/ParkClosedNotice';
import { AppText } from '../../components/common/AppText';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ModuleGrid } from '../../components/modules/ModuleGrid';
import { ModuleGridHeader } from '../../components/modules/ModuleGridHeader';
import { ModuleGridSkeleton } from '../../components/modules/ModuleGridSkeleton';
import { ParkUnavailable } from '../../components/modules/ParkUnavailable';
import { ParkSetupCard } from '../../components/templates/ParkSetupCard';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSummaries } from '../../hooks/useModuleSummaries';
import { useOpenedPark } from '../../hooks/useOpenedPark';
import type { DashboardScreenProps } from '../../navigation/DashboardNavigator';
import { MODULE_KEYS } from '../../utils/modules';

export function ModuleGridScreen({ route }: DashboardScreenProps<'ModuleGrid'>) {
  const { parkId } = route.params;
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const park = useOpenedPark(parkId);
  const query = useModuleSummaries(parkId);
  if (!park) {
    return <ParkUnavailable />;
  }
  const needsSetup = isManager && query.data?.every(summary => summary.schedule === 'none');
  const switchedOffCount = MODULE_KEYS.length - park.enabledModules.length;

  return (
    <Screen header={<ModuleGridHeader park={park} summaries={query.data ?? []} />}>
      <QueryView query={query} skeleton={<ModuleGridSkeleton />}>
        {summaries => (
          <ScrollContent onRefresh={query.refetch}>
            {needsSetup && <ParkSetupCard parkId={parkId} />}
            <ParkClosedNotice parkId={parkId} />
            <ModuleGrid park={park} summaries={summaries} />
            {switchedOffCount > 0 && (
              <AppText variant="caption" color="foreground-muted" className="pt-2 text-center">
                {t('modules.switchedOffCount', { count: switchedOffCount })}
              </AppText>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
