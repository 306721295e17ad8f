import { type ApiError, isApiError } from '../api/errors';
import { uploadProgressed } from '../store/slices/outboxSlice';
import type { AppThunk } from '../store/store';
import { correctFutureTime } from './clockCorrection';
import { updateEntry } from './entryStorage';
import { postItem } from './itemRequests';
import { acknowledgeItem } from './sentItems';
import { getStagedPath } from './stagedFiles';
import { findStagedNames, replaceStagedNames } from './stagedNames';
import type { DeliveryState, OutboxItem } from './types';
import { uploadStagedFile } from './uploads';

const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

function isRefusal(error: unknown): error is ApiError {
  return isApiError(error) && REFUSAL_STATUSES.includes(error.status);
}

/** The write is optional, because a full disk must not stop items from leaving the phone. */
function updateDelivery(clientId: string, changes: Partial<DeliveryState>) {
  return updateEntry(
    clientId,
    entry => (entry.item ? { ...entry, item: { ...entry.item, ...changes } } : entry),
    { isWriteOptional: true },
  );
}

/** Uploads each photo of `item` that has no file id and still exists, and resolves to all the ids. */
function uploadItemPhotos(item: OutboxItem): AppThunk<Promise<DeliveryState['fileIds']>> {
  return async (dispatch, _getState, context) => {
    const names = findStagedNames(item.body);
    let { fileIds } = item;
    for (const [photoIndex, name] of names.entries()) {
      const path = getStagedPath(context, name);
      if (name in fileIds || !(await context.services.fileStore.hasFile(path))) {
        continue;
      }
      const onProgress = (fraction: number) =>
        dispatch(uploadProgressed({ photoIndex, photoCount: names.length, fraction }));
      onProgress(0);
      const fileId = await dispatch(uploadStagedFile({ parkId: item.parkId, name, onProgress }));
      fileIds = { ...fileIds, [name]: fileId };
      await dispatch(updateDelivery(item.clientId, { fileIds }));
    }
    return fileIds;
  };
}

function deliverItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async dispatch => {
    const fileIds = await dispatch(uploadItemPhotos(item));
    // Stored before the request, because the app can be killed while it is in flight.
    await dispatch(updateDelivery(item.clientId, { isOutcomeUnknown: true }));
    const postedItem = await dispatch(postItem(replaceStagedNames(item, fileIds)));
    await dispatch(
      acknowledgeItem({
        ...postedItem,
        status: 'sent',
        isOutcomeUnknown: false,
        acknowledgedAt: Date.now(),
        missingPhotoCount: findStagedNames(item.body).filter(name => !(name in fileIds)).length,
      }),
    );
  };
}

/** Resolves to an amended item to send at once, or to undefined if only the user can act. */
function amendRefusedItem(
  item: OutboxItem,
  refusal: ApiError,
): AppThunk<Promise<OutboxItem | undefined>> {
  return async dispatch => {
    if (refusal.code === 'file_missing' && Object.keys(item.fileIds).length > 0) {
      // The server deletes uploads that stay unattached, and the staged copies are still here.
      return { ...item, fileIds: {} };
    }
    return dispatch(correctFutureTime(item, refusal));
  };
}

/** Resolves when `item` is acknowledged or refused. Rejects if it must be tried again. */
export function sendItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async dispatch => {
    const { clientId, isOutcomeUnknown } = item;
    try {
      await dispatch(deliverItem(item));
    } catch (error) {
      if (isApiError(error) && error.code !== 'unreachable') {
        // The server rolled this attempt back; only an earlier one can have been stored.
        await dispatch(updateDelivery(clientId, { isOutcomeUnknown }));
      }
      if (!isRefusal(error)) {
        throw error;
      }
      const amendedItem = await dispatch(amendRefusedItem(item, error));
      await dispatch(
        amendedItem
          ? sendItem(amendedItem)
          : updateDelivery(clientId, {
              status: 'refused',
              refusal: error,
              isOutcomeUnknown: false,
            }),
      );
    }
  };
}
