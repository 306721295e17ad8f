import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  photoIdsSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { incidentTypeSchema } from '../incidents/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

const prioritySchema = z.enum(['low', 'normal', 'urgent']).meta({ id: 'JobPriority' });

const statusSchema = z.enum(['open', 'in_progress', 'done']).meta({ id: 'JobStatus' });

export const jobSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    title: z.string(),
    description: z.string(),
    priority: prioritySchema,
    status: statusSchema,
    assigneeId: storedIdSchema.nullable(),
    assigneeName: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    assetId: storedIdSchema.nullable(),
    assetName: z.string().nullable(),
    sourceRecordId: storedIdSchema.nullable(),
    sourceIncidentId: storedIdSchema.nullable(),
    photoIds: z.array(storedIdSchema),
    createdBy: storedIdSchema,
    createdByName: z.string(),
    createdAt: timestampSchema,
    completedByName: z.string().nullable(),
    completedAt: timestampSchema.nullable(),
    clientId: storedIdSchema,
  })
  .meta({ id: 'MaintenanceJob' });

export const jobDetailSchema = z
  .object({
    ...jobSchema.shape,
    // Each is null if the job has no such source, or the source is deleted.
    sourceRecordTitle: z.string().nullable(),
    sourceIncidentType: incidentTypeSchema.or(z.null()),
  })
  .meta({ id: 'MaintenanceJobDetail' });

const titleSchema = createRequiredTextSchema('title');

const optionalFieldsSchema = z
  .object({
    moduleKey: moduleKeySchema,
    description: createTextSchema('details', MAX_LONG_TEXT_LENGTH),
    priority: prioritySchema,
    assigneeId: idSchema.nullable(),
    dueAt: timestampInputSchema.nullable(),
    assetId: idSchema.nullable(),
    photoIds: photoIdsSchema,
  })
  .partial();

export const createJobBodySchema = optionalFieldsSchema
  .extend({
    parkId: idSchema,
    title: titleSchema,
    clientId: idSchema.optional(),
    sourceRecordId: idSchema.nullish(),
    sourceRecordClientId: idSchema
      .optional()
      .describe('The clientId of one of the caller’s check records, which may arrive later.'),
    sourceIncidentId: idSchema.nullish(),
  })
  .meta({ id: 'CreateMaintenanceJobBody' });

export const updateJobBodySchema = optionalFieldsSchema
  .extend({ title: titleSchema.optional(), status: statusSchema.optional() })
  .meta({ id: 'UpdateMaintenanceJobBody' });

const sortKeySchema = z.object({ sortRank: z.int(), createdAt: timestampInputSchema });

export const listJobsQuerySchema = createPageQuerySchema(sortKeySchema).extend({
  parkId: idSchema.optional(),
  status: statusSchema.optional(),
  /** True selects open and in-progress jobs. */
  isOpen: booleanQuerySchema.optional(),
  priority: prioritySchema.optional(),
  moduleKey: moduleKeySchema.optional(),
  assigneeId: idSchema.optional(),
  assetId: idSchema.optional(),
  sourceRecordId: idSchema.optional(),
  sourceIncidentId: idSchema.optional(),
  search: searchWordsSchema,
});

export type Job = z.input<typeof jobSchema>;
export type JobDetail = z.input<typeof jobDetailSchema>;
export type CreateJobBody = z.output<typeof createJobBodySchema>;
export type UpdateJobBody = z.output<typeof updateJobBodySchema>;
export type ListJobsQuery = z.output<typeof listJobsQuerySchema>;
