import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listTrainingRecords } from './list.js';
import {
  createTrainingBodySchema,
  traineeListQuerySchema,
  traineeNameListQuerySchema,
  traineeNameSchema,
  traineePageSchema,
  trainingBatchBodySchema,
  trainingListQuerySchema,
  trainingPageSchema,
  trainingRecordSchema,
  updateTrainingBodySchema,
} from './schemas.js';
import {
  createTrainingBatch,
  createTrainingRecord,
  deleteTrainingRecord,
  requireVisibleRecord,
  updateTrainingRecord,
} from './service.js';
import { listTraineeNames, listTrainees } from './trainees.js';

export const trainingRecordRoutes = [
  defineRoute({
    method: 'get',
    path: '/training-records',
    operationId: 'listTrainingRecords',
    summary: 'List training records, expired and expiring first',
    tags: ['Training', 'Members'],
    access: 'member',
    query: trainingListQuerySchema,
    response: trainingPageSchema,
    handler: context => listTrainingRecords(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/trainees',
    operationId: 'listTrainees',
    summary: 'List the members whose training the caller can see, the most urgent first',
    tags: ['Training', 'Members'],
    access: 'member',
    query: traineeListQuerySchema,
    response: traineePageSchema,
    handler: context => listTrainees(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/trainee-names',
    operationId: 'listTraineeNames',
    summary: 'List the members whose training the caller can see, by name',
    tags: ['Members'],
    access: 'member',
    query: traineeNameListQuerySchema,
    response: createPageSchema(traineeNameSchema),
    handler: context => listTraineeNames(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/training-records/:id',
    operationId: 'getTrainingRecord',
    summary: 'Get a training record',
    tags: ['Training'],
    access: 'member',
    params: idParamsSchema,
    response: trainingRecordSchema,
    handler: async context => (await requireVisibleRecord(context, context.params.id)).record,
  }),

  defineRoute({
    method: 'post',
    path: '/training-records',
    operationId: 'createTrainingRecord',
    summary: 'Record a course; the same member, course and dates return the existing record',
    tags: ['Training', 'Documents', 'Notifications'],
    access: 'member',
    body: createTrainingBodySchema,
    response: trainingRecordSchema,
    statuses: [201, 200],
    async handler(context) {
      const { record, isCreated } = await createTrainingRecord(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return record;
    },
  }),

  defineRoute({
    method: 'post',
    path: '/training-records/batch',
    operationId: 'createTrainingBatch',
    summary: 'Record one course for several members',
    tags: ['Training', 'Notifications'],
    access: 'member',
    body: trainingBatchBodySchema,
    response: z.object({ items: z.array(trainingRecordSchema) }),
    statuses: [201],
    handler: async context => ({ items: await createTrainingBatch(context, context.body) }),
  }),

  defineRoute({
    method: 'patch',
    path: '/training-records/:id',
    operationId: 'updateTrainingRecord',
    summary: 'Edit a training record or its certificate',
    tags: ['Training', 'Documents', 'Notifications'],
    access: 'member',
    params: idParamsSchema,
    body: updateTrainingBodySchema,
    response: trainingRecordSchema,
    handler: context => updateTrainingRecord(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/training-records/:id',
    operationId: 'deleteTrainingRecord',
    summary: 'Delete a training record and its certificate',
    tags: ['Training', 'Documents'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteTrainingRecord(context, context.params.id),
  }),
];
