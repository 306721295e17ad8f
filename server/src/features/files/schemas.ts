import { z } from 'zod';
import { idSchema, storedIdSchema } from '../../http/schemas.js';
import { TemporaryFile } from '../../storage/TemporaryFile.js';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

export const mimeTypeSchema = z
  .enum(['application/pdf', 'image/jpeg', 'image/png'])
  .meta({ id: 'MimeType' });

export const uploadBodySchema = z.object({
  parkId: idSchema,
  clientId: idSchema.optional().meta({ description: 'Repeating it returns the first upload.' }),
  file: z
    .instanceof(TemporaryFile, { error: 'Choose a file to upload.' })
    .meta({ type: 'string', format: 'binary' }),
});

export const uploadedFileSchema = z
  .object({
    fileId: storedIdSchema,
    clientId: storedIdSchema,
    mimeType: mimeTypeSchema,
    byteCount: z.int(),
  })
  .meta({ id: 'UploadedFile' });

export const downloadQuerySchema = z.object({
  size: z.enum(['thumbnail']).optional().meta({ description: 'A small JPEG of an image.' }),
});

export type MimeType = z.output<typeof mimeTypeSchema>;
export type UploadBody = z.output<typeof uploadBodySchema>;
