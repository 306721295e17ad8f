import { t } from '../../../i18n';
import type { TaskCounts } from '../../../utils/tasks';
import { joinDetails, NO_BREAK_SPACE } from '../../../utils/text';
import { countDaysBetween, formatRelativeDateTime, formatTime } from '../../../utils/time';

/** "today 12:00" or "Wed 14 Jul 12:00", for use inside a phrase. */
export function formatInlineDateTime(instant: string, now: Date): string {
  const text = formatRelativeDateTime(instant, now);
  return Math.abs(countDaysBetween(now, instant)) <= 1 ? text.toLowerCase() : text;
}

/** Like formatInlineDateTime, but leaves out "today". */
export function formatShortDateTime(instant: string, now: Date): string {
  return countDaysBetween(now, instant) === 0
    ? formatTime(instant)
    : formatInlineDateTime(instant, now);
}

/** Like formatInlineDateTime, but omits the time if `availableAt` is midnight. */
export function formatAvailableTime(availableAt: string, now: Date): string {
  return formatInlineDateTime(availableAt, now).replace(/,? 00:00$/, '');
}

/** "Due today 12:00", with no line break before the time. */
export function formatDueTime(dueAt: string, now: Date): string {
  const time = formatInlineDateTime(dueAt, now).replace(/ (?=\S+$)/, NO_BREAK_SPACE);
  return t('tasks.due', { time });
}

/** "18 of 32 checks done · 1 skipped", or "18 of 32 done · 1 skipped" for a round. */
export function formatProgress(
  { openCount, doneCount, skippedCount }: TaskCounts,
  variant: 'done' | 'round' = 'done',
): string {
  return joinDetails(
    t(`tasks.progress.${variant}`, { doneCount, count: openCount + doneCount + skippedCount }),
    skippedCount > 0 && t('tasks.progress.skipped', { count: skippedCount }),
  );
}
