import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getParkDate } from '../../utils/time.js';
import { resolveParkIds } from '../auth/access.js';
import { requireReadableDocument } from './access.js';
import { coveragePageSchema, coverageQuerySchema, listAssetCoverage } from './coverage.js';
import { listDocuments } from './list.js';
import { listDocumentVersions } from './queries.js';
import {
  createDocumentBodySchema,
  deleteDocumentQuerySchema,
  documentDetailSchema,
  documentListQuerySchema,
  documentPageSchema,
  documentSchema,
  renewDocumentBodySchema,
  updateDocumentBodySchema,
} from './schemas.js';
import { searchDocuments } from './search.js';
import { createDocument, deleteDocument, renewDocument, updateDocument } from './service.js';

export const documentRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: 'List current documents by module, those that need renewing first, or search them',
    tags: ['Documents', 'Assets'],
    access: 'member',
    query: documentListQuerySchema,
    response: documentPageSchema,
    handler({ db, actor, query, now }) {
      const request = {
        parkIds: resolveParkIds(actor, query.parkId),
        today: getParkDate(now),
        ...query,
      };
      return query.search ? searchDocuments(db, request, query.search) : listDocuments(db, request);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/document-coverage',
    operationId: 'listDocumentCoverage',
    summary: 'List a module’s assets with the state of their certificates',
    tags: ['Documents', 'Assets'],
    access: 'member',
    query: coverageQuerySchema,
    response: coveragePageSchema,
    handler: context => listAssetCoverage(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/documents/:id',
    operationId: 'getDocument',
    summary: 'Get a document with its version history',
    tags: ['Documents'],
    access: 'member',
    params: idParamsSchema,
    response: documentDetailSchema,
    async handler(context) {
      const versions = await listDocumentVersions(context.db, context.params.id);
      const document = versions.find(version => version.id === context.params.id);
      return { ...(await requireReadableDocument(context, document)), versions };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/documents',
    operationId: 'createDocument',
    summary: 'Add a document for an uploaded file; an identical repeat returns it',
    tags: ['Documents', 'Notifications'],
    access: 'member',
    body: createDocumentBodySchema,
    response: documentSchema,
    statuses: [201, 200],
    async handler(context) {
      const { document, isCreated } = await createDocument(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return document;
    },
  }),

  defineRoute({
    method: 'post',
    path: '/documents/:id/renew',
    operationId: 'renewDocument',
    summary: 'Supersede a document with a new version; an identical repeat returns it',
    tags: ['Documents', 'Notifications'],
    access: 'member',
    params: idParamsSchema,
    body: renewDocumentBodySchema,
    response: documentSchema,
    statuses: [201, 200],
    async handler(context) {
      const { document, isCreated } = await renewDocument(context, context.params.id, context.body);
      context.response.status(isCreated ? 201 : 200);
      return document;
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/documents/:id',
    operationId: 'updateDocument',
    summary: 'Correct a document’s details or file',
    tags: ['Documents', 'Notifications'],
    access: 'member',
    params: idParamsSchema,
    body: updateDocumentBodySchema,
    response: documentSchema,
    handler: context => updateDocument(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/documents/:id',
    operationId: 'deleteDocument',
    summary: 'Delete one version of a document, or all of them',
    tags: ['Documents'],
    access: 'member',
    params: idParamsSchema,
    query: deleteDocumentQuerySchema,
    handler: context => deleteDocument(context, context.params.id, context.query),
  }),
];
