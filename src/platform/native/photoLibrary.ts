import { commonStrings } from '@fernday/strings';
import { NativeModules, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { PhotoLibrary } from '@/platform/photoLibrary';

import { SCOPED_STORAGE_API_LEVEL, shareSheet } from './shareSheet';

export const photoLibrary: PhotoLibrary = {
  async saveMedia(file) {
    const { contentType, fileName, path } = file;
    const isVideo = contentType.startsWith('video/');
    if (Platform.OS !== 'android') {
      const isSaved = await NativeModules.PhotoLibraryModule.saveMedia(path, fileName, isVideo);
      return isSaved ? 'completed' : 'denied';
    }
    if (Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      return shareSheet.saveFile(file);
    }
    const descriptor = {
      name: fileName,
      parentFolder: commonStrings.appName,
      mimeType: contentType,
    };
    await BlobUtil.MediaCollection.copyToMediaStore(descriptor, isVideo ? 'Video' : 'Image', path);
    return 'completed';
  },
};
