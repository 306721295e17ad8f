import { z } from 'zod';
import { storedIdSchema } from '../../http/schemas.js';
import { complianceScoreSchema } from '../compliance/schemas.js';
import { openTaskCountsSchema } from '../modules/schemas.js';

const scoreWithTrendSchema = complianceScoreSchema.extend({
  trend: z
    .array(z.number().nullable())
    .meta({ description: 'The compliance percentage of each of the 30 days, oldest first.' }),
});

const parkSummarySchema = z
  .object({
    id: storedIdSchema,
    name: z.string(),
    postcode: z.string(),
    ...scoreWithTrendSchema.shape,
    ...openTaskCountsSchema.shape,
    openIncidentCount: z.number().meta({ description: 'Includes those being investigated.' }),
    ownIncidentClientIds: z
      .array(z.string())
      .meta({ description: 'The clientId of each counted incident that the caller reported.' }),
    expiringDocumentCount: z.number(),
    expiredDocumentCount: z.number(),
    hasTemplates: z.boolean(),
    isClosedToday: z.boolean().meta({ description: 'Whether a closed period includes today.' }),
  })
  .meta({ id: 'ParkSummary' });

export const dashboardSchema = scoreWithTrendSchema
  .extend({
    parks: z.array(parkSummarySchema).meta({ description: 'Worst first.' }),
  })
  .meta({ id: 'Dashboard' });

export type ParkSummary = z.output<typeof parkSummarySchema>;
export type Dashboard = z.output<typeof dashboardSchema>;
