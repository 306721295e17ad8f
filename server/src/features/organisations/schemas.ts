import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../../http/schemas.js';
import { createParkBodySchema } from '../parks/schemas.js';

export const organisationSchema = z
  .object({ id: idSchema, name: z.string(), createdAt: z.date() })
  .meta({ id: 'Organisation' });

export const createOrganisationBodySchema = z.object({
  name: createRequiredTextSchema('organisation name'),
  displayName: createRequiredTextSchema('name'),
  park: createParkBodySchema,
});

export const updateOrganisationBodySchema = createOrganisationBodySchema.pick({ name: true });

export type Organisation = z.output<typeof organisationSchema>;
export type CreateOrganisationBody = z.output<typeof createOrganisationBodySchema>;
