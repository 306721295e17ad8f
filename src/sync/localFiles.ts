import { downloadFile, getDownloadPath, type TransferOptions } from '../api/fileTransfer';
import type { AppThunk } from '../store/store';
import { getExtension } from './fileTypes';
import { getStagedPath } from './stagedFiles';
import { isStagedName } from './stagedNames';

export interface LocalFile {
  /** The FileStore path, for sharing. */
  path: string;
  /** For `Image` and `PdfView`. */
  uri: string;
}

export interface FileVariant {
  /** Defaults to JPEG. */
  mimeType?: string;
  size?: 'thumbnail';
}

/** Resolves a staged name or a file id to a file on the phone, downloading it only once. */
export function getLocalFile(
  fileId: string,
  { mimeType, size, ...options }: FileVariant & TransferOptions,
): AppThunk<Promise<LocalFile>> {
  return async (dispatch, _getState, context) => {
    const { fileStore } = context.services;
    const isStaged = isStagedName(fileId);
    const fileName = `${fileId}-${size ?? 'original'}.${getExtension(mimeType)}`;
    const path = isStaged ? getStagedPath(context, fileId) : getDownloadPath(context, fileName);
    if (!isStaged && !(await fileStore.hasFile(path))) {
      const apiPath = size ? `/files/${fileId}?size=${size}` : `/files/${fileId}`;
      await dispatch(downloadFile({ apiPath, fileName, ...options }));
    }
    return { path, uri: await fileStore.getUri(path) };
  };
}
