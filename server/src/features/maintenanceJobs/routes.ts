import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveParkIds } from '../auth/access.js';
import { listJobs } from './list.js';
import {
  createJobBodySchema,
  jobDetailSchema,
  jobSchema,
  listJobsQuerySchema,
  updateJobBodySchema,
} from './schemas.js';
import { createJob, deleteJob, requireJob, updateJob } from './service.js';

export const maintenanceJobRoutes = [
  defineRoute({
    method: 'get',
    path: '/maintenance-jobs',
    operationId: 'listMaintenanceJobs',
    summary: 'List jobs: unfinished ones by priority and due time, then done ones, newest first',
    tags: ['Jobs', 'Members'],
    access: 'member',
    query: listJobsQuerySchema,
    response: createPageSchema(jobSchema),
    async handler({ db, actor, query, now }) {
      const rows = await listJobs(db, resolveParkIds(actor, query.parkId), query, now);
      return toPage(rows, query.limit, ({ sortRank, createdAt }) => ({ sortRank, createdAt }));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/maintenance-jobs',
    operationId: 'createMaintenanceJob',
    summary: 'Raise a job; a repeated clientId returns the existing one',
    tags: ['Jobs'],
    access: 'member',
    body: createJobBodySchema,
    response: jobSchema,
    statuses: [201, 200],
    async handler(context) {
      const { job, isCreated } = await createJob(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return job;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/maintenance-jobs/:id',
    operationId: 'getMaintenanceJob',
    summary: 'Get a job with the check or incident that raised it',
    tags: ['Jobs', 'Members'],
    access: 'member',
    params: idParamsSchema,
    response: jobDetailSchema,
    handler: context => requireJob(context, context.params.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/maintenance-jobs/:id',
    operationId: 'updateMaintenanceJob',
    summary: 'Change a job’s status or take it; its creator and managers also edit and assign it',
    tags: ['Jobs'],
    access: 'member',
    params: idParamsSchema,
    body: updateJobBodySchema,
    response: jobSchema,
    handler: context => updateJob(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/maintenance-jobs/:id',
    operationId: 'deleteMaintenanceJob',
    summary: 'Delete a job',
    tags: ['Jobs'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteJob(context, context.params.id),
  }),
];
