import { COMPLIANCE_WINDOW_DAYS } from '../compliance/window.js';
import type { TaskFilter } from './schemas.js';

/** $1 is the current time. */
export const STATUS_CONDITIONS = {
  open: `status = 'open' AND due_at >= $1`,
  overdue: `status = 'open' AND due_at < $1`,
  done: `status = 'done'`,
  skipped: `status = 'skipped'`,
};

interface FilterDefinition {
  condition: string;
  /** The number of matching tasks in a row of list_combined_task_counts. */
  rollupCount: string;
  /** Limits the list to tasks due in this many park days, ending today. */
  dayCount?: number;
  direction: 'ASC' | 'DESC';
}

function defineComplianceFilter(condition: string, rollupCount: string): FilterDefinition {
  return { condition, rollupCount, dayCount: COMPLIANCE_WINDOW_DAYS, direction: 'DESC' };
}

const ALL_TASKS: FilterDefinition = {
  condition: 'true',
  rollupCount: 'open_count + done_count + skipped_count',
  direction: 'ASC',
};

export const FILTERS: Record<TaskFilter | 'all', FilterDefinition> = {
  all: ALL_TASKS,
  today: { ...ALL_TASKS, dayCount: 1 },
  dueToday: {
    condition: STATUS_CONDITIONS.open,
    rollupCount: 'open_count - overdue_count',
    dayCount: 1,
    direction: 'ASC',
  },
  overdue: {
    condition: STATUS_CONDITIONS.overdue,
    rollupCount: 'overdue_count',
    direction: 'DESC',
  },
  onTime: defineComplianceFilter(
    `status = 'done' AND completed_at <= due_at`,
    'done_count - late_count',
  ),
  late: defineComplianceFilter(`status = 'done' AND completed_at > due_at`, 'late_count'),
  missed: defineComplianceFilter(STATUS_CONDITIONS.overdue, 'overdue_count'),
  skipped: defineComplianceFilter(STATUS_CONDITIONS.skipped, 'skipped_count'),
  failed: defineComplianceFilter(`status = 'done' AND has_failed`, 'failed_count'),
};
