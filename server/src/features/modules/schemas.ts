import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { moduleKeySchema } from './moduleKeys.js';

export const parkScopeQuerySchema = z.object({ parkId: idSchema.optional() });

export const countedAtSchema = z
  .date()
  .meta({ description: 'The instant that separates overdue tasks from those due today.' });

export const openTaskCountsSchema = z.object({
  overdueCount: z.number().meta({ description: 'Every overdue task, however old.' }),
  dueTodayCount: z.number().meta({ description: 'Open tasks that are due later today.' }),
});

const moduleSummarySchema = z
  .object({
    key: moduleKeySchema,
    name: z.string(),
    ...openTaskCountsSchema.shape,
    schedule: z
      .enum(['recurring', 'on_demand', 'paused', 'none'])
      .meta({ description: 'The first of these that describes any of the module’s templates.' }),
  })
  .meta({ id: 'ModuleSummary' });

export const moduleListSchema = createPageSchema(moduleSummarySchema).extend({
  countedAt: countedAtSchema,
});

export type ModuleSummary = z.output<typeof moduleSummarySchema>;
