import { useTranslation } from 'react-i18next';
import { useMembership, usePark } from '../../../hooks/useMembership';
import { useModuleTemplates } from '../../../hooks/useModuleTemplates';
import type { ModuleScope } from '../../../navigation/DashboardNavigator';
import { EmptyState } from '../../common/EmptyState';

/** Null while ModuleScheduleCard shows its own empty state above the list. */
function ManagerNoChecksState({ parkId, moduleKey }: ModuleScope) {
  const { t } = useTranslation();
  const isEnabled = usePark(parkId)?.enabledModules.includes(moduleKey);
  const templateCount = useModuleTemplates(parkId, moduleKey).data?.items.length;
  if (isEnabled && templateCount === 0) {
    return null;
  }
  return (
    <EmptyState
      illustration="checks"
      title={t('tasks.empty.title')}
      message={t('tasks.empty.managerMessage')}
    />
  );
}

/** The empty task list of a module that has no check templates. */
export function NoChecksState(scope: ModuleScope) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  if (isManager) {
    return <ManagerNoChecksState {...scope} />;
  }
  return (
    <EmptyState
      illustration="checks"
      title={t('tasks.empty.title')}
      message={t('tasks.empty.staffMessage')}
    />
  );
}
