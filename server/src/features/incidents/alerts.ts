import type { MailMessage } from '../../mail/message.js';
import { enqueueMail } from '../../mail/queue.js';
import { formatCalendarDate, formatParkTime } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import { listParkManagerEmails } from '../notifications/recipients.js';
import { notifyOtherManagers } from '../notifications/service.js';
import { INCIDENT_TYPE_NAMES, SEVERITY_NAMES } from './labels.js';
import { getRiddorDueDate } from './riddor.js';
import type { IncidentRow } from './schemas.js';

/** Omits every free-text field, because any of them may identify a person. */
function buildIncidentMail(incident: IncidentRow): Omit<MailMessage, 'to'> {
  const category = incident.riddor ? 'RIDDOR-reportable' : 'High-severity';
  const subject = `${category} incident at ${incident.parkName}`;
  const facts = [
    `Type: ${INCIDENT_TYPE_NAMES[incident.type]}`,
    `Severity: ${SEVERITY_NAMES[incident.severity]}`,
    `When: ${formatParkTime(incident.occurredAt, 'd MMM yyyy, HH:mm')}`,
  ];
  const paragraphs = ['Open Incidents in Pitchwarden to read the full report.'];
  const riddorDueOn = getRiddorDueDate(incident);
  if (riddorDueOn) {
    facts.push(`RIDDOR report due by: ${formatCalendarDate(riddorDueOn)}`);
    paragraphs.push(
      'Pitchwarden doesn’t file the RIDDOR report for you. Most reportable incidents must also be notified without delay. The rules in Northern Ireland differ.',
    );
  }
  return {
    subject,
    heading: subject,
    blocks: [
      { kind: 'list', items: facts },
      ...paragraphs.map(text => ({ kind: 'paragraph' as const, text })),
    ],
  };
}

/** True if an edit raised the severity to high or set the RIDDOR flag. */
export function isEscalation(before: IncidentRow, after: IncidentRow): boolean {
  return (
    (after.riddor && !before.riddor) || (after.severity === 'high' && before.severity !== 'high')
  );
}

/** Notifies the park's managers, and e-mails them about a high-severity or RIDDOR incident. */
export async function alertManagers(context: ActorContext, incident: IncidentRow) {
  const { db } = context;
  const { id, parkId, severity, riddor } = incident;
  await notifyOtherManagers(context, {
    kind: 'incident',
    targetType: 'incident',
    targetId: id,
    parkId,
    moduleKey: 'incidents',
    title: `${INCIDENT_TYPE_NAMES[incident.type]} reported at ${incident.parkName}`,
    body: [`${SEVERITY_NAMES[severity]} severity`, riddor && 'RIDDOR', incident.location]
      .filter(Boolean)
      .join(' · '),
    deduplicationKey: `incident:${id}:${severity}:${riddor}`,
  });
  if (severity === 'high' || riddor) {
    const mail = buildIncidentMail(incident);
    for (const email of await listParkManagerEmails(db, parkId)) {
      await enqueueMail(db, { ...mail, to: email });
    }
  }
}
