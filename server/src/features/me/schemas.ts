import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { organisationSchema } from '../organisations/schemas.js';
import { parkSchema } from '../parks/schemas.js';

export const meSchema = z
  .object({
    userId: idSchema,
    email: z.string(),
    member: memberSchema.or(z.null()),
    organisation: organisationSchema.or(z.null()),
    parks: z.array(parkSchema),
  })
  .meta({ id: 'Me' });

export type Me = z.output<typeof meSchema>;
