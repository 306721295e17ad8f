import type { TransferResponse, UploadRequest } from './FileTransfer';

/**
 * Posts `request.fields`, then the part that `appendFile` adds. Uses XMLHttpRequest because fetch
 * reports no upload progress, and leaves Content-Type unset so that the platform adds the boundary.
 */
export function sendMultipart(
  { url, headers, fields, signal, onProgress }: UploadRequest,
  appendFile: (form: FormData) => void,
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();

    function abortUpload() {
      xhr.abort();
      reject(new Error(`The upload to ${url} was aborted.`));
    }

    if (signal.aborted) {
      abortUpload();
      return;
    }

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    appendFile(form);

    xhr.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.ontimeout = () => reject(new TypeError('Network request failed'));
    xhr.onloadend = () => signal.removeEventListener('abort', abortUpload);
    signal.addEventListener('abort', abortUpload);
    xhr.send(form);
  });
}
