import { formatParkTime } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import { INCIDENT_TYPE_NAMES, SEVERITY_NAMES } from '../incidents/labels.js';
import type { Incident } from '../incidents/schemas.js';
import { listIncidents } from '../incidents/service.js';
import { formatEnumValue } from '../reports/formatting.js';
import { getRangeInstants } from '../reports/scope.js';
import {
  BATCH_SIZE,
  type Columns,
  defineDataset,
  type ExportScope,
  formatYesNo,
  readByKeyset,
} from './dataset.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const formatCsvTime = (instant: Date) => formatParkTime(instant, 'yyyy-MM-dd HH:mm');

const COLUMNS: Columns<Incident> = {
  Park: incident => incident.parkName,
  Happened: incident => formatCsvTime(incident.occurredAt),
  Type: incident => INCIDENT_TYPE_NAMES[incident.type],
  Severity: incident => SEVERITY_NAMES[incident.severity],
  Status: incident => formatEnumValue(incident.status),
  Location: incident => incident.location,
  Description: incident => incident.description,
  'People involved': incident => (incident.isRedacted ? 'Withheld' : incident.people),
  'Immediate actions': incident => incident.actions,
  'RIDDOR reportable': incident => formatYesNo(incident.riddor),
  'RIDDOR due': incident => incident.riddorDueOn,
  'RIDDOR reported': incident => incident.riddorReportedOn,
  'RIDDOR reference': incident => incident.riddorReference,
  'Closure note': incident => incident.closureNote,
  Reported: incident => formatCsvTime(incident.createdAt),
  'Reported by': incident => incident.reportedByName,
  'Incident reference': incident => incident.id,
};

/** Pages through the incident list, newest first, so its access and redaction rules apply. */
function readIncidents(context: ActorContext, scope: ExportScope) {
  const { startsAt, endsAt } = getRangeInstants(scope);
  const firstCursor = endsAt && { sortKey: endsAt, id: NIL_UUID };
  return readByKeyset<Incident>(async lastRow => {
    const { items } = await listIncidents(context, {
      parkId: scope.parkId,
      cursor: lastRow ? { sortKey: lastRow.occurredAt, id: lastRow.id } : firstCursor,
      limit: BATCH_SIZE,
    });
    return items.filter(incident => !startsAt || incident.occurredAt >= startsAt);
  });
}

export const incidentDataset = defineDataset('incidents', COLUMNS, readIncidents);
