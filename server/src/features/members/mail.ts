import { enqueueMail } from '../../mail/queue.js';
import type { ActorContext, Role } from '../auth/actor.js';
import { getOrganisation } from '../organisations/queries.js';
import type { Member } from './schemas.js';

export const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an admin',
  manager: 'a manager',
  staff: 'a member of staff',
};

export async function enqueueInvitationMail(
  { db, actor }: ActorContext,
  member: Member,
  email: string,
) {
  const organisation = await getOrganisation(db, member.orgId);
  await enqueueMail(db, {
    to: email,
    subject: `You’re invited to join ${organisation.name} on Pitchwarden`,
    heading: `Join ${organisation.name}`,
    blocks: [
      {
        kind: 'paragraph',
        text: `${actor.displayName} has invited you to join ${organisation.name} as ${ROLE_PHRASES[member.role]}. The team uses Pitchwarden for safety checks, incidents and maintenance jobs.`,
      },
      { kind: 'subheading', text: 'How to join' },
      {
        kind: 'list',
        items: [
          'Install the Pitchwarden app on your phone.',
          `Sign in with ${email}.`,
          'Enter the code that we e-mail you. You’ll go straight in.',
        ],
      },
      { kind: 'paragraph', text: 'If you weren’t expecting this, you can ignore this e-mail.' },
    ],
  });
}
