import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requirePark, requireVisible, resolveParkIds } from '../auth/access.js';
import { findCheckRecord, listCheckRecords, listVersionItems } from './queries.js';
import { listReadingSeries } from './readings.js';
import {
  checkRecordDetailSchema,
  checkRecordSchema,
  createCheckRecordBodySchema,
  listCheckRecordsQuerySchema,
  listReadingsQuerySchema,
  readingSeriesSchema,
} from './schemas.js';
import { deleteCheckRecord, submitCheckRecord } from './service.js';

export const checkRecordRoutes = [
  defineRoute({
    method: 'get',
    path: '/check-records',
    operationId: 'listCheckRecords',
    summary: 'List check records, newest first',
    tags: ['CheckRecords', 'Jobs'],
    access: 'member',
    query: listCheckRecordsQuerySchema,
    response: createPageSchema(checkRecordSchema),
    handler: ({ db, actor, query, now }) =>
      listCheckRecords(db, resolveParkIds(actor, query.parkId), query, now),
  }),

  defineRoute({
    method: 'get',
    path: '/check-records/:id',
    operationId: 'getCheckRecord',
    summary: 'Get a check record with the items that it answered',
    tags: ['CheckRecords', 'Jobs'],
    access: 'member',
    params: idParamsSchema,
    response: checkRecordDetailSchema,
    async handler({ db, actor, params }) {
      const record = requireVisible(actor, await findCheckRecord(db, params.id), 'record');
      return { ...record, items: await listVersionItems(db, record) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/check-records',
    operationId: 'createCheckRecord',
    summary: 'Complete a task or an on-demand check',
    tags: ['CheckRecords', 'Tasks'],
    access: 'member',
    body: createCheckRecordBodySchema,
    response: checkRecordSchema,
    statuses: [201, 200],
    // A submission writes in one statement.
    isTransactional: false,
    async handler(context) {
      const { record, isCreated } = await submitCheckRecord(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return record;
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/check-records/:id',
    operationId: 'deleteCheckRecord',
    summary: 'Delete a check record and reopen its task',
    tags: ['CheckRecords', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteCheckRecord(context, context.params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/readings',
    operationId: 'listReadings',
    summary: 'List the recent numeric readings of an asset, one series per item',
    tags: ['CheckRecords'],
    access: 'member',
    query: listReadingsQuerySchema,
    response: createPageSchema(readingSeriesSchema),
    async handler({ db, actor, query, now }) {
      requirePark(actor, query.parkId);
      return { items: await listReadingSeries(db, query, now), nextCursor: null };
    },
  }),
];
