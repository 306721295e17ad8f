interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** FileStore path of the source or destination. */
  path: string;
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface UploadRequest extends TransferRequest {
  /** Multipart text fields, sent before the `file` part. */
  fields: Record<string, string>;
  mimeType: string;
}

export type DownloadRequest = TransferRequest;

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a download with status 200. */
  body: string;
}

/** Both methods resolve for any HTTP status, and reject on a network failure or an abort. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Creates the file at `path` only after a complete response with status 200. */
  downloadFile(request: DownloadRequest): Promise<TransferResponse>;
}
