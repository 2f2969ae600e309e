import type { SharedFile, ShareResult, ShareSheet } from '@/platform/shareSheet';

import type { Device } from '../phone/device';
import type { BlobFileSystem } from './fileSystem';

/** Downloads shared files, and shows shared text in a dialog. */
export function createShareSheet({ systemUi }: Device, fileSystem: BlobFileSystem): ShareSheet {
  async function downloadFile({ path, fileName }: SharedFile): Promise<ShareResult> {
    const anchor = document.createElement('a');
    anchor.href = fileSystem.getUri(path);
    anchor.download = fileName;
    anchor.click();
    return 'completed';
  }

  return {
    shareFile: downloadFile,
    saveFile: downloadFile,
    async removeTemporaryFiles() {},
    async shareText(sharedText) {
      systemUi.setState({ sharedText });
      return 'completed';
    },
  };
}
