import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useParkWork } from '../../hooks/useParkWork';
import { isTaskOverdue, sortTasks } from '../../utils/tasks';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { OnDemandRow } from './tasks/OnDemandRow';
import { TaskRow } from './tasks/TaskRow';
import { listOnDemandEntries, listUpcomingEntries } from './tasks/taskSections';

const MAX_OVERDUE_ROW_COUNT = 3;

export function AssetTasksSection({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const query = useParkWork(asset.parkId);
  const { data: work, now } = query;
  const assetTasks = work?.tasks.filter(task => task.assetId === asset.id) ?? [];
  const tasks = [
    ...sortTasks(assetTasks.filter(task => isTaskOverdue(task, now))).slice(-MAX_OVERDUE_ROW_COUNT),
    ...listUpcomingEntries(assetTasks, now.toISOString()).map(entry => entry.task),
  ];
  const onDemandEntries = (work && asset.active ? listOnDemandEntries(work) : []).filter(
    ({ template }) => template.assetIds.includes(asset.id),
  );

  return (
    <>
      <SectionHeading title={t('tasks.sections.next')} />
      {tasks.length + onDemandEntries.length === 0 ? (
        <SectionPlaceholder
          query={query}
          icon="clipboard-check-outline"
          errorMessage={t('tasks.empty.unavailable')}
          emptyMessage={t('tasks.empty.nothingDueMessage')}
        />
      ) : (
        <RowGroup>
          {tasks.map(task => (
            <TaskRow key={task.id} task={task} now={now} showsDueTime hidesAsset />
          ))}
          {onDemandEntries.map(entry => (
            <OnDemandRow key={entry.id} entry={entry} assetId={asset.id} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
