import { z } from 'zod';
import { createRequiredTextSchema, storedIdSchema } from '../../http/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { organisationSchema } from '../organisations/schemas.js';
import { parkSchema } from '../parks/schemas.js';

export const meSchema = z
  .object({
    userId: storedIdSchema,
    email: z.string(),
    wantsSummaryEmail: z.boolean(),
    member: memberSchema.or(z.null()),
    organisation: organisationSchema.or(z.null()),
    parks: z.array(parkSchema),
  })
  .meta({ id: 'Me' });

export const updateMeBodySchema = z
  .object({
    displayName: createRequiredTextSchema('name'),
    isWelcomePending: z.boolean(),
    wantsSummaryEmail: z.boolean(),
  })
  .partial();

export type Me = z.input<typeof meSchema>;
export type UpdateMeBody = z.output<typeof updateMeBodySchema>;
