import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { Actor } from './actor.js';

// Check visibility (404) before role (403), so that a refusal never reveals that a record exists.

/** True for managers and admins. */
export function isManager(actor: Actor): boolean {
  return actor.role !== 'staff';
}

export function requirePark(actor: Actor, parkId: string): void {
  if (!actor.parkIds.includes(parkId)) {
    throw createNotFoundError('park');
  }
}

/** Returns `record` if it exists in a park that `actor` can access. */
export function requireVisible<ParkRecord extends { parkId: string }>(
  actor: Actor,
  record: ParkRecord | undefined,
  entityName: string,
): ParkRecord {
  if (!record || !actor.parkIds.includes(record.parkId)) {
    throw createNotFoundError(entityName);
  }
  return record;
}

/** Returns the parks that a list covers: `parkId` if given, otherwise every accessible park. */
export function resolveParkIds(actor: Actor, parkId: string | undefined): string[] {
  if (parkId === undefined) {
    return actor.parkIds;
  }
  requirePark(actor, parkId);
  return [parkId];
}

export function requireManager(actor: Actor): void {
  if (!isManager(actor)) {
    throw new ApiError('forbidden', 'Only a manager can do this.');
  }
}

export function requireAdmin(actor: Actor): void {
  if (actor.role !== 'admin') {
    throw new ApiError('forbidden', 'Only an admin can do this.');
  }
}

export function requireCreatorOrManager(actor: Actor, creatorUserId: string): void {
  if (actor.userId !== creatorUserId && !isManager(actor)) {
    throw new ApiError('forbidden', 'Only the person who added this, or a manager, can do this.');
  }
}
