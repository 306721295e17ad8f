import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModuleTasksTab } from '../../components/checks/ModuleTasksTab';
import { Notice } from '../../components/common/Notice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ModuleIllustration } from '../../components/illustrations/ModuleIllustration';
import { findListLink, ModuleListLink } from '../../components/modules/ModuleListLink';
import { ModuleTabs } from '../../components/modules/ModuleTabs';
import { ParkUnavailable } from '../../components/modules/ParkUnavailable';
import { FirstCheckCard } from '../../components/templates/FirstCheckCard';
import { ModuleScheduleCard } from '../../components/templates/ModuleScheduleCard';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSummaries } from '../../hooks/useModuleSummaries';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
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
  const isEnabled = park?.enabledModules.includes(moduleKey);
  const canSchedule = isManager && isEnabled;
  const templates = useModuleTemplates(canSchedule ? parkId : undefined, moduleKey).data?.items;
  if (!park) {
    return <ParkUnavailable />;
  }

  const needsFirstCheck = templates?.length === 0;
  const scheduleCard = needsFirstCheck ? (
    <FirstCheckCard parkId={parkId} moduleKey={moduleKey} />
  ) : (
    <ModuleScheduleCard parkId={parkId} moduleKey={moduleKey} templates={templates} />
  );
  const hasHeader = !isEnabled || canSchedule || findListLink(moduleKey) !== undefined;
  const tasksTab = (
    <ModuleTasksTab
      parkId={parkId}
      moduleKey={moduleKey}
      hasFirstCheckPrompt={needsFirstCheck}
      header={
        hasHeader && (
          <>
            {!isEnabled && <Notice tone="warning" message={t('modules.switchedOffNotice')} />}
            <ModuleListLink parkId={parkId} moduleKey={moduleKey} />
            {canSchedule && scheduleCard}
          </>
        )
      }
    />
  );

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
      <ModuleTabs parkId={parkId} moduleKey={moduleKey} tasksTab={tasksTab} />
    </View>
  );
}
