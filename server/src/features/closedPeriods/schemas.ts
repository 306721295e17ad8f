import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, storedIdSchema } from '../../http/schemas.js';

export const closedPeriodSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    startsOn: dateSchema.describe('The first closed day.'),
    endsOn: dateSchema.describe('The last closed day.'),
    note: z.string(),
  })
  .meta({ id: 'ClosedPeriod' });

const editableFieldsSchema = z.object({
  startsOn: dateSchema,
  endsOn: dateSchema,
  note: createTextSchema('note').optional(),
});

export const createClosedPeriodBodySchema = editableFieldsSchema.extend({ parkId: idSchema });

export const updateClosedPeriodBodySchema = editableFieldsSchema.partial();

export const listClosedPeriodsQuerySchema = createPageQuerySchema(dateSchema).extend({
  parkId: idSchema.optional(),
});

export type ClosedPeriod = z.output<typeof closedPeriodSchema>;
export type CreateClosedPeriodBody = z.output<typeof createClosedPeriodBodySchema>;
export type UpdateClosedPeriodBody = z.output<typeof updateClosedPeriodBodySchema>;
export type ListClosedPeriodsQuery = z.output<typeof listClosedPeriodsQuerySchema>;
