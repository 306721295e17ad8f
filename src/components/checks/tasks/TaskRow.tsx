import { memo } from 'react';
import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { ListRow } from '../../common/ListRow';
import { ModuleIllustration } from '../../illustrations/ModuleIllustration';
import { renderTaskBadge } from './renderTaskBadge';
import { useOpenTask } from './useOpenTask';
import { type TaskRowOptions, useTaskSubtitle } from './useTaskSubtitle';

interface TaskRowProps extends TaskRowOptions {
  task: LocalTask;
  /** Defaults to the task's title. */
  title?: string;
  /** Defaults to opening the task. */
  onPress?(): void;
}

export const TaskRow = memo(({ task, title = task.title, onPress, ...options }: TaskRowProps) => {
  const openTask = useOpenTask();
  const subtitle = useTaskSubtitle(task, options);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<ModuleIllustration moduleKey={task.moduleKey} size={44} />}
      badge={renderTaskBadge(task, options.now)}
      onPress={onPress ?? (() => openTask(task))}
    />
  );
});
