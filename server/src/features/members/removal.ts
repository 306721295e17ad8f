import type { ActorContext } from '../auth/actor.js';
import { deleteUserSessions } from '../auth/queries.js';
import { deleteOwnTrainingReminders } from '../notifications/expiryQueries.js';
import { markOrganisationClosed } from '../organisations/queries.js';
import { deactivatePark } from '../parks/service.js';
import { unassignOpenWork } from './assignees.js';
import { countOtherMembers, markAllMembersRemoved, updateMember } from './queries.js';
import type { Member } from './schemas.js';
import { createLastAdminError, lockMemberAsAdmin, lockTeam, recordMemberEvent } from './service.js';

/** Withdraws pending invitations, and deletes the parks so that their tasks and reminders stop. */
async function closeOrganisation(context: ActorContext) {
  const { db, actor, now } = context;
  await markOrganisationClosed(db, actor.orgId, now);
  await markAllMembersRemoved(db, actor.orgId);
  for (const parkId of actor.parkIds) {
    await deactivatePark(context, parkId);
  }
}

/** The caller holds the team lock, and `member` is either the actor or removed by an admin. */
async function endActiveMembership(context: ActorContext, member: Member) {
  const { db, actor } = context;
  const { memberCount, adminCount } = await countOtherMembers(db, member);
  if (memberCount > 0 && adminCount === 0) {
    throw createLastAdminError();
  }
  await updateMember(db, { ...member, status: 'removed' });
  await unassignOpenWork(db, member.id, actor.parkIds);
  await deleteOwnTrainingReminders(db, member.userId);
  if (memberCount === 0) {
    await closeOrganisation(context);
  }
}

export async function removeMember(context: ActorContext, memberId: string) {
  const member = await lockMemberAsAdmin(context, memberId);
  if (member.status === 'invited') {
    // The invitee may be active in another organisation, so their sessions are kept.
    await updateMember(context.db, { ...member, status: 'removed' });
    await recordMemberEvent(context, 'removed', member, 'Withdrew the invitation.');
    return;
  }
  await endActiveMembership(context, member);
  await deleteUserSessions(context.db, member.userId);
  await recordMemberEvent(context, 'removed', member);
}

/** The user stays signed in, and can then create or join another organisation. */
export async function leaveOrganisation(context: ActorContext) {
  const member = await lockTeam(context);
  await endActiveMembership(context, member);
  await recordMemberEvent(context, 'left', member);
}
