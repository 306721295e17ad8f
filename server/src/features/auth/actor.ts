import { z } from 'zod';
import type { Database } from '../../db/query.js';

export const roleSchema = z.enum(['admin', 'manager', 'staff']).meta({ id: 'Role' });

export type Role = z.output<typeof roleSchema>;

/** The active member who is making a request. */
export interface Actor {
  userId: string;
  memberId: string;
  orgId: string;
  displayName: string;
  role: Role;
  /** The undeleted parks that this member can access: all of the organisation's for an admin. */
  parkIds: string[];
}

export interface Session {
  tokenHash: Buffer;
  userId: string;
  email: string;
  /** Null while the user belongs to no organisation. */
  actor: Actor | null;
}

/** What a service needs from a request. A member route's context can be passed as it is. */
export interface ActorContext {
  db: Database;
  actor: Actor;
  now: Date;
}
