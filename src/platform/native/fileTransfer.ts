import BlobUtil from 'react-native-blob-util';

import type { FileTransfer } from '@/platform/fileTransfer';

import { assertDownloadComplete } from './assertDownloadComplete';
import { assertFileExists, classifyWriteError, fileSystem } from './fileSystem';
import { runTransfer } from './runTransfer';

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { url, path, headers } = request;
    // blob-util sends an empty body for a missing file.
    await assertFileExists(path);
    return runTransfer(request, reportProgress => {
      const upload = BlobUtil.config({})
        .fetch('PUT', url, headers, BlobUtil.wrap(path))
        .uploadProgress(reportProgress);
      const status = upload.then(response => response.info().status);
      return { status, cancel: () => upload.cancel() };
    });
  },

  async downloadFile(request) {
    const { url, path, headers } = request;
    try {
      return await runTransfer(request, reportProgress => {
        const download = BlobUtil.config({ path })
          .fetch('GET', url, headers)
          .progress(reportProgress);
        const status = download.then(async response => {
          await assertDownloadComplete(fileSystem, path, response.info().headers);
          return response.info().status;
        });
        return { status, cancel: () => download.cancel() };
      });
    } catch (error) {
      throw await classifyWriteError(error);
    }
  },
};
