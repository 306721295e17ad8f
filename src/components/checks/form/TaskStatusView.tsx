import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useMembership';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { formatRange } from '../../../utils/answers';
import { isTaskAvailable, isTaskOpen } from '../../../utils/tasks';
import { EmptyState } from '../../common/EmptyState';
import { IconTile } from '../../common/IconTile';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../common/Screen';
import { ScrollContent } from '../../common/ScrollContent';
import { SectionHeading } from '../../common/SectionHeading';
import { ITEM_KIND_ICONS } from '../../templates/ItemRow';
import { RefusedItemNotice } from '../RefusedItemNotice';
import { TaskMenu } from '../tasks/TaskMenu';
import { formatAvailableTime, formatInlineDateTime } from '../tasks/taskText';
import { useOpenTask } from '../tasks/useOpenTask';
import type { Check } from './check';
import { CheckHeader } from './CheckHeader';

interface TaskStatusViewProps {
  check: Check;
  task: LocalTask;
  now: Date;
  onStart(): void;
}

/** Explains a task that has no form to fill in: one that is done, skipped or not available yet. */
export function TaskStatusView({ check, task, now, onStart }: TaskStatusViewProps) {
  const { t } = useTranslation();
  const { displayName } = useMembership().member;
  const openTask = useOpenTask();
  const isAvailable = isTaskAvailable(task, now);

  return (
    <Screen header={<CheckHeader check={check} now={now} actions={<TaskMenu task={task} />} />}>
      <ScrollContent>
        <RefusedItemNotice item={task.outboxItem} />
        {task.completedAt ? (
          <EmptyState
            illustration="allDone"
            title={t('tasks.status.doneTitle')}
            message={t('tasks.status.doneMessage', {
              name: task.completedByName ?? displayName,
              time: formatInlineDateTime(task.completedAt, now),
            })}
            action={{ label: t('tasks.status.viewRecord'), onPress: () => openTask(task) }}
          />
        ) : null}
        {task.status === 'skipped' && (
          <EmptyState
            illustration="checks"
            title={t('tasks.status.skippedTitle')}
            message={t('tasks.status.skippedMessage', {
              name: task.skippedByName ?? displayName,
              reason: task.skipReason ?? '',
            })}
            action={
              isAvailable ? { label: t('tasks.status.doAnyway'), onPress: onStart } : undefined
            }
          />
        )}
        {isTaskOpen(task) && !isAvailable && (
          <>
            <Notice
              icon="clock-outline"
              title={t('tasks.status.unavailableTitle')}
              message={t('tasks.status.unavailableMessage', {
                time: formatAvailableTime(task.availableAt, now),
              })}
            />
            <SectionHeading title={t('tasks.status.checklist')} />
            <RowGroup>
              {check.items.map(item => {
                const range = formatRange(item);
                const subtitle = range && t('checks.range.expected', { range });
                return (
                  <ListRow
                    key={item.id}
                    title={item.label}
                    subtitle={subtitle}
                    leading={<IconTile icon={ITEM_KIND_ICONS[item.kind]} />}
                  />
                );
              })}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
