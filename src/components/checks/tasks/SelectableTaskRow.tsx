import type { LocalTask } from '../../../sync/parkWork/localTasks';
import { OptionRow } from '../../common/OptionRow';
import { ModuleIllustration } from '../../illustrations/ModuleIllustration';
import { type TaskRowOptions, useTaskSubtitle } from './useTaskSubtitle';

interface SelectableTaskRowProps extends TaskRowOptions {
  task: LocalTask;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableTaskRow({
  task,
  isSelected,
  onPress,
  ...options
}: SelectableTaskRowProps) {
  const option = {
    label: task.title,
    description: useTaskSubtitle(task, options),
    leading: <ModuleIllustration moduleKey={task.moduleKey} size={44} />,
  };
  return <OptionRow role="checkbox" option={option} isSelected={isSelected} onPress={onPress} />;
}
