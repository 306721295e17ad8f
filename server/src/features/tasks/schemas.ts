import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';

const MAX_SKIP_REASON_LENGTH = 500;
const MAX_BULK_TASK_COUNT = 500;

const listedStatusSchema = z.enum(['open', 'done', 'overdue', 'skipped']);

export const taskSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    /** Null for a one-off task. */
    templateId: storedIdSchema.nullable(),
    templateVersion: z.int().nullable(),
    assetId: storedIdSchema.nullable(),
    assetName: z.string().nullable(),
    title: z.string(),
    availableAt: timestampSchema,
    dueAt: timestampSchema,
    assigneeId: storedIdSchema.nullable(),
    assigneeName: z.string().nullable(),
    /** A removed task appears only in park work changes and in the reply to a late skip. */
    status: z.enum([...listedStatusSchema.options, 'removed']),
    completedRecordId: storedIdSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    completedByName: z.string().nullable(),
    hasFailed: z.boolean(),
    skipReason: z.string().nullable(),
    skippedByName: z.string().nullable(),
    skippedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Task' });

const taskFilterSchema = z
  .enum(['overdue', 'dueToday', 'today', 'onTime', 'late', 'missed', 'skipped', 'failed'])
  .meta({ id: 'TaskFilter' });

/** The filters whose tasks are all in the table task_search_entries. */
const SEARCHABLE_FILTERS: TaskFilter[] = ['today', 'dueToday', 'overdue', 'missed'];
const SEARCH_FILTER_MESSAGE = `A search needs one of these filters: ${SEARCHABLE_FILTERS.join(', ')}.`;

export const listTasksQuerySchema = createPageQuerySchema(timestampInputSchema)
  .extend({
    parkId: idSchema.optional(),
    moduleKey: moduleKeySchema.optional(),
    templateId: idSchema.optional(),
    assetId: idSchema.optional(),
    assigneeId: idSchema.optional(),
    status: listedStatusSchema.optional(),
    filter: taskFilterSchema.optional(),
    search: searchWordsSchema.describe(SEARCH_FILTER_MESSAGE),
    includeCount: booleanQuerySchema.optional(),
  })
  .refine(({ search, filter }) => !search || SEARCHABLE_FILTERS.some(name => name === filter), {
    path: ['search'],
    message: SEARCH_FILTER_MESSAGE,
  });

export const taskPageSchema = createPageSchema(taskSchema).extend({
  /** The number of tasks on all pages. Present on the first page with `includeCount`. */
  totalCount: z.int().optional(),
});

export const createTaskBodySchema = z.object({
  parkId: idSchema,
  moduleKey: moduleKeySchema,
  title: createRequiredTextSchema('title'),
  dueAt: timestampInputSchema,
  assetId: idSchema.nullish(),
  assigneeId: idSchema.nullish(),
});

export const updateTaskBodySchema = createTaskBodySchema.omit({ parkId: true }).partial();

export const skipTaskBodySchema = z.object({
  reason: createRequiredTextSchema('reason', MAX_SKIP_REASON_LENGTH),
  clientId: idSchema.optional(),
});

export const skippedTaskSchema = taskSchema.extend({ clientId: idSchema.nullable() });

export const skipTasksBodySchema = skipTaskBodySchema.extend({
  taskIds: z
    .array(idSchema)
    .min(1, 'Choose at least one task.')
    .max(MAX_BULK_TASK_COUNT, `Skip up to ${MAX_BULK_TASK_COUNT} tasks at a time.`),
});

export const skippedTasksSchema = z.object({
  skippedCount: z.int().describe('By this request, so 0 for a repeated `clientId`.'),
  clientId: idSchema.nullable(),
});

export type Task = z.input<typeof taskSchema>;
export type TaskFilter = z.output<typeof taskFilterSchema>;
export type ListTasksQuery = z.output<typeof listTasksQuerySchema>;
export type CreateTaskBody = z.output<typeof createTaskBodySchema>;
export type UpdateTaskBody = z.output<typeof updateTaskBodySchema>;
export type SkipTaskBody = z.output<typeof skipTaskBodySchema>;
export type SkipTasksBody = z.output<typeof skipTasksBodySchema>;
