import { type Database, queryRow, queryRows } from '../../db/query.js';
import { addHeading, addParagraph, addTiles } from '../../pdf/blocks.js';
import type { PageLayout } from '../../pdf/PageLayout.js';
import { addFacts, addTable, type Cell } from '../../pdf/table.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { formatCalendarDate, formatDateAtTime } from '../../utils/time.js';
import { requireManager } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { requireIncident, toIncident } from '../incidents/access.js';
import { getIncidentLabel, INCIDENT_TYPE_NAMES, SEVERITY_NAMES } from '../incidents/labels.js';
import type { Incident, IncidentEvent } from '../incidents/schemas.js';
import { formatEnumValue } from './formatting.js';
import { describeJobOutcome, type JobOutcome, SELECT_JOB_OUTCOMES } from './jobOutcomes.js';
import { addPhotos } from './photos.js';
import type { Report } from './sendReport.js';

const SEVERITY_TONES = { low: 'neutral', medium: 'warning', high: 'danger' } as const;
const STATUS_TONES = { open: 'warning', investigating: 'primary', closed: 'success' } as const;

interface TimelineEntry extends Omit<IncidentEvent, 'kind'> {
  kind: IncidentEvent['kind'] | 'reported' | 'comment' | 'edited_comment' | 'deleted_comment';
}

const TIMELINE_TITLES: Record<TimelineEntry['kind'], string> = {
  reported: 'Reported',
  open: 'Marked as open',
  investigating: 'Investigation started',
  closed: 'Closed',
  reopened: 'Reopened',
  edited: 'Edited',
  riddor_reported: 'RIDDOR report',
  comment: 'Comment',
  edited_comment: 'Comment (edited)',
  deleted_comment: 'Comment (deleted)',
};

function listTimeline(db: Database, incidentId: string) {
  return queryRows<TimelineEntry>(
    db,
    `SELECT 0 AS id, 'reported' AS kind, NULL AS note, reported_by_name AS actor_name, created_at
     FROM incidents WHERE id = $1
     UNION ALL
     SELECT id, kind, note, actor_name, created_at FROM incident_events WHERE incident_id = $1
     UNION ALL
     SELECT sequence_number,
       CASE WHEN deleted_at IS NOT NULL THEN 'deleted_comment'
         WHEN edited_at IS NOT NULL THEN 'edited_comment' ELSE 'comment' END,
       CASE WHEN deleted_at IS NULL THEN body END, author_name, created_at
     FROM comments WHERE parent_id = $1
     ORDER BY created_at, id`,
    [incidentId],
  );
}

function describeRiddor({ riddorDueOn, riddorReportedOn, riddorReference }: Incident): Cell | null {
  if (riddorDueOn) {
    const text = `No report recorded. Due by ${formatCalendarDate(riddorDueOn)}.`;
    return { text, tone: 'danger', isBold: true };
  }
  return (
    riddorReportedOn &&
    `Reported on ${formatCalendarDate(riddorReportedOn)}, reference ${riddorReference}`
  );
}

async function addDetails(layout: PageLayout, incident: Incident): Promise<void> {
  const { severity, status, riddor } = incident;
  addTiles(layout, [
    { label: 'Severity', value: SEVERITY_NAMES[severity], tone: SEVERITY_TONES[severity] },
    { label: 'Status', value: formatEnumValue(status), tone: STATUS_TONES[status] },
    {
      label: 'RIDDOR',
      value: riddor ? 'Reportable' : 'Not flagged',
      tone: riddor ? 'danger' : 'neutral',
    },
  ]);
  await addFacts(layout, [
    ['Type', INCIDENT_TYPE_NAMES[incident.type]],
    ['Happened', formatDateAtTime(incident.occurredAt)],
    ['Location', incident.location || 'Not recorded'],
    ['Reported', `${formatDateAtTime(incident.createdAt)} by ${incident.reportedByName}`],
    ['RIDDOR report', describeRiddor(incident)],
  ]);
  const sections = {
    'What happened': incident.description,
    'People involved': incident.people || 'None recorded.',
    'Immediate actions': incident.actions || 'None recorded.',
    'Closure note': incident.closureNote,
  };
  for (const [heading, text] of Object.entries(sections)) {
    if (text) {
      addHeading(layout, heading);
      addParagraph(layout, text);
      await layout.yieldToEventLoop();
    }
  }
}

async function addHistory(layout: PageLayout, db: Database, incidentId: string): Promise<void> {
  const { jobs } = await queryRow<{ jobs: JobOutcome[] | null }>(
    db,
    `${SELECT_JOB_OUTCOMES} WHERE source_incident_id = $1`,
    [incidentId],
  );
  if (jobs) {
    addHeading(layout, 'Follow-up jobs');
    await addTable(layout, {
      columns: [{ title: '' }],
      items: jobs,
      toRow: job => ({ cells: [describeJobOutcome(job)] }),
    });
  }
  addHeading(layout, 'Timeline');
  await addTable(layout, {
    columns: [
      { title: 'When', width: 104 },
      { title: 'Who', width: 90 },
      { title: 'What', width: 100 },
      { title: 'Detail' },
    ],
    items: await listTimeline(db, incidentId),
    toRow: ({ createdAt, actorName, kind, note }) => ({
      cells: [
        formatDateAtTime(createdAt),
        actorName,
        { text: TIMELINE_TITLES[kind], isBold: true },
        note ?? '',
      ],
    }),
  });
}

export async function prepareIncidentReport(
  context: ActorContext,
  fileStorage: FileStorage,
  incidentId: string,
): Promise<Report> {
  const incident = toIncident(context.actor, await requireIncident(context, incidentId));
  requireManager(context.actor);
  const title = getIncidentLabel(incident);
  return {
    kind: 'Incident report',
    title,
    subtitle: formatDateAtTime(incident.occurredAt),
    parkId: incident.parkId,
    size: 'small',
    auditEvent: { entityType: 'incident', entityId: incidentId, entityLabel: title },
    async addContent(layout) {
      await addDetails(layout, incident);
      await addHistory(layout, context.db, incidentId);
      await addPhotos(layout, fileStorage, incident.photoIds);
    },
  };
}
