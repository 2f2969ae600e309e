import { AppError } from '@fernday/domain';
import {
  type Asset,
  type ImageLibraryOptions,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { ImagePicker } from '@/platform/imagePicker';
import type { PickedFile } from '@/platform/pickedFile';

import { toFilePath } from './filePaths';
import { classifyWriteError } from './fileSystem';

async function pickFiles(options: ImageLibraryOptions): Promise<PickedFile[]> {
  // The library resolves on failure and on cancellation too.
  const { assets = [], errorCode, errorMessage } = await launchImageLibrary(options);
  if (errorCode) {
    throw await classifyWriteError(
      new AppError('media-invalid', `Image picker error "${errorCode}": ${errorMessage}`),
    );
  }
  return assets
    .filter((asset): asset is Asset & { uri: string } => asset.uri !== undefined)
    .map(({ uri, fileName }) => ({ path: toFilePath(uri), name: fileName ?? '' }));
}

export const imagePicker: ImagePicker = {
  async pickPhoto() {
    const [file] = await pickFiles({ mediaType: 'photo' });
    return file?.path ?? null;
  },

  // A limit of 0 is the system's maximum. Any other mode re-encodes, which discards EXIF.
  pickMedia: () =>
    pickFiles({ mediaType: 'mixed', selectionLimit: 0, assetRepresentationMode: 'current' }),
};
