import type { TaskCounts } from '../../../utils/tasks';
import { ProgressBar } from '../../common/ProgressBar';
import { formatProgress } from './taskText';

/** Fills as tasks are done or skipped, so it is full when nothing is left to do. */
export function TaskProgressBar({ counts }: { counts: TaskCounts }) {
  const closedCount = counts.doneCount + counts.skippedCount;
  const fraction = closedCount / Math.max(1, closedCount + counts.openCount);
  return <ProgressBar fraction={fraction} label={formatProgress(counts)} />;
}
