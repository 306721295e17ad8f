import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { roleSchema } from '../auth/actor.js';

export const memberSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    /** Null once the account is deleted. */
    email: z.string().nullable(),
    displayName: z.string(),
    role: roleSchema,
    parkIds: z.array(idSchema),
    status: z.enum(['invited', 'active', 'removed']),
    isWelcomePending: z.boolean(),
  })
  .meta({ id: 'Member' });

export type Member = z.output<typeof memberSchema>;
