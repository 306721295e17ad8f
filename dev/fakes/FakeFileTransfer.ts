import type {
  DownloadRequest,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../../src/services/FileTransfer';
import type { FakeFileStore } from './FakeFileStore';
import { buildFileBytes } from './fileBytes';

type FakeUpload = UploadRequest & { bytes: Uint8Array };

interface FakeDownloadResponse {
  status: number;
  body?: string;
  /** The content for status 200. Defaults to a JPEG. */
  bytes?: Uint8Array;
}

type Handler<Input, Output> = (request: Input) => Output | Promise<Output>;

function failRequest(): never {
  throw new TypeError('Network request failed');
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectTransfer = () => reject(new Error('The transfer was aborted.'));
    if (signal.aborted) {
      rejectTransfer();
    }
    signal.addEventListener('abort', rejectTransfer);
  });
}

/** Delegates to `handleUpload` and `handleDownload`, which default to a network failure. */
export class FakeFileTransfer implements FileTransfer {
  readonly uploads: FakeUpload[] = [];
  readonly downloads: DownloadRequest[] = [];
  handleUpload: Handler<FakeUpload, TransferResponse> = failRequest;
  handleDownload: Handler<DownloadRequest, FakeDownloadResponse> = failRequest;

  constructor(private readonly fileStore: FakeFileStore) {}

  async uploadFile(request: UploadRequest) {
    const bytes = this.fileStore.files.get(request.path);
    if (!bytes) {
      throw new Error(`Upload source "${request.path}" does not exist.`);
    }
    const upload = { ...request, bytes };
    this.uploads.push(upload);
    return Promise.race([this.handleUpload(upload), rejectOnAbort(request.signal)]);
  }

  async downloadFile(request: DownloadRequest) {
    this.downloads.push(request);
    const response = await Promise.race([
      this.handleDownload(request),
      rejectOnAbort(request.signal),
    ]);
    if (response.status === 200) {
      this.fileStore.files.set(request.path, response.bytes ?? buildFileBytes('jpeg'));
    }
    return { status: response.status, body: response.body ?? '' };
  }
}
