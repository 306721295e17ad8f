import type { FileTransfer } from '../../src/services/FileTransfer';
import { sendMultipart } from '../../src/services/sendMultipart';
import { readBlob, writeBlob } from './fileStore';
import { sendUnlessAirplaneMode } from './network';

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { path, mimeType } = request;
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const file = new File([await readBlob(path)], fileName, { type: mimeType });
    return sendUnlessAirplaneMode(() => sendMultipart(request, form => form.append('file', file)));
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
