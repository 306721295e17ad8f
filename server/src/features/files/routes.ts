import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireReadableFile } from './access.js';
import { sendOriginal, sendThumbnail } from './download.js';
import { parseUpload } from './multipart.js';
import {
  downloadQuerySchema,
  MAX_FILE_MEGABYTES,
  mimeTypeSchema,
  uploadBodySchema,
  uploadedFileSchema,
} from './schemas.js';
import { uploadFile } from './service.js';

export const fileRoutes = [
  defineRoute({
    method: 'post',
    path: '/files',
    operationId: 'uploadFile',
    summary: `Upload a PDF, JPEG or PNG of up to ${MAX_FILE_MEGABYTES} MB`,
    tags: ['Files'],
    access: 'member',
    body: uploadBodySchema,
    bodyFormat: { mediaType: 'multipart/form-data', parser: parseUpload },
    response: uploadedFileSchema,
    statuses: [201, 200],
    // A transaction would hold a connection while the image is decoded.
    isTransactional: false,
    async handler(context) {
      const { dependencies, body, response } = context;
      const { file, isCreated } = await uploadFile(context, dependencies.fileStorage, body);
      response.status(isCreated ? 201 : 200);
      return { ...file, fileId: file.id };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/files/:id',
    operationId: 'downloadFile',
    summary: 'Download a file or its thumbnail',
    tags: ['Files'],
    access: 'member',
    params: idParamsSchema,
    query: downloadQuerySchema,
    produces: mimeTypeSchema.options,
    async handler(context) {
      const { params, query, dependencies, response } = context;
      const file = await requireReadableFile(context, params.id);
      const sendContent = query.size === 'thumbnail' ? sendThumbnail : sendOriginal;
      await sendContent(response, dependencies.fileStorage, file);
    },
  }),
];
