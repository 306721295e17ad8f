import type { DownloadRequest, TransferResponse } from '../services/FileTransfer';
import type { StoreContext } from '../store/context';
import { DOWNLOADS_DIRECTORY } from '../store/storageKeys';
import type { AppThunk } from '../store/store';
import { getAuthHeaders } from './baseQuery';
import { toApiError } from './errors';

/** The longest interval between two progress events. */
export const STALL_TIMEOUT_MS = 30_000;
/** An upload reports completion when its last byte enters the socket buffer, not when it arrives. */
const RESPONSE_TIMEOUT_MS = 90_000;

export interface TransferOptions {
  /** Aborting it rejects the transfer. */
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

interface Transfer extends TransferOptions {
  /** The API path and query, such as "/files/1?size=thumbnail". */
  apiPath: string;
  /** FileStore path of the source or destination. */
  path: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves to the parsed body of a 2xx response. Rejects with an ApiError otherwise. */
async function runTransfer(
  context: StoreContext,
  { apiPath, path, signal, onProgress }: Transfer,
  sendRequest: (request: DownloadRequest) => Promise<TransferResponse>,
): Promise<unknown> {
  const parentSignals = signal ? [context.signal, signal] : [context.signal];
  if (parentSignals.some(parentSignal => parentSignal.aborted)) {
    throw toApiError(undefined, undefined);
  }
  const abortController = new AbortController();
  const abortTransfer = () => abortController.abort();
  parentSignals.forEach(parentSignal => parentSignal.addEventListener('abort', abortTransfer));
  let timeoutId = setTimeout(abortTransfer, STALL_TIMEOUT_MS);

  const response = await sendRequest({
    url: context.services.apiUrl + apiPath,
    headers: getAuthHeaders(context),
    path,
    signal: abortController.signal,
    onProgress(fraction) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortTransfer, fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
      onProgress?.(fraction);
    },
  }).catch(() => undefined);
  clearTimeout(timeoutId);
  parentSignals.forEach(parentSignal => parentSignal.removeEventListener('abort', abortTransfer));

  const body = response && parseJson(response.body);
  if (response?.status === 200 || response?.status === 201) {
    return body;
  }
  const error = toApiError(response?.status, body);
  if (error.code === 'unauthenticated') {
    context.session?.end('expired');
  }
  throw error;
}

/** Posts the file at `path` after the multipart `fields`, and resolves to the parsed response. */
export function uploadFile({
  fields,
  mimeType,
  ...transfer
}: Transfer & { fields: Record<string, string>; mimeType: string }): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, context) =>
    runTransfer(context, transfer, request =>
      context.services.fileTransfer.uploadFile({ ...request, fields, mimeType }),
    );
}

export function getDownloadPath({ session }: StoreContext, fileName: string): string {
  return `${DOWNLOADS_DIRECTORY}/${session?.userId}/${fileName}`;
}

/** Saves `apiPath` as `fileName` in the user's download directory, and resolves to its path. */
export function downloadFile({
  fileName,
  ...transfer
}: Omit<Transfer, 'path'> & { fileName: string }): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, context) => {
    const path = getDownloadPath(context, fileName);
    await runTransfer(context, { ...transfer, path }, request =>
      context.services.fileTransfer.downloadFile(request),
    );
    return path;
  };
}
