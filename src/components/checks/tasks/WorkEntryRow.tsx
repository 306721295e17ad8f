import { OnDemandRow } from './OnDemandRow';
import { RoundRow } from './RoundRow';
import { TaskRow } from './TaskRow';
import type { WorkEntry } from './taskSections';
import type { TaskRowOptions } from './useTaskSubtitle';

export function WorkEntryRow({ entry, ...options }: TaskRowOptions & { entry: WorkEntry }) {
  if ('template' in entry) {
    return <OnDemandRow entry={entry} />;
  }
  return entry.tasks.length > 1 ? (
    <RoundRow entry={entry} {...options} />
  ) : (
    <TaskRow task={entry.task} {...options} />
  );
}
