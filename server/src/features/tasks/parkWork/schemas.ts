import { z } from 'zod';
import { idSchema, storedIdSchema, timestampSchema } from '../../../http/schemas.js';
import { assetSchema } from '../../assets/schemas.js';
import { checkItemSchema, checkTemplateSchema } from '../../checkTemplates/schemas.js';
import { closedPeriodSchema } from '../../closedPeriods/schemas.js';
import { memberSchema } from '../../members/schemas.js';
import { taskSchema } from '../schemas.js';

/** A hash of the park date and reference data, then transaction ids, joined by full stops. */
const SYNC_TOKEN_PATTERN = /^[\da-f]{32}(\.[1-9]\d{0,18}){1,100}$/;

export const parkWorkQuerySchema = z.object({
  parkId: idSchema,
  syncToken: z.string().regex(SYNC_TOKEN_PATTERN).optional(),
});

const templateSummarySchema = checkTemplateSchema
  .pick({
    id: true,
    moduleKey: true,
    title: true,
    version: true,
    recurrence: true,
    assetIds: true,
    runsDuringClosedPeriod: true,
  })
  .meta({ id: 'TemplateSummary' });

const templateVersionSchema = z
  .object({ templateId: storedIdSchema, version: z.int(), items: z.array(checkItemSchema) })
  .meta({ id: 'TemplateVersion' });

const memberSummarySchema = memberSchema
  .pick({ id: true, userId: true, displayName: true, role: true })
  .meta({ id: 'MemberSummary' });

const closedPeriodSummarySchema = closedPeriodSchema
  .pick({ startsOn: true, endsOn: true })
  .meta({ id: 'ClosedPeriodSummary' });

export const parkWorkUpdateSchema = z
  .object({
    syncToken: z.string(),
    syncedAt: timestampSchema,
    /** Includes the overdue tasks that are too old to be in a snapshot. */
    overdueCount: z.int(),
    tasks: z.array(taskSchema),
    versions: z.array(templateVersionSchema),
    /** Present in a snapshot, which replaces what the phone holds. Otherwise `tasks` are changes. */
    reference: z
      .object({
        templates: z.array(templateSummarySchema),
        assets: z.array(assetSchema),
        members: z.array(memberSummarySchema),
        closedPeriods: z.array(closedPeriodSummarySchema),
      })
      .optional(),
  })
  .meta({ id: 'ParkWorkUpdate' });

export const parkProgressSchema = z
  .object({
    parkId: storedIdSchema,
    /** These three count the tasks due today. */
    openCount: z.int(),
    doneCount: z.int(),
    skippedCount: z.int(),
    overdueCount: z.int(),
  })
  .meta({ id: 'ParkProgress' });

export type ParkWorkQuery = z.output<typeof parkWorkQuerySchema>;
export type ParkWorkUpdate = z.input<typeof parkWorkUpdateSchema>;
export type TemplateSummary = z.input<typeof templateSummarySchema>;
export type TemplateVersion = z.input<typeof templateVersionSchema>;
export type MemberSummary = z.input<typeof memberSummarySchema>;
export type ClosedPeriodSummary = z.input<typeof closedPeriodSummarySchema>;
export type ParkProgress = z.input<typeof parkProgressSchema>;
