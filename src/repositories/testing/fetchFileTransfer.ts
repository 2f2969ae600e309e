import type { FileTransfer } from '@/platform/fileTransfer';
import type { FakeFileSystem } from '@/testing/fakeFileSystem';

/** Sends the files of `fileSystem` over HTTP. A download reports its status and stores nothing. */
export function createFetchFileTransfer(fileSystem: FakeFileSystem): FileTransfer {
  return {
    uploadFile: async ({ url, headers, path }) =>
      fetch(url, { method: 'PUT', headers, body: await fileSystem.readText(path) }),
    downloadFile: ({ url }) => fetch(url),
  };
}
