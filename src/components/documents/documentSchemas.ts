import { z } from 'zod';
import type { Document } from '../../api/generatedApi';
import { t } from '../../i18n';
import type { StagedFile } from '../../sync/stagedFiles';
import { MODULE_KEYS } from '../../utils/modules';
import { createRequiredTextSchema } from '../../utils/validation';
import { DOCUMENT_CATEGORIES } from './categories';

/** The value of a FileField. */
export const optionalFileSchema = z.custom<StagedFile | null>();

export function toFileValue({
  fileId,
  mimeType,
  byteCount,
}: Pick<Document, 'fileId' | 'mimeType' | 'byteCount'>): StagedFile {
  return { name: fileId, originalName: null, mimeType, byteCount };
}

const versionSchema = z
  .object({
    file: optionalFileSchema.refine(file => file !== null, t('documents.file.required')),
    title: createRequiredTextSchema(t('documents.form.titleRequired')),
    issuedOn: z.string(),
    expiresOn: z.string().nullable(),
  })
  .refine(({ issuedOn, expiresOn }) => expiresOn === null || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    error: t('documents.form.expiryTooEarly'),
    // Runs while other fields are still invalid, so the error appears as soon as a date is chosen.
    when: () => true,
  });

export const documentSchema = versionSchema.safeExtend({
  parkId: z.string(t('common.validation.park')),
  moduleKey: z.enum(MODULE_KEYS, t('documents.form.moduleRequired')),
  assetId: z.string().nullable(),
  category: z.enum(DOCUMENT_CATEGORIES),
});

/** A document that expired before must expire again; otherwise its reminders would stop unnoticed. */
export function createRenewalSchema(previous: Document) {
  return versionSchema.refine(
    ({ expiresOn }) => expiresOn !== null || previous.expiresOn === null,
    {
      path: ['expiresOn'],
      error: t('documents.form.expiryRequired'),
      when: () => true,
    },
  );
}
