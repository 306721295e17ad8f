import { createFieldError } from '../../http/errors.js';
import { requireCreatorOrManager, requireManager } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { requireIncident, requireWritableIncident, toIncident } from './access.js';
import { alertManagers, isEscalation } from './alerts.js';
import { recordIncidentChanges } from './history.js';
import { saveIncident } from './queries.js';
import { validateRiddorReport } from './riddor.js';
import {
  type Incident,
  type IncidentRow,
  reportFieldsSchema,
  type UpdateIncidentBody,
} from './schemas.js';
import { validateOccurredAt } from './service.js';

function authorizeUpdate(actor: Actor, incident: IncidentRow, body: UpdateIncidentBody): void {
  if (Object.keys(body).every(fieldName => fieldName in reportFieldsSchema.shape)) {
    requireCreatorOrManager(actor, incident.reportedBy);
  } else {
    requireManager(actor);
  }
}

/** Returns `incident` reopened if `body` asks for that. The timeline keeps its closure note. */
function applyReopening(incident: IncidentRow, body: UpdateIncidentBody): IncidentRow {
  if (incident.status !== 'closed' || !body.status || body.status === 'closed') {
    return incident;
  }
  if (!body.reopenReason) {
    throw createFieldError('reopenReason', 'Say why you’re reopening this incident.');
  }
  return { ...incident, status: body.status, closureNote: null };
}

export async function updateIncident(
  context: ActorContext,
  incidentId: string,
  body: UpdateIncidentBody,
): Promise<Incident> {
  const { db, actor, now } = context;
  const before = await requireIncident(context, incidentId, { shouldLock: true });
  authorizeUpdate(actor, before, body);
  const current = applyReopening(before, body);
  requireWritableIncident(actor, current);

  const isClosing = body.status === 'closed';
  const after = { ...current, ...body, wasEverClosed: before.wasEverClosed || isClosing };
  if (isClosing && !after.closureNote) {
    throw createFieldError('closureNote', 'Add a closure note.');
  }
  validateOccurredAt(after.occurredAt, now);
  validateRiddorReport(after, now);

  const fileOwner = { type: 'incident' as const, id: incidentId, parkId: before.parkId };
  await attachFiles(context, fileOwner, body.photoIds ?? []);
  await saveIncident(db, after);
  await recordIncidentChanges(context, before, after, body.reopenReason);
  if (isEscalation(before, after)) {
    await alertManagers(context, after);
  }
  return toIncident(actor, after);
}
