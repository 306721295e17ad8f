import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { MODULE_KEYS, moduleKeySchema } from '../modules/moduleKeys.js';

const MAX_MODULE_KEY_COUNT = 100;
const POSTCODE_MESSAGE = 'Enter a UK postcode like LA23 1LF.';

/** Accepts any case and spacing, and outputs "LA23 1LF". */
const postcodeSchema = z
  .string(POSTCODE_MESSAGE)
  .overwrite(text => {
    const characters = text.replace(/\s/g, '').toUpperCase();
    return `${characters.slice(0, -3)} ${characters.slice(-3)}`;
  })
  .regex(/^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/, POSTCODE_MESSAGE);

export const parkSchema = z
  .object({
    id: storedIdSchema,
    orgId: storedIdSchema,
    name: z.string(),
    postcode: z.string(),
    enabledModules: z.array(moduleKeySchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Park' });

export const parkDetailsSchema = z.object({
  name: createRequiredTextSchema('park name'),
  postcode: postcodeSchema,
});

export const createParkBodySchema = parkDetailsSchema.extend({ clientId: idSchema.optional() });

export const updateParkBodySchema = parkDetailsSchema
  .extend({
    enabledModules: z
      .array(moduleKeySchema)
      .max(MAX_MODULE_KEY_COUNT)
      .overwrite(moduleKeys => MODULE_KEYS.filter(moduleKey => moduleKeys.includes(moduleKey))),
  })
  .partial();

export const deleteParkQuerySchema = z.object({
  name: createRequiredTextSchema('park name').describe('The name of the park, as confirmation'),
});

export type UpdateParkBody = z.output<typeof updateParkBodySchema>;
export type Park = z.input<typeof parkSchema>;
export type CreateParkBody = z.output<typeof createParkBodySchema>;
