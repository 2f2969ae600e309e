import { AppError } from '@fernday/domain';

import type { FileTransfer } from '@/platform/fileTransfer';

import type { BlobFileSystem } from './fileSystem';

export function createFileTransfer(fileSystem: BlobFileSystem): FileTransfer {
  return {
    async uploadFile({ url, path, headers, onProgress, signal }) {
      const body = await fileSystem.readBlob(path);
      const { status } = await fetch(url, { method: 'PUT', body, headers, signal }).catch(
        throwUnreachableError,
      );
      onProgress?.(1);
      return { status };
    },

    async downloadFile({ url, path, headers, onProgress, signal }) {
      const response = await fetch(url, { cache: 'no-store', headers, signal }).catch(
        throwUnreachableError,
      );
      await fileSystem.writeBlob(path, await response.blob().catch(throwUnreachableError));
      onProgress?.(1);
      return { status: response.status };
    },
  };
}

function throwUnreachableError(error: unknown): never {
  throw new AppError('unreachable', `The transfer failed: ${String(error)}`);
}
