import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';

import type { SharedFile, ShareResult, ShareSheet } from '@/platform/shareSheet';

import { toFileUri } from './filePaths';
import { fileSystem } from './fileSystem';

/** From this Android version on, an app can add files to shared storage without a permission. */
export const SCOPED_STORAGE_API_LEVEL = 29;

/** Holds a copy of the last shared file, which its receiver may read after the sheet has closed. */
const SHARE_DIRECTORY = `${fileSystem.cacheDirectory}/share`;

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success ? 'completed' : 'dismissed';
  } catch (error) {
    // The iOS document picker rejects on dismissal despite failOnCancel.
    if (error instanceof Error && 'code' in error && error.code === 'CANCELLED') {
      return 'dismissed';
    }
    throw error;
  }
}

/** Copies the file into the cache directory, the only one that Android can share from. */
async function prepareFile({ path, fileName, contentType }: SharedFile): Promise<ShareOptions> {
  const sharedPath = `${SHARE_DIRECTORY}/${fileName}`;
  await fileSystem.removePath(SHARE_DIRECTORY);
  await fileSystem.copyFile(path, sharedPath);
  return { url: toFileUri(sharedPath), type: contentType };
}

async function saveToDownloads({ path, fileName, contentType }: SharedFile): Promise<ShareResult> {
  const descriptor = { name: fileName, parentFolder: '', mimeType: contentType };
  await BlobUtil.MediaCollection.copyToMediaStore(descriptor, 'Download', path);
  return 'completed';
}

export const shareSheet: ShareSheet = {
  shareText: text => openShareSheet({ message: text }),

  shareFile: async file => openShareSheet(await prepareFile(file)),

  async saveFile(file) {
    if (Platform.OS !== 'android') {
      return openShareSheet({ ...(await prepareFile(file)), saveToFiles: true });
    }
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
      return saveToDownloads(file);
    }
    return (await shareSheet.shareFile(file)) === 'completed' ? 'shared' : 'dismissed';
  },

  removeTemporaryFiles: () => fileSystem.removePath(SHARE_DIRECTORY),
};
