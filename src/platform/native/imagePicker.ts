import { AppError } from '@fernday/domain';
import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '@/platform/imagePicker';

import { toFilePath } from './filePaths';

export const imagePicker: ImagePicker = {
  async pickPhoto() {
    // The library resolves on failure and on cancellation too.
    const { assets, errorCode, errorMessage } = await launchImageLibrary({ mediaType: 'photo' });
    if (errorCode) {
      throw new AppError('media-invalid', `Image picker error "${errorCode}": ${errorMessage}`);
    }
    const uri = assets?.[0]?.uri;
    return uri ? toFilePath(uri) : null;
  },
};
