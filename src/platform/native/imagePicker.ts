import { AppError } from '@fernday/domain';
import {
  type Asset,
  type ImageLibraryOptions,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { ImagePicker } from '@/platform/imagePicker';
import type { PickedFile } from '@/platform/pickedFile';

import { toFilePath } from './filePaths';
import { fileSystem, MIN_FREE_BYTES, writeTemporaryFile } from './fileSystem';

/** An item that could not be loaded, such as one in iCloud while offline, becomes an empty file. */
async function toPickedFile({ uri, fileName = '' }: Asset): Promise<PickedFile> {
  return { path: uri ? toFilePath(uri) : await writeTemporaryFile('', 'jpg'), name: fileName };
}

async function pickFiles(options: ImageLibraryOptions): Promise<PickedFile[]> {
  // The library resolves on failure and on cancellation too.
  const { assets = [], didCancel, errorCode, errorMessage } = await launchImageLibrary(options);
  const files = await Promise.all(assets.map(toPickedFile));
  // The library ignores a failed write, so on a full disk any copy can be incomplete.
  if (!didCancel && (await fileSystem.getFreeByteCount()) < MIN_FREE_BYTES) {
    await Promise.all(files.map(({ path }) => fileSystem.removePath(path)));
    throw new AppError('storage-full', `There is no space for ${files.length} picked files`);
  }
  if (errorCode) {
    throw new AppError('media-invalid', `Image picker error "${errorCode}": ${errorMessage}`);
  }
  return files;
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
