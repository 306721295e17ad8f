import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Park } from '../../api/generatedApi';
import { useModuleSummaries } from '../../hooks/useModuleSummaries';
import type { DashboardNavigation } from '../../navigation/DashboardNavigator';
import { hasOpenTasks } from '../../utils/taskCounts';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/SectionHeading';
import { ModuleTiles } from '../modules/ModuleTiles';

/** The modules of `park` that have overdue or due-today tasks, most overdue first. */
export function OutstandingModules({ park }: { park: Park }) {
  const { t } = useTranslation();
  const navigation = useNavigation<DashboardNavigation>();
  const summaries = (useModuleSummaries(park.id).data ?? [])
    .filter(hasOpenTasks)
    .sort(
      (first, second) =>
        second.overdueCount - first.overdueCount || second.dueTodayCount - first.dueTodayCount,
    );
  const gridAction = {
    label: t('dashboard.outstanding.allModules'),
    onPress: () => navigation.navigate('ModuleGrid', { parkId: park.id }),
  };

  if (summaries.length === 0) {
    return <Button variant="secondary" icon="view-grid-outline" {...gridAction} />;
  }
  return (
    <>
      <SectionHeading title={t('dashboard.outstanding.title')} action={gridAction} />
      <ModuleTiles park={park} summaries={summaries} />
    </>
  );
}
