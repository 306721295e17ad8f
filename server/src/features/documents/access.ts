import { createNotFoundError } from '../../http/errors.js';
import type { ActorContext } from '../auth/actor.js';
import { findVisibleTrainee } from '../trainingRecords/trainees.js';
import type { Document } from './schemas.js';

/** A training certificate is as visible as its holder's records, whichever park stores it. */
export async function canReadDocument(context: ActorContext, document: Document): Promise<boolean> {
  if (document.holderMemberId === null) {
    return context.actor.parkIds.includes(document.parkId);
  }
  return (await findVisibleTrainee(context, document.holderMemberId)) !== undefined;
}

export async function requireReadableDocument<Row extends Document>(
  context: ActorContext,
  document: Row | undefined,
): Promise<Row> {
  if (!document || !(await canReadDocument(context, document))) {
    throw createNotFoundError('document');
  }
  return document;
}
