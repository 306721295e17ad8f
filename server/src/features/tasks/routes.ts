import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireManager, requirePark, resolveParkIds } from '../auth/access.js';
import { listVersionItems } from '../checkRecords/queries.js';
import { checkItemSchema } from '../checkTemplates/schemas.js';
import { listTasks } from './listQueries.js';
import { parkWorkRoutes } from './parkWork/routes.js';
import { findTask } from './queries.js';
import {
  createTaskBodySchema,
  listTasksQuerySchema,
  skippedTaskSchema,
  skippedTasksSchema,
  skipTaskBodySchema,
  skipTasksBodySchema,
  taskPageSchema,
  taskSchema,
  updateTaskBodySchema,
} from './schemas.js';
import { createOneOffTask, deleteOneOffTask, requireTask, updateTask } from './service.js';
import { skipTask, skipTasks } from './skipService.js';

export const taskRoutes = [
  ...parkWorkRoutes,

  defineRoute({
    method: 'get',
    path: '/tasks',
    operationId: 'listTasks',
    summary: 'List tasks by due time',
    tags: ['Tasks'],
    access: 'member',
    query: listTasksQuerySchema,
    response: taskPageSchema,
    handler: ({ db, actor, query, now }) =>
      listTasks(db, resolveParkIds(actor, query.parkId), query, now),
  }),

  defineRoute({
    method: 'get',
    path: '/tasks/:id',
    operationId: 'getTask',
    summary: 'Get a task with its checklist',
    tags: ['Tasks'],
    access: 'member',
    params: idParamsSchema,
    response: taskSchema.extend({ items: z.array(checkItemSchema) }),
    async handler({ db, actor, params, now }) {
      const task = requireTask(actor, await findTask(db, params.id, now));
      return { ...task, items: await listVersionItems(db, task) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    summary: 'Add a one-off task',
    tags: ['Tasks'],
    access: 'member',
    body: createTaskBodySchema,
    response: taskSchema,
    statuses: [201],
    handler(context) {
      requirePark(context.actor, context.body.parkId);
      requireManager(context.actor);
      return createOneOffTask(context, context.body);
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/tasks/:id',
    operationId: 'updateTask',
    summary: 'Assign a task, or edit a one-off task',
    tags: ['Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: updateTaskBodySchema,
    response: taskSchema,
    handler: context => updateTask(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/tasks/:id',
    operationId: 'deleteTask',
    summary: 'Delete a one-off task',
    tags: ['Tasks'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteOneOffTask(context, context.params.id),
  }),

  defineRoute({
    method: 'post',
    path: '/tasks/:id/skip',
    operationId: 'skipTask',
    summary: 'Skip a task with a reason',
    tags: ['Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: skipTaskBodySchema,
    response: skippedTaskSchema,
    async handler(context) {
      const task = await skipTask(context, context.params.id, context.body);
      return { ...task, clientId: context.body.clientId ?? null };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/tasks/skip',
    operationId: 'skipTasks',
    summary: 'Skip many tasks with one reason',
    tags: ['Tasks'],
    access: 'member',
    body: skipTasksBodySchema,
    response: skippedTasksSchema,
    async handler(context) {
      const skippedCount = await skipTasks(context, context.body);
      return { skippedCount, clientId: context.body.clientId ?? null };
    },
  }),
];
