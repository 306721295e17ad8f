import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ModuleIllustration } from '../../components/illustrations/ModuleIllustration';
import { ModuleListLink } from '../../components/modules/ModuleListLink';
import { ModuleTabs } from '../../components/modules/ModuleTabs';
import { ParkUnavailable } from '../../components/modules/ParkUnavailable';
import { ModuleScheduleCard } from '../../components/templates/ModuleScheduleCard';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSummaries } from '../../hooks/useModuleSummaries';
import { useOpenedPark } from '../../hooks/useOpenedPark';
import type { DashboardScreenProps } from '../../navigation/DashboardNavigator';
import { joinDetails } from '../../utils/text';

export function ModuleScreen({ route }: DashboardScreenProps<'Module'>) {
  const { parkId, moduleKey } = route.params;
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const park = useOpenedPark(parkId);
  const summary = useModuleSummaries(parkId).data?.find(({ key }) => key === moduleKey);
  const overdueCount = summary?.overdueCount ?? 0;
  if (!park) {
    return <ParkUnavailable />;
  }
  const isEnabled = park.enabledModules.includes(moduleKey);

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title={t(`moduleNames.${moduleKey}`)}
        subtitle={joinDetails(
          park.name,
          overdueCount > 0 && t('modules.status.overdue', { count: overdueCount }),
        )}
        accessory={<ModuleIllustration moduleKey={moduleKey} size={44} />}
        hasBorder={false}
      />
      <ModuleTabs
        parkId={parkId}
        moduleKey={moduleKey}
        tasksHeader={
          <>
            {!isEnabled && <Notice tone="warning" message={t('modules.switchedOffNotice')} />}
            <ModuleListLink parkId={parkId} moduleKey={moduleKey} />
            {isManager && isEnabled && <ModuleScheduleCard parkId={parkId} moduleKey={moduleKey} />}
          </>
        }
      />
    </View>
  );
}
