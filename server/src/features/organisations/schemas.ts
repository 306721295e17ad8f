import { z } from 'zod';
import { createRequiredTextSchema, storedIdSchema, timestampSchema } from '../../http/schemas.js';
import { parkDetailsSchema } from '../parks/schemas.js';

export const organisationSchema = z
  .object({ id: storedIdSchema, name: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Organisation' });

export const createOrganisationBodySchema = z.object({
  name: createRequiredTextSchema('organisation name'),
  displayName: createRequiredTextSchema('name'),
  park: parkDetailsSchema,
});

export const updateOrganisationBodySchema = createOrganisationBodySchema.pick({ name: true });

export type Organisation = z.input<typeof organisationSchema>;
export type CreateOrganisationBody = z.output<typeof createOrganisationBodySchema>;
