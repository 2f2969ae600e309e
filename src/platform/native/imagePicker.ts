import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '@/platform/imagePicker';

import { createImagePicker } from './createImagePicker';
import { documentPicker } from './documentPicker';
import { fileSystem, isStorageFull, listTemporaryPaths, writeTemporaryFile } from './fileSystem';

const photoPicker = createImagePicker({
  // The wrapper defers loading the library until the first pick.
  launchImageLibrary: options => launchImageLibrary(options),
  isStorageFull,
  listTemporaryPaths,
  writeTemporaryFile,
  fileSystem,
});

export const imagePicker: ImagePicker = {
  ...photoPicker,
  // Android's photo picker replaces a file's name, which can be its only date, with its media id.
  pickMedia: Platform.OS === 'android' ? documentPicker.pickAndroidMedia : photoPicker.pickMedia,
};
