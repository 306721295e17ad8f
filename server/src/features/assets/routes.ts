import { createPageSchema, toPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireVisible, resolveParkIds } from '../auth/access.js';
import { findAsset, listAssets } from './queries.js';
import {
  assetBatchBodySchema,
  assetBatchSchema,
  assetListQuerySchema,
  assetSchema,
  createAssetBodySchema,
  updateAssetBodySchema,
} from './schemas.js';
import { createAsset, createAssetBatch, deleteAsset, updateAsset } from './service.js';

export const assetRoutes = [
  defineRoute({
    method: 'get',
    path: '/assets',
    operationId: 'listAssets',
    summary: 'List assets by name',
    tags: ['Assets'],
    access: 'member',
    query: assetListQuerySchema,
    response: createPageSchema(assetSchema),
    async handler({ db, actor, query }) {
      const assets = await listAssets(db, resolveParkIds(actor, query.parkId), query);
      return toPage(assets, query.limit, asset => asset.name);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/assets/:id',
    operationId: 'getAsset',
    summary: 'Get an asset',
    tags: ['Assets'],
    access: 'member',
    params: idParamsSchema,
    response: assetSchema,
    handler: async ({ db, actor, params }) =>
      requireVisible(actor, await findAsset(db, params.id), 'asset'),
  }),

  defineRoute({
    method: 'post',
    path: '/assets',
    operationId: 'createAsset',
    summary: 'Add an asset',
    tags: ['Assets', 'CheckTemplates', 'Tasks'],
    access: 'member',
    body: createAssetBodySchema,
    response: assetSchema,
    statuses: [201],
    handler: context => createAsset(context, context.body),
  }),

  defineRoute({
    method: 'post',
    path: '/assets/batch',
    operationId: 'createAssetBatch',
    summary: 'Add a numbered range of assets, keeping any that already exist',
    tags: ['Assets', 'CheckTemplates', 'Tasks'],
    access: 'member',
    body: assetBatchBodySchema,
    response: assetBatchSchema,
    statuses: [201],
    handler: context => createAssetBatch(context, context.body),
  }),

  defineRoute({
    method: 'patch',
    path: '/assets/:id',
    operationId: 'updateAsset',
    summary: 'Edit an asset, or take it in or out of service',
    tags: ['Assets', 'CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    body: updateAssetBodySchema,
    response: assetSchema,
    handler: context => updateAsset(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/assets/:id',
    operationId: 'deleteAsset',
    summary: 'Delete an asset and its future tasks, keeping its records',
    tags: ['Assets', 'CheckTemplates', 'Tasks'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteAsset(context, context.params.id),
  }),
];
