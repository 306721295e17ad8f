/** Every scored task has exactly one of these. `filter` selects its tasks in the task list. */
export const SCORED_OUTCOMES = [
  {
    filter: 'onTime',
    countField: 'onTimeCount',
    icon: 'check',
    tone: 'success',
    barColor: 'score-high',
  },
  {
    filter: 'late',
    countField: 'lateCount',
    icon: 'clock-check-outline',
    tone: 'warning',
    barColor: 'score-medium',
  },
  {
    filter: 'missed',
    countField: 'overdueCount',
    icon: 'clock-alert-outline',
    tone: 'danger',
    barColor: 'score-low',
  },
  {
    filter: 'skipped',
    countField: 'skippedCount',
    icon: 'debug-step-over',
    tone: 'neutral',
    barColor: 'border-input',
  },
] as const;

/** A failed task is also on time or late. */
export const OUTCOMES = [
  ...SCORED_OUTCOMES,
  { filter: 'failed', countField: 'failedCount', icon: 'alert-circle-outline', tone: 'danger' },
] as const;

export type OutcomeFilter = (typeof OUTCOMES)[number]['filter'];
