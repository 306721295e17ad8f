import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { MAX_NAME_LENGTH } from '../../http/schemas.js';
import type { Actor, ActorContext } from '../auth/actor.js';
import { upsertUser } from '../auth/queries.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import { enqueueInvitationMail, ROLE_PHRASES } from './mail.js';
import { findMemberByUser, insertMember, updateMember } from './queries.js';
import type { InviteMemberBody, Member } from './schemas.js';
import {
  lockMemberAsAdmin,
  lockTeamAsAdmin,
  recordMemberEvent,
  requireOwnParks,
} from './service.js';

const INVITATIONS_PER_SENDER_PER_HOUR = 300;
const INVITATIONS_PER_RECIPIENT_PER_HOUR = 5;

/** Call outside a transaction, because the rate limiter takes its own connection from the pool. */
export async function consumeInvitationRateLimits(
  dependencies: Dependencies,
  actor: Actor,
  email: string,
) {
  const senderKey = `invitation:${actor.userId}`;
  await consumeRateLimit(dependencies, senderKey, INVITATIONS_PER_SENDER_PER_HOUR);
  await consumeRateLimit(dependencies, `${senderKey}:${email}`, INVITATIONS_PER_RECIPIENT_PER_HOUR);
}

/** "sam.price2@example.com" gives "Sam Price". */
function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const words = localPart.replace(/\+.*/, '').match(/[a-z']+/g) ?? [localPart];
  return words.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

function createDuplicateError({ displayName, status }: Member): ApiError {
  const message =
    status === 'active'
      ? `${displayName} is already on your team.`
      : `${displayName} has already been invited. You can resend the invitation from Team.`;
  return new ApiError('conflict', message, { email: message });
}

/** A removed member keeps their id when invited again, which restores their history. */
export async function inviteMember(context: ActorContext, body: InviteMemberBody): Promise<Member> {
  const { db, actor, now } = context;
  await lockTeamAsAdmin(context);
  requireOwnParks(actor, body.parkIds);
  const userId = await upsertUser(db, body.email, now);
  const existingMember = await findMemberByUser(db, actor.orgId, userId);
  if (existingMember && existingMember.status !== 'removed') {
    throw createDuplicateError(existingMember);
  }
  const invitation = {
    ...body,
    orgId: actor.orgId,
    userId,
    displayName: body.displayName || existingMember?.displayName || deriveDisplayName(body.email),
    status: 'invited' as const,
    isWelcomePending: true,
    invitedAt: now,
  };
  const member = {
    ...invitation,
    id: existingMember?.id ?? (await insertMember(db, invitation, now)),
  };
  await updateMember(db, member);
  await enqueueInvitationMail(context, member, body.email);
  await recordMemberEvent(context, 'invited', member, `Invited as ${ROLE_PHRASES[member.role]}.`);
  return member;
}

/** Returns the address of `member`, or throws a 409 unless their invitation is pending. */
export function requireInvitedEmail({ status, email }: Member): string {
  if (status !== 'invited' || !email) {
    throw new ApiError('conflict', 'This invitation has already been accepted or withdrawn.');
  }
  return email;
}

export async function resendInvitation(context: ActorContext, memberId: string): Promise<Member> {
  const member = { ...(await lockMemberAsAdmin(context, memberId)), invitedAt: context.now };
  await enqueueInvitationMail(context, member, requireInvitedEmail(member));
  await updateMember(context.db, member);
  await recordMemberEvent(context, 'invited', member, 'Sent the invitation again.');
  return member;
}
