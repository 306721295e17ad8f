import type { Database } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import { recordAuditEvent } from '../audit/events.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { lockUser } from '../auth/queries.js';
import { acceptPendingInvitation, findActiveMember, insertMember } from '../members/queries.js';
import { createPark } from '../parks/service.js';
import { insertOrganisation, lockOrganisation, updateOrganisationName } from './queries.js';
import type { CreateOrganisationBody } from './schemas.js';

/** Creates the organisation and its first park, with `userId` as the admin. */
export async function createOrganisation(
  db: Database,
  userId: string,
  body: CreateOrganisationBody,
  now: Date,
) {
  await lockUser(db, userId);
  // A concurrent request may be accepting the same invitation; this waits for its outcome.
  await acceptPendingInvitation(db, userId);
  if (await findActiveMember(db, userId)) {
    throw new ApiError('conflict', 'You already belong to an organisation.');
  }
  const organisation = await insertOrganisation(db, body.name, now);
  const admin: Omit<Actor, 'memberId'> = {
    userId,
    orgId: organisation.id,
    displayName: body.displayName,
    role: 'admin',
    parkIds: [],
  };
  const memberId = await insertMember(db, { ...admin, status: 'active' }, now);
  const context = { db, actor: { ...admin, memberId }, now };
  await recordAuditEvent(context, {
    action: 'created',
    entityType: 'organisation',
    entityId: organisation.id,
    entityLabel: organisation.name,
    parkId: null,
  });
  return { ...organisation, parks: [await createPark(context, body.park)] };
}

export async function renameOrganisation(context: ActorContext, name: string) {
  const organisation = await lockOrganisation(context.db, context.actor.orgId);
  if (name !== organisation.name) {
    await updateOrganisationName(context.db, organisation.id, name);
    await recordAuditEvent(context, {
      action: 'updated',
      entityType: 'organisation',
      entityId: organisation.id,
      entityLabel: name,
      parkId: null,
      detail: `Renamed from ${organisation.name}.`,
    });
  }
  return { ...organisation, name };
}
