import { AppError } from '@fernday/domain';
import pLimit from 'p-limit';
import type { Asset, ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

import type { FileSystem } from '@/platform/fileSystem';
import type { ImagePicker } from '@/platform/imagePicker';
import type { PickedFile } from '@/platform/pickedFile';

import { toFilePath } from './filePaths';

/** A limit of 0 is the system's maximum. Any other mode re-encodes, which discards EXIF. */
const MEDIA_OPTIONS: ImageLibraryOptions = {
  mediaType: 'mixed',
  selectionLimit: 0,
  assetRepresentationMode: 'current',
};

/** The camera writes to the same directory. On iOS the library's patch adds this prefix. */
const COPY_NAME_PREFIX = 'rn_image_picker_lib_temp_';

export interface ImageLibraries {
  /** Resolves on failure and on cancellation too. */
  launchImageLibrary(options: ImageLibraryOptions): Promise<ImagePickerResponse>;
  isStorageFull(): Promise<boolean>;
  listTemporaryPaths(): Promise<string[]>;
  writeTemporaryFile(base64: string, extension: string): Promise<string>;
  fileSystem: Pick<FileSystem, 'removePath'>;
}

export function createImagePicker(libraries: ImageLibraries): ImagePicker {
  // The library stores one callback. Replacing it while a selection is copied crashes on iOS.
  const enqueuePick = pLimit(1);

  /** An item has no `uri` when it could not be loaded, such as one in iCloud while offline. */
  async function toPickedFile({ uri, fileName = '' }: Asset): Promise<PickedFile> {
    const path = uri ? toFilePath(uri) : await libraries.writeTemporaryFile('', 'jpg');
    return { path, name: fileName };
  }

  async function removeTemporaryFiles(): Promise<void> {
    const temporaryPaths = await libraries.listTemporaryPaths();
    const copyPaths = temporaryPaths.filter(path => path.includes(`/${COPY_NAME_PREFIX}`));
    for (const path of copyPaths) {
      await libraries.fileSystem.removePath(path);
    }
  }

  async function pickFiles(options: ImageLibraryOptions): Promise<PickedFile[]> {
    const response = await libraries.launchImageLibrary(options);
    const { assets = [], didCancel, errorCode, errorMessage } = response;
    try {
      // The library ignores a failed write, so on a full disk any copy can be incomplete.
      if (!didCancel && (await libraries.isStorageFull())) {
        throw new AppError('storage-full', `There is no space for ${assets.length} picked files`);
      }
      if (errorCode) {
        throw new AppError('media-invalid', `Image picker error "${errorCode}": ${errorMessage}`);
      }
      return await Promise.all(assets.map(toPickedFile));
    } catch (error) {
      // A response with an `errorCode` does not list the copies that were made.
      await removeTemporaryFiles();
      throw error;
    }
  }

  return {
    async pickPhoto() {
      const [file] = await enqueuePick(() => pickFiles({ mediaType: 'photo' }));
      return file?.path ?? null;
    },

    pickMedia: signal => enqueuePick(() => (signal.aborted ? [] : pickFiles(MEDIA_OPTIONS))),

    removeTemporaryFiles,
  };
}
