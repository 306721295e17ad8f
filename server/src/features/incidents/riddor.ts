import { createFieldError } from '../../http/errors.js';
import { addCalendarDays, getParkDate } from '../../utils/time.js';
import type { IncidentRow } from './schemas.js';

// RIDDOR 2013, Schedule 1. Both periods run from the day of the incident.
const REPORTING_PERIOD_DAYS = 10;
const OVER_SEVEN_DAY_REPORTING_PERIOD_DAYS = 15;

/** Returns the last day to report `incident`, or null if no report is outstanding. */
export function getRiddorDueDate(incident: IncidentRow): string | null {
  if (!incident.riddor || incident.riddorReportedOn) {
    return null;
  }
  return addCalendarDays(
    getParkDate(incident.occurredAt),
    incident.isOverSevenDayInjury ? OVER_SEVEN_DAY_REPORTING_PERIOD_DAYS : REPORTING_PERIOD_DAYS,
  );
}

/** Throws a 422 unless the recorded date and reference are both absent, or complete and possible. */
export function validateRiddorReport(incident: IncidentRow, now: Date): void {
  const { riddorReportedOn, riddorReference } = incident;
  if (!riddorReportedOn && !riddorReference) {
    return;
  }
  if (!incident.riddor) {
    throw createFieldError('riddor', 'An incident with a RIDDOR report must be marked reportable.');
  }
  if (!riddorReportedOn) {
    throw createFieldError('riddorReportedOn', 'Enter the date it was reported.');
  }
  if (!riddorReference) {
    throw createFieldError('riddorReference', 'Enter the reference.');
  }
  if (riddorReportedOn < getParkDate(incident.occurredAt) || riddorReportedOn > getParkDate(now)) {
    throw createFieldError(
      'riddorReportedOn',
      'The date reported must be between the incident and today.',
    );
  }
}
