interface TransferRequest {
  url: string;
  token: string;
  /** The file's path in the `FileStore`. */
  path: string;
}

export interface DownloadRequest extends TransferRequest {
  /** For the whole download. The default is 60 seconds. */
  timeoutMs?: number;
}

export interface UploadRequest extends TransferRequest {
  /** The multipart text fields that accompany the `file` part. */
  fields: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * Transfers files between the `FileStore` and the API with a bearer token. Both calls resolve for
 * any HTTP status, and reject on a transport failure, a timeout or an abort.
 */
export interface FileTransfer {
  /** Creates the file only from a complete 2xx response. */
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
