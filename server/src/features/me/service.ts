import type { Database } from '../../db/query.js';
import type { Actor, ActorContext, Session } from '../auth/actor.js';
import { deleteUserSessions, findSession } from '../auth/queries.js';
import { acceptPendingInvitation } from '../members/queries.js';
import { leaveOrganisation } from '../members/removal.js';
import { lockTeam, saveMemberChanges } from '../members/service.js';
import { listParks } from '../parks/queries.js';
import { eraseUser, getPreferences, getProfile, updatePreferences } from './queries.js';
import type { Me, UpdateMeBody } from './schemas.js';

/** Covers a user who was invited while signed in, or who has just left another organisation. */
async function joinInvitingOrganisation(db: Database, session: Session): Promise<Actor | null> {
  await acceptPendingInvitation(db, session.userId);
  return (await findSession(db, session.tokenHash))?.actor ?? null;
}

export async function getMe(db: Database, session: Session): Promise<Me> {
  const { userId, email } = session;
  const actor = session.actor ?? (await joinInvitingOrganisation(db, session));
  if (!actor) {
    const preferences = await getPreferences(db, userId);
    return { userId, email, ...preferences, member: null, organisation: null, parks: [] };
  }
  const { wantsSummaryEmail, organisationName, organisationCreatedAt, ...member } =
    await getProfile(db, actor.memberId);
  return {
    userId,
    email,
    wantsSummaryEmail,
    member,
    organisation: { id: actor.orgId, name: organisationName, createdAt: organisationCreatedAt },
    parks: await listParks(db, actor.parkIds),
  };
}

export async function editMe(context: ActorContext, body: UpdateMeBody) {
  const { wantsSummaryEmail, ...memberChanges } = body;
  const member = await lockTeam(context);
  await saveMemberChanges(context, member, { ...member, ...memberChanges });
  if (wantsSummaryEmail !== undefined) {
    await updatePreferences(context.db, member.userId, { wantsSummaryEmail });
  }
}

export async function deleteAccount(db: Database, { actor, userId, email }: Session, now: Date) {
  if (actor) {
    await leaveOrganisation({ db, actor, now });
  }
  await eraseUser(db, userId, email);
  await deleteUserSessions(db, userId);
}
