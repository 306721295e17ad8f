import { v5 } from 'uuid';
import { z } from 'zod';
import { toApiError } from '../api/errors';
import { type TransferOptions, uploadFile } from '../api/fileTransfer';
import type { AppThunk } from '../store/store';
import { getMimeType } from './fileTypes';
import { getStagedPath } from './stagedFiles';
import { isStagedName } from './stagedNames';

const uploadResponseSchema = z.object({ fileId: z.string() });

/** Uploads the staged file `name` and resolves to its file id. Repeating it stores no second copy. */
export function uploadStagedFile({
  parkId,
  name,
  ...options
}: TransferOptions & { parkId: string; name: string }): AppThunk<Promise<string>> {
  return async (dispatch, _getState, context) => {
    const body = await dispatch(
      uploadFile({
        apiPath: '/files',
        path: getStagedPath(context, name),
        mimeType: getMimeType(name),
        // A file belongs to one park, so a form that moves to another park needs a new clientId.
        fields: { parkId, clientId: v5(`${parkId}/${name}`, v5.URL) },
        ...options,
      }),
    );
    const response = uploadResponseSchema.safeParse(body);
    if (!response.success) {
      throw toApiError(undefined, body);
    }
    return response.data.fileId;
  };
}

/** Resolves to the file ids of `photoIds`, uploading those that are staged. */
export function uploadPhotos(parkId: string, photoIds: string[]): AppThunk<Promise<string[]>> {
  return async dispatch => {
    const fileIds = [];
    // One at a time, because iOS builds each request body in memory.
    for (const name of photoIds) {
      fileIds.push(isStagedName(name) ? await dispatch(uploadStagedFile({ parkId, name })) : name);
    }
    return fileIds;
  };
}
