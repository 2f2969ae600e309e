import type { ImagePicker } from '@/platform/imagePicker';

import type { BlobFileSystem } from './fileSystem';

/** Uses the browser's file chooser as the photo library. */
export function createImagePicker(fileSystem: BlobFileSystem): ImagePicker {
  return {
    async pickPhoto() {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.[0];
      return file ? fileSystem.writeTemporaryFile(file, 'jpg') : null;
    },
  };
}
