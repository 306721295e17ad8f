import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../api/generatedApi';
import { useParkWork } from '../../hooks/useParkWork';
import { getDayBounds } from '../../utils/tasks';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../common/GroupedList';
import { QueryView } from '../common/QueryView';
import { AddTaskButton } from './tasks/AddTaskButton';
import { NoChecksState } from './tasks/NoChecksState';
import { listOnDemandEntries, listUpcomingEntries, type WorkEntry } from './tasks/taskSections';
import { useDaySections } from './tasks/useDaySections';
import { WorkEntryRow } from './tasks/WorkEntryRow';

interface ModuleTasksTabProps {
  parkId: string;
  moduleKey: ModuleKey;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** True if `header` already says that the module has no checks. */
  hasFirstCheckPrompt?: boolean;
}

export function ModuleTasksTab({
  parkId,
  moduleKey,
  header,
  hasFirstCheckPrompt,
}: ModuleTasksTabProps) {
  const { t } = useTranslation();
  const query = useParkWork(parkId);
  const { data, now } = query;
  const { endsAt } = getDayBounds(now);
  const tasks = useMemo(
    () => data?.tasks.filter(task => task.moduleKey === moduleKey) ?? [],
    [data, moduleKey],
  );
  const upcomingEntries = useMemo(() => listUpcomingEntries(tasks, endsAt), [tasks, endsAt]);
  const { openSections, finishedSection } = useDaySections(tasks, now, {
    overdueScope: { parkId, moduleKey },
    hasOlderOverdue: Boolean(data?.olderOverdueCount),
  });
  const hasTemplates = data?.templates.some(template => template.moduleKey === moduleKey);
  const noChecksState = hasFirstCheckPrompt ? null : <NoChecksState />;

  return (
    <QueryView query={query}>
      {work => (
        <GroupedList<WorkEntry>
          query={query}
          header={header}
          sections={[
            ...openSections,
            {
              key: 'onDemand',
              heading: { title: t('tasks.sections.onDemand') },
              items: listOnDemandEntries(work).filter(
                ({ template }) => template.moduleKey === moduleKey,
              ),
            },
            {
              key: 'upcoming',
              heading: { title: t('tasks.sections.upcoming') },
              items: upcomingEntries,
            },
            finishedSection,
          ]}
          renderItem={entry => (
            <WorkEntryRow
              entry={entry}
              now={now}
              showsDueTime={'task' in entry && entry.task.dueAt >= endsAt}
            />
          )}
          empty={
            hasTemplates ? (
              <EmptyState
                illustration="checks"
                title={t('tasks.empty.nothingDueTitle')}
                message={t('tasks.empty.nothingDueMessage')}
              />
            ) : (
              noChecksState
            )
          }
          footer={<AddTaskButton parkId={parkId} moduleKey={moduleKey} />}
        />
      )}
    </QueryView>
  );
}
