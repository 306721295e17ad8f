import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireAdmin } from '../auth/access.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { lockOrganisation } from '../organisations/queries.js';
import { unassignOpenWork } from './assignees.js';
import { countOtherMembers, findMember, lockMember, updateMember } from './queries.js';
import type { Member, UpdateMemberBody } from './schemas.js';

export function recordMemberEvent(
  context: ActorContext,
  action: AuditEventInput['action'],
  member: Member,
  detail?: string,
) {
  // Audit events are immutable, so they never hold an e-mail address, which must stay erasable.
  return recordAuditEvent(context, {
    action,
    entityType: 'member',
    entityId: member.id,
    entityLabel: member.displayName,
    parkId: null,
    detail,
  });
}

function canAccessPark(member: Member, parkId: string): boolean {
  return member.role === 'admin' || member.parkIds.includes(parkId);
}

/** An admin sees everyone. Others see themselves, admins and the active members of their parks. */
function isVisibleTo(actor: Actor, member: Member): boolean {
  if (actor.role === 'admin' || member.id === actor.memberId) {
    return true;
  }
  const sharesPark = member.parkIds.some(parkId => actor.parkIds.includes(parkId));
  return member.status === 'active' && (member.role === 'admin' || sharesPark);
}

export function omitInaccessibleParks(actor: Actor, member: Member): Member {
  return { ...member, parkIds: member.parkIds.filter(parkId => actor.parkIds.includes(parkId)) };
}

export async function getVisibleMember({ db, actor }: ActorContext, memberId: string) {
  const member = await findMember(db, actor.orgId, memberId);
  if (!member || !isVisibleTo(actor, member)) {
    throw createNotFoundError('team member');
  }
  return omitInaccessibleParks(actor, member);
}

/**
 * Serialises changes to the team, and returns the actor's membership as it is under the lock:
 * a concurrent request may have demoted or removed the actor since authentication.
 */
export async function lockTeam({ db, actor }: ActorContext): Promise<Member> {
  await lockOrganisation(db, actor.orgId);
  const member = await lockMember(db, actor.orgId, actor.memberId);
  if (member?.status !== 'active') {
    throw new ApiError('forbidden', 'You no longer belong to this organisation.');
  }
  return member;
}

export async function lockTeamAsAdmin(context: ActorContext): Promise<void> {
  const { role } = await lockTeam(context);
  requireAdmin({ ...context.actor, role });
}

/** Returns the active or invited member whom an admin is about to change. */
export async function lockMemberAsAdmin(context: ActorContext, memberId: string): Promise<Member> {
  await getVisibleMember(context, memberId);
  await lockTeamAsAdmin(context);
  const member = await lockMember(context.db, context.actor.orgId, memberId);
  if (!member || member.status === 'removed') {
    throw new ApiError('not_found', 'This person is no longer on the team.');
  }
  return member;
}

export function requireOwnParks(actor: Actor, parkIds: string[]): void {
  if (!parkIds.every(parkId => actor.parkIds.includes(parkId))) {
    throw createFieldError('parkIds', 'Choose from your organisation’s parks.');
  }
}

export function createLastAdminError(): ApiError {
  return new ApiError(
    'conflict',
    'Your organisation needs an admin. Make someone else an admin first.',
  );
}

function describeMemberChanges(before: Member, after: Member): string | undefined {
  return describeChanges(
    { ...before, parkIds: new Set(before.parkIds) },
    { ...after, parkIds: new Set(after.parkIds) },
    {
      displayName: `name (from ${before.displayName})`,
      role: `role (from ${before.role} to ${after.role})`,
      parkIds: 'parks',
    },
  );
}

/** Stores `after`, with an audit event if its name, role or parks differ from those of `before`. */
export async function saveMemberChanges(context: ActorContext, before: Member, after: Member) {
  await updateMember(context.db, after);
  const detail = describeMemberChanges(before, after);
  if (detail) {
    await recordMemberEvent(context, 'updated', after, detail);
  }
}

export async function editMember(context: ActorContext, memberId: string, body: UpdateMemberBody) {
  const { db, actor } = context;
  const before = await lockMemberAsAdmin(context, memberId);
  const after = { ...before, ...body };
  requireOwnParks(actor, body.parkIds ?? []);
  const isDemotedAdmin = before.role === 'admin' && after.role !== 'admin';
  if (isDemotedAdmin && (await countOtherMembers(db, before)).adminCount === 0) {
    throw createLastAdminError();
  }
  const lostParkIds = actor.parkIds.filter(
    parkId => canAccessPark(before, parkId) && !canAccessPark(after, parkId),
  );
  await saveMemberChanges(context, before, after);
  await unassignOpenWork(db, memberId, lostParkIds);
  return after;
}
