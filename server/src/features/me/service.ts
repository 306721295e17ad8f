import type { Database } from '../../db/query.js';
import type { Actor, Session } from '../auth/actor.js';
import { findSession } from '../auth/queries.js';
import { acceptPendingInvitation, findActiveMember } from '../members/queries.js';
import { getOrganisation } from '../organisations/queries.js';
import { listParks } from '../parks/queries.js';
import type { Me } from './schemas.js';

/** Covers a user who was invited while signed in, or who has just left another organisation. */
async function joinInvitingOrganisation(db: Database, session: Session): Promise<Actor | null> {
  await acceptPendingInvitation(db, session.userId);
  return (await findSession(db, session.tokenHash))?.actor ?? null;
}

export async function getMe(db: Database, session: Session): Promise<Me> {
  const { userId, email } = session;
  const actor = session.actor ?? (await joinInvitingOrganisation(db, session));
  if (!actor) {
    return { userId, email, member: null, organisation: null, parks: [] };
  }
  return {
    userId,
    email,
    member: (await findActiveMember(db, userId)) ?? null,
    organisation: await getOrganisation(db, actor.orgId),
    parks: await listParks(db, actor.parkIds),
  };
}
