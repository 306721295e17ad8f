import { randomUUID } from 'node:crypto';
import { ApiError } from '../../http/errors.js';
import { requireAssets } from '../assets/requireAssets.js';
import { describeChanges } from '../audit/changes.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import { requireManager, requirePark } from '../auth/access.js';
import type { ActorContext } from '../auth/actor.js';
import { attachFiles } from '../files/attachments.js';
import { sendExpiryReminders } from '../notifications/expiryReminders.js';
import { requireReadableDocument } from './access.js';
import { requireExpiryInOrder } from './expiry.js';
import {
  type DocumentRow,
  findDocument,
  findDocumentByFile,
  insertDocument,
  linkDocumentVersions,
  listDocumentVersions,
  lockDocumentSeries,
  markDocumentDeleted,
  type NewDocument,
  saveDocument,
} from './queries.js';
import type {
  CreateDocumentBody,
  Document,
  RenewDocumentBody,
  UpdateDocumentBody,
} from './schemas.js';

const FIELD_LABELS = {
  parkId: 'park',
  title: 'title',
  category: 'category',
  moduleKey: 'module',
  assetId: 'asset',
  fileId: 'file',
  issuedOn: 'issue date',
  expiresOn: 'expiry date',
};

interface SaveResult {
  document: Document;
  isCreated: boolean;
}

async function recordDocumentEvent(
  context: ActorContext,
  { id, title, parkId }: Document,
  event: Pick<AuditEventInput, 'action' | 'detail'>,
) {
  await recordAuditEvent(context, {
    ...event,
    entityType: 'document',
    entityId: id,
    entityLabel: title,
    parkId,
  });
}

async function lockEditableDocument(context: ActorContext, id: string): Promise<DocumentRow> {
  await lockDocumentSeries(context.db, id);
  const document = await requireReadableDocument(context, await findDocument(context.db, id));
  requireManager(context.actor);
  if (document.holderMemberId) {
    throw new ApiError('forbidden', 'Change this certificate from its training record.');
  }
  return document;
}

/** Returns the document that an identical request created, for a retry after a lost response. */
async function findRepeatedDocument({ db, actor }: ActorContext, body: RenewDocumentBody) {
  const document = await findDocumentByFile(db, body.fileId);
  const isRepeat =
    document?.uploadedBy === actor.userId &&
    document.holderMemberId === null &&
    !describeChanges(document, { ...document, ...body }, FIELD_LABELS);
  return isRepeat ? document : undefined;
}

/** Inserts `document` and attaches its file. The caller authorises and audits. */
export async function addDocument(context: ActorContext, document: NewDocument) {
  requireExpiryInOrder(document.issuedOn, document.expiresOn ?? null, FIELD_LABELS.issuedOn);
  const id = randomUUID();
  await attachFiles(context, { type: 'document', id, parkId: document.parkId }, [document.fileId]);
  return insertDocument(context, id, document);
}

export async function createDocument(
  context: ActorContext,
  body: CreateDocumentBody,
): Promise<SaveResult> {
  requirePark(context.actor, body.parkId);
  requireManager(context.actor);
  const repeatedDocument = await findRepeatedDocument(context, body);
  if (repeatedDocument) {
    return { document: repeatedDocument, isCreated: false };
  }
  if (body.assetId) {
    await requireAssets(context.db, body.parkId, [body.assetId], 'assetId');
  }
  const document = await addDocument(context, body);
  await recordDocumentEvent(context, document, { action: 'created' });
  await sendExpiryReminders(context, [document.id]);
  return { document, isCreated: true };
}

export async function renewDocument(
  context: ActorContext,
  documentId: string,
  body: RenewDocumentBody,
): Promise<SaveResult> {
  const previous = await lockEditableDocument(context, documentId);
  if (previous.supersededBy) {
    const repeatedDocument = await findRepeatedDocument(context, body);
    if (repeatedDocument?.id !== previous.supersededBy) {
      throw new ApiError('conflict', 'This has already been renewed. Open its latest version.');
    }
    return { document: repeatedDocument, isCreated: false };
  }
  const version = previous.version + 1;
  const document = await addDocument(context, { ...previous, expiresOn: null, ...body, version });
  await linkDocumentVersions(context.db, document.seriesId);
  await recordDocumentEvent(context, document, {
    action: 'renewed',
    detail: `Added version ${version}.`,
  });
  await sendExpiryReminders(context, [document.id]);
  return { document, isCreated: true };
}

export async function updateDocument(
  context: ActorContext,
  documentId: string,
  changes: UpdateDocumentBody,
): Promise<Document> {
  const before = await lockEditableDocument(context, documentId);
  const after = { ...before, ...changes };
  const detail = describeChanges(before, after, FIELD_LABELS);
  if (!detail) {
    return before;
  }
  const { id, parkId, assetId } = after;
  requireExpiryInOrder(after.issuedOn, after.expiresOn, FIELD_LABELS.issuedOn);
  if (assetId && assetId !== before.assetId) {
    await requireAssets(context.db, parkId, [assetId], 'assetId');
  }
  await attachFiles(context, { type: 'document', id, parkId }, [after.fileId]);
  const document = await saveDocument(context.db, after);
  await recordDocumentEvent(context, document, { action: 'updated', detail });
  await sendExpiryReminders(context, [id]);
  return document;
}

/** Deleting only the current version makes the previous one current again. */
export async function deleteDocument(
  context: ActorContext,
  documentId: string,
  options: { allVersions?: boolean },
): Promise<void> {
  const document = await lockEditableDocument(context, documentId);
  await markDocumentDeleted(context, documentId, options);
  await linkDocumentVersions(context.db, document.seriesId);
  await recordDocumentEvent(context, document, {
    action: 'deleted',
    detail: options.allVersions ? 'Deleted every version.' : `Deleted version ${document.version}.`,
  });
  const [currentVersion] = await listDocumentVersions(context.db, documentId);
  if (currentVersion) {
    await sendExpiryReminders(context, [currentVersion.id]);
  }
}
