import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { FileTransfer } from '@/platform/fileTransfer';
import { systemClock } from '@/platform/systemClock';

import { assertFileExists, classifyWriteError } from './fileSystem';
import { runTransfer, type TransferTask } from './runTransfer';

function toTransferTask(fetchTask: StatefulPromise<FetchBlobResponse>): TransferTask {
  return {
    status: fetchTask.then(response => response.info().status),
    cancel: () => fetchTask.cancel(),
  };
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { url, path, headers } = request;
    // blob-util sends an empty body for a missing file.
    await assertFileExists(path);
    return runTransfer(systemClock, request, reportProgress =>
      toTransferTask(
        BlobUtil.config({})
          .fetch('PUT', url, headers, BlobUtil.wrap(path))
          .uploadProgress(reportProgress),
      ),
    );
  },

  async downloadFile(request) {
    const { url, path, headers } = request;
    try {
      return await runTransfer(systemClock, request, reportProgress =>
        toTransferTask(
          BlobUtil.config({ path }).fetch('GET', url, headers).progress(reportProgress),
        ),
      );
    } catch (error) {
      throw await classifyWriteError(error);
    }
  },
};
