import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

export const complianceScoreSchema = z.object({
  doneCount: z.number(),
  scoredCount: z.number().meta({ description: 'Tasks that are done, overdue or skipped.' }),
  compliancePercent: z.number().nullable().meta({ description: 'Null if `scoredCount` is 0.' }),
});

const complianceCountsSchema = z.object({
  doneCount: z.number(),
  lateCount: z.number().meta({ description: 'Done tasks that were completed after `dueAt`.' }),
  failedCount: z.number().meta({ description: 'Done tasks with a failed answer.' }),
  overdueCount: z.number().meta({ description: 'Overdue tasks that were due in the window.' }),
  skippedCount: z.number(),
});

const complianceSummarySchema = z
  .object({
    ...complianceCountsSchema.shape,
    ...complianceScoreSchema.shape,
    onTimeCount: z.number(),
  })
  .meta({ id: 'ComplianceSummary' });

const moduleComplianceSchema = z
  .object({ moduleKey: moduleKeySchema, ...complianceSummarySchema.shape })
  .meta({ id: 'ModuleCompliance' });

const dayComplianceSchema = z
  .object({ date: dateSchema, ...complianceScoreSchema.shape })
  .meta({ id: 'DayCompliance' });

export const complianceBreakdownSchema = z
  .object({
    startsOn: dateSchema,
    endsOn: dateSchema,
    total: complianceSummarySchema,
    days: z.array(dayComplianceSchema).meta({ description: 'Oldest first.' }),
    modules: z.array(moduleComplianceSchema).meta({ description: 'Worst first.' }),
  })
  .meta({ id: 'ComplianceBreakdown' });

export type ComplianceScore = z.output<typeof complianceScoreSchema>;
export type ComplianceCounts = z.output<typeof complianceCountsSchema>;
export type ComplianceSummary = z.output<typeof complianceSummarySchema>;
export type ModuleCompliance = z.output<typeof moduleComplianceSchema>;
export type ComplianceBreakdown = z.output<typeof complianceBreakdownSchema>;
