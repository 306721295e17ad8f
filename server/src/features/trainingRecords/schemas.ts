import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
} from '../../http/schemas.js';
import { roleSchema } from '../auth/actor.js';
import { expiryCountsSchema, expiryStatusSchema } from '../documents/expiry.js';
import { mimeTypeSchema } from '../files/schemas.js';

const MAX_BATCH_SIZE = 200;

export const trainingRecordSchema = z
  .object({
    id: storedIdSchema,
    memberId: storedIdSchema,
    memberName: z.string(),
    course: z.string(),
    completedOn: dateSchema,
    expiresOn: dateSchema.nullable(),
    documentId: storedIdSchema.nullable(),
    certificate: z
      .object({ fileId: storedIdSchema, mimeType: mimeTypeSchema, byteCount: z.int() })
      .nullable(),
    isSuperseded: z.boolean().meta({ description: 'The member has taken the course again since.' }),
  })
  .meta({ id: 'TrainingRecord' });

const sortKeySchema = z.object({
  isSuperseded: z.boolean(),
  expiresOn: dateSchema.nullable(),
  memberName: createTextSchema('name'),
});

export const trainingListQuerySchema = createPageQuerySchema(sortKeySchema).extend({
  parkId: idSchema.optional(),
  memberId: idSchema.optional(),
  expiryStatus: expiryStatusSchema.optional(),
  search: searchWordsSchema,
});

export const trainingPageSchema = createPageSchema(trainingRecordSchema).extend({
  /** Covers every page, ignoring `expiryStatus` and superseded records. Absent with `search`. */
  counts: expiryCountsSchema.optional(),
});

export const traineeSchema = z
  .object({
    id: storedIdSchema.meta({ description: 'The id of the member.' }),
    displayName: z.string(),
    role: roleSchema,
    counts: expiryCountsSchema,
  })
  .meta({ id: 'Trainee' });

export const traineeListQuerySchema = createPageQuerySchema(
  z.object({ expired: z.int(), expiring: z.int(), displayName: createTextSchema('name') }),
).extend({
  parkId: idSchema.optional(),
  memberId: idSchema.optional(),
  search: searchWordsSchema,
});

export const traineePageSchema = createPageSchema(traineeSchema).extend({
  totalCount: z.int().describe('The people on all pages.'),
  untrainedCount: z.int().describe('Those of them who have no course.'),
});

export const traineeNameSchema = traineeSchema.omit({ counts: true }).meta({ id: 'TraineeName' });

export const traineeNameListQuerySchema = createPageQuerySchema(createTextSchema('name')).extend({
  parkId: idSchema.optional(),
});

const editableFields = {
  course: createRequiredTextSchema('course'),
  completedOn: dateSchema,
  expiresOn: dateSchema.nullable().optional(),
  certificateFileId: idSchema
    .nullable()
    .optional()
    .meta({ description: 'An upload to keep as the private certificate. Null removes it.' }),
  documentId: idSchema
    .nullable()
    .optional()
    .meta({ description: 'Instead of an upload: a park’s certificate, which becomes private.' }),
};

export const createTrainingBodySchema = z.object({ memberId: idSchema, ...editableFields });

export const updateTrainingBodySchema = z.object(editableFields).partial();

export const trainingBatchBodySchema = createTrainingBodySchema
  .pick({ course: true, completedOn: true, expiresOn: true })
  .extend({
    memberIds: z
      .array(idSchema)
      .min(1, 'Choose who took the course.')
      .max(MAX_BATCH_SIZE, `Record up to ${MAX_BATCH_SIZE} people at a time.`),
  });

export type TrainingRecord = z.output<typeof trainingRecordSchema>;
export type TrainingListQuery = z.output<typeof trainingListQuerySchema>;
export type Trainee = z.output<typeof traineeSchema>;
export type TraineeListQuery = z.output<typeof traineeListQuerySchema>;
export type TraineeName = z.output<typeof traineeNameSchema>;
export type TraineeNameListQuery = z.output<typeof traineeNameListQuerySchema>;
export type CreateTrainingBody = z.output<typeof createTrainingBodySchema>;
export type UpdateTrainingBody = z.output<typeof updateTrainingBodySchema>;
export type TrainingBatchBody = z.output<typeof trainingBatchBodySchema>;
