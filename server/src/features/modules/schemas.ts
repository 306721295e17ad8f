import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { moduleKeySchema } from './moduleKeys.js';

export const parkScopeQuerySchema = z.object({ parkId: idSchema.optional() });

export const openTaskCountsSchema = z.object({
  overdueCount: z.number().meta({ description: 'Every overdue task, however old.' }),
  dueTodayCount: z.number().meta({ description: 'Open tasks that are due later today.' }),
});

export const moduleSummarySchema = z
  .object({
    key: moduleKeySchema,
    name: z.string(),
    ...openTaskCountsSchema.shape,
    schedule: z
      .enum(['recurring', 'closed', 'on_demand', 'no_assets', 'paused', 'none'])
      .meta({ description: 'The first of these that describes any of the module’s templates.' }),
  })
  .meta({ id: 'ModuleSummary' });

export type ModuleSummary = z.output<typeof moduleSummarySchema>;
