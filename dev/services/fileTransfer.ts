import type { FileTransfer } from '../../src/services/FileTransfer';
import { readBlob, writeBlob } from './fileStore';

/** Reports progress on completion only, because `fetch` has no upload progress. */
export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, path, signal, onProgress, fields, mimeType }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    body.append('file', new File([await readBlob(path)], fileName, { type: mimeType }));
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.status !== 200) {
      return { status: response.status, body: await response.text() };
    }
    await writeBlob(path, await response.blob());
    onProgress?.(1);
    return { status: response.status, body: '' };
  },
};
