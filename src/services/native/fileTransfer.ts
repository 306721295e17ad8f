import { downloadFile, stopDownload, type DownloadResultT } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest, FileTransfer } from '../FileTransfer';
import { sendMultipart } from '../sendMultipart';
import { fileStore } from './fileStore';
import { convertPathToUri, removeIfExists } from './fileSystem';
import { createTemporaryPath } from './temporaryFiles';

const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

function downloadToPath(
  { url, headers, signal, onProgress }: DownloadRequest,
  absolutePath: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new Error(`The download from ${url} was aborted.`);
    }

    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // A streamed export has no Content-Length, and its progress must still reset the stall timer.
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.(contentLength > 0 ? bytesWritten / contentLength : 0),
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: () => reject(new Error(`The download from ${url} was interrupted.`)),
    });

    function abortDownload() {
      stopDownload(jobId);
      reject(new Error(`The download from ${url} was aborted.`));
    }

    signal.addEventListener('abort', abortDownload);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', abortDownload));
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { path, mimeType } = request;
    // iOS neither starts nor fails a request whose multipart file is unreadable.
    if (!(await fileStore.hasFile(path))) {
      throw new Error(`Upload source "${path}" does not exist.`);
    }
    const uri = await fileStore.getUri(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    return sendMultipart(request, form => form.append('file', { uri, name, type: mimeType }));
  },

  async downloadFile(request) {
    const temporaryPath = await createTemporaryPath();
    try {
      const { statusCode, body } = await downloadToPath(request, temporaryPath);
      if (statusCode === 200) {
        await fileStore.importFile(convertPathToUri(temporaryPath), request.path);
      }
      return { status: statusCode, body: body ?? '' };
    } finally {
      await removeIfExists(temporaryPath);
    }
  },
};
