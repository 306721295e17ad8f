import { createFieldError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';
import {
  findDocument,
  lockDocumentSeries,
  markDocumentDeleted,
  saveDocument,
} from '../documents/queries.js';
import { addDocument } from '../documents/service.js';
import { createFileMissingError } from '../files/attachments.js';
import { findFile } from '../files/queries.js';
import type { TrainingRecordFields } from './queries.js';
import type { UpdateTrainingBody } from './schemas.js';

/** The fields of a certificate that follow its training record. */
function getCertificateFields(record: TrainingRecordFields) {
  return {
    holderMemberId: record.memberId,
    moduleKey: 'training',
    category: 'certificate',
    title: `${record.course}, ${record.memberName}`,
    issuedOn: record.completedOn,
    expiresOn: record.expiresOn,
  } as const;
}

/** Inserts the document with its holder already set, so that it is never visible to the park. */
async function addCertificate(context: ActorContext, record: TrainingRecordFields, fileId: string) {
  const file = await findFile(context.db, fileId);
  if (!file || !context.actor.parkIds.includes(file.parkId)) {
    throw createFileMissingError();
  }
  return addDocument(context, { ...getCertificateFields(record), parkId: file.parkId, fileId });
}

async function lockUnheldCertificate({ db, actor }: ActorContext, id: string) {
  await lockDocumentSeries(db, id);
  const document = await findDocument(db, id);
  if (!document || !actor.parkIds.includes(document.parkId) || document.holderMemberId) {
    throw createFieldError('documentId', 'This certificate isn’t available. Upload it again.');
  }
  // The other versions of a renewed document would stay visible to the park.
  if (document.category !== 'certificate' || document.version > 1 || document.supersededBy) {
    throw createFieldError('documentId', 'Choose a certificate that has never been renewed.');
  }
  return document;
}

/** Applies `changes` to the certificate of `record`, and returns the resulting document's id. */
export async function saveCertificate(
  context: ActorContext,
  record: TrainingRecordFields,
  changes: Pick<UpdateTrainingBody, 'certificateFileId' | 'documentId'>,
): Promise<string | null> {
  const { certificateFileId, documentId } = changes;
  const previous = record.documentId
    ? await findDocument(context.db, record.documentId)
    : undefined;
  let certificate = previous;
  if (certificateFileId && certificateFileId !== previous?.fileId) {
    certificate = await addCertificate(context, record, certificateFileId);
  } else if (documentId && documentId !== previous?.id) {
    certificate = await lockUnheldCertificate(context, documentId);
  } else if (certificateFileId === null || documentId === null) {
    certificate = undefined;
  }

  if (previous && previous !== certificate) {
    await markDocumentDeleted(context, previous.id);
  }
  if (certificate) {
    await saveDocument(context.db, { ...certificate, ...getCertificateFields(record) });
  }
  return certificate?.id ?? null;
}
