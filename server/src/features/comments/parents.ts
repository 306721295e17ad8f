import type { ActorContext } from '../auth/actor.js';
import { requireIncident, requireWritableIncident } from '../incidents/access.js';
import { getIncidentLabel } from '../incidents/labels.js';
import { requireJob } from '../maintenanceJobs/service.js';
import type { ModuleKey } from '../modules/moduleKeys.js';
import type { ParentReference } from './schemas.js';

/** The job or incident that a thread belongs to. */
export interface CommentParent {
  parkId: string;
  moduleKey: ModuleKey;
  label: string;
}

export async function requireReadableParent(
  context: ActorContext,
  { parentType, parentId }: ParentReference,
): Promise<void> {
  await (parentType === 'job' ? requireJob(context, parentId) : requireIncident(context, parentId));
}

/** Locks the parent, so that it cannot be closed or deleted while its thread changes. */
export async function requireWritableParent(
  context: ActorContext,
  { parentType, parentId }: ParentReference,
): Promise<CommentParent> {
  if (parentType === 'job') {
    const { parkId, moduleKey, title } = await requireJob(context, parentId, { shouldLock: true });
    return { parkId, moduleKey, label: title };
  }
  const incident = await requireIncident(context, parentId, { shouldLock: true });
  requireWritableIncident(context.actor, incident);
  return { parkId: incident.parkId, moduleKey: 'incidents', label: getIncidentLabel(incident) };
}
