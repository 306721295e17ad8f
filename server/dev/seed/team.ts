import { subDays } from 'date-fns';
import { inviteMember } from '../../src/features/members/invitations.js';
import { insertMember } from '../../src/features/members/queries.js';
import { removeMember } from '../../src/features/members/removal.js';
import { upsertUser } from '../../src/features/auth/queries.js';
import type { SeedContext } from './context.js';

/** Adds a seasonal worker who has been removed, and a pending invitation. */
export async function seedTeam({ db, now, parks, actors: { admin } }: SeedContext): Promise<void> {
  const joinedAt = parks.birch.createdAt;
  const seasonalMemberId = await insertMember(
    db,
    {
      orgId: admin.orgId,
      userId: await upsertUser(db, 'megan@westcoast.example', joinedAt),
      displayName: 'Megan Ashworth',
      role: 'staff',
      parkIds: [parks.birch.id],
      status: 'active',
    },
    joinedAt,
  );
  await removeMember({ db, actor: admin, now: subDays(now, 19) }, seasonalMemberId);

  await inviteMember(
    { db, actor: admin, now: subDays(now, 2) },
    {
      email: 'kofi@westcoast.example',
      displayName: 'Kofi Mensah',
      role: 'staff',
      parkIds: [parks.gull.id],
    },
  );
}
