import { recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import { addMemberPark } from '../members/queries.js';
import { MODULE_KEYS } from '../modules/moduleKeys.js';
import { insertPark } from './queries.js';
import type { CreateParkBody, Park } from './schemas.js';

export async function createPark(context: ActorContext, body: CreateParkBody): Promise<Park> {
  const { db, actor, now } = context;
  const park = await insertPark(db, {
    ...body,
    orgId: actor.orgId,
    enabledModules: MODULE_KEYS,
    createdAt: now,
  });
  // An admin can access every park; `parkIds` decides whose reminders they receive.
  await addMemberPark(db, actor.memberId, park.id);
  await recordAuditEvent(context, {
    action: 'created',
    entityType: 'park',
    entityId: park.id,
    entityLabel: park.name,
    parkId: park.id,
  });
  return park;
}
