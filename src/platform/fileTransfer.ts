export interface TransferRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Streams files over HTTP. Both methods resolve with the HTTP status of any response, and reject
 * with the reason `unreachable` when the connection fails, stalls or is aborted.
 */
export interface FileTransfer {
  /** Sends the file at `path` as the body of a PUT request with a fixed Content-Length. */
  uploadFile(request: TransferRequest): Promise<{ status: number }>;
  /** Writes the response body to `path`. The file is valid only when the status is 200. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}
