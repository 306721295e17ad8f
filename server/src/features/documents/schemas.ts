import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { mimeTypeSchema } from '../files/schemas.js';
import { MODULE_KEYS, moduleKeySchema } from '../modules/moduleKeys.js';
import { expiryCountsSchema, expiryStatusSchema } from './expiry.js';

const categorySchema = z
  .enum(['risk_assessment', 'certificate', 'coshh_data_sheet', 'policy', 'other'])
  .meta({ id: 'DocumentCategory' });

export const documentSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    moduleKey: moduleKeySchema,
    assetId: storedIdSchema.nullable(),
    assetName: z.string().nullable(),
    title: z.string(),
    category: categorySchema,
    fileId: storedIdSchema,
    mimeType: mimeTypeSchema,
    byteCount: z.int(),
    issuedOn: dateSchema,
    expiresOn: dateSchema.nullable(),
    holderMemberId: storedIdSchema
      .nullable()
      .meta({ description: 'Set for a training certificate.' }),
    version: z.int(),
    supersededBy: storedIdSchema.nullable(),
    uploadedBy: storedIdSchema,
    uploadedByName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Document' });

export const documentDetailSchema = documentSchema
  .extend({
    versions: z.array(documentSchema).meta({ description: 'Newest first, this one included.' }),
  })
  .meta({ id: 'DocumentDetail' });

const sortKeySchema = z.object({
  /** The cursor's module and those after it, whose order can change before the next request. */
  moduleKeys: z.array(moduleKeySchema).max(MODULE_KEYS.length),
  expiresOn: dateSchema.nullable(),
  title: createTextSchema('title'),
});

export const documentListQuerySchema = createPageQuerySchema(sortKeySchema).extend({
  parkId: idSchema.optional(),
  moduleKey: moduleKeySchema.optional(),
  assetId: idSchema.optional(),
  category: categorySchema.optional(),
  expiryStatus: expiryStatusSchema.optional(),
  search: searchWordsSchema,
});

export const documentPageSchema = createPageSchema(documentSchema).extend({
  /** Covers every page, and ignores the `expiryStatus` filter. Absent with `search`. */
  counts: expiryCountsSchema.optional(),
});

const editableFields = {
  moduleKey: moduleKeySchema,
  assetId: idSchema.nullable().optional(),
  title: createRequiredTextSchema('title'),
  category: categorySchema,
  fileId: idSchema,
  issuedOn: dateSchema,
  expiresOn: dateSchema.nullable().optional(),
};

export const createDocumentBodySchema = z.object({ parkId: idSchema, ...editableFields });

export const updateDocumentBodySchema = z.object(editableFields).partial();

export const renewDocumentBodySchema = z
  .object(editableFields)
  .pick({ title: true, fileId: true, issuedOn: true, expiresOn: true })
  .partial({ title: true });

export const deleteDocumentQuerySchema = z.object({ allVersions: booleanQuerySchema.optional() });

export type Document = z.input<typeof documentSchema>;
export type DocumentListQuery = z.output<typeof documentListQuerySchema>;
export type CreateDocumentBody = z.output<typeof createDocumentBodySchema>;
export type UpdateDocumentBody = z.output<typeof updateDocumentBodySchema>;
export type RenewDocumentBody = z.output<typeof renewDocumentBodySchema>;
