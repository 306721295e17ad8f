import type { Database } from '../../src/db/query.js';
import type { Actor, Role } from '../../src/features/auth/actor.js';
import { upsertUser } from '../../src/features/auth/queries.js';
import { insertMember } from '../../src/features/members/queries.js';
import { MODULE_KEYS } from '../../src/features/modules/moduleKeys.js';
import { insertOrganisation } from '../../src/features/organisations/queries.js';
import { insertPark } from '../../src/features/parks/queries.js';

/** Creates Westcoast Holidays with its parks and team. */
export async function seedOrganisation(db: Database, createdAt: Date) {
  const { id: orgId } = await insertOrganisation(db, 'Westcoast Holidays', createdAt);

  const addPark = (name: string, postcode: string) =>
    insertPark(db, { orgId, name, postcode, enabledModules: MODULE_KEYS, createdAt });

  async function addMember(
    localPart: string,
    displayName: string,
    role: Role,
    parks: { id: string }[],
  ): Promise<Actor> {
    const userId = await upsertUser(db, `${localPart}@westcoast.example`, createdAt);
    const member = { orgId, userId, displayName, role, parkIds: parks.map(park => park.id) };
    return {
      ...member,
      memberId: await insertMember(db, { ...member, status: 'active' }, createdAt),
    };
  }

  const birch = await addPark('Birch Park', 'LA23 1LF');
  const gull = await addPark('Gull Point', 'TR8 4AS');
  const heather = await addPark('Heather Glen', 'PH22 1RB');

  return {
    parks: { birch, gull, heather },
    actors: {
      admin: await addMember('admin', 'Ruth Okafor', 'admin', [birch, gull, heather]),
      manager: await addMember('manager', 'Dylan Morgan', 'manager', [birch, gull]),
      staff: await addMember('staff', 'Lena Górska', 'staff', [birch]),
      birchMaintenance: await addMember('tom', 'Tom Braithwaite', 'staff', [birch]),
      gullWarden: await addMember('jowan', 'Jowan Penhale', 'staff', [gull]),
      gullLifeguard: await addMember('priya', 'Priya Nair', 'staff', [gull]),
      heatherManager: await addMember('isla', 'Isla MacLeod', 'manager', [heather]),
      heatherWarden: await addMember('callum', 'Callum Reid', 'staff', [heather]),
    },
  };
}
