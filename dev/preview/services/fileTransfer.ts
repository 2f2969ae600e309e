import { AppError, runWithTimeout } from '@fernday/domain';
import { compact } from 'es-toolkit/array';

import type { FileTransfer, TransferRequest } from '@/platform/fileTransfer';

import type { BlobFileSystem } from './fileSystem';

/** `fetch` reports no progress, so the timeout applies to the whole transfer. */
function sendRequest(
  { url, headers, signal }: TransferRequest,
  options: RequestInit,
): Promise<{ status: number; body: Blob }> {
  return runWithTimeout(async timeout => {
    const combinedSignal = AbortSignal.any(compact([signal, timeout.signal]));
    try {
      const response = await fetch(url, { ...options, headers, signal: combinedSignal });
      return { status: response.status, body: await response.blob() };
    } catch (error) {
      throw new AppError('unreachable', `The transfer failed: ${String(error)}`);
    }
  });
}

export function createFileTransfer(fileSystem: BlobFileSystem): FileTransfer {
  return {
    async uploadFile(request) {
      const body = await fileSystem.readBlob(request.path);
      const { status } = await sendRequest(request, { method: 'PUT', body });
      request.onProgress?.(1);
      return { status };
    },

    async downloadFile(request) {
      const { status, body } = await sendRequest(request, { cache: 'no-store' });
      await fileSystem.writeBlob(request.path, body);
      request.onProgress?.(1);
      return { status };
    },
  };
}
