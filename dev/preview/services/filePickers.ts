import type { DocumentPicker } from '@/platform/documentPicker';
import type { ImagePicker } from '@/platform/imagePicker';
import type { PickedFile } from '@/platform/pickedFile';

import type { BlobFileSystem } from './fileSystem';

const OUTPUT_DIRECTORY = '/tmp/picked';

async function pickFiles(
  fileSystem: BlobFileSystem,
  attributes: { accept?: string; multiple?: boolean },
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async file => {
      const extension = file.name.replace(/^.*\./, '');
      const path = `${OUTPUT_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
      await fileSystem.writeBlob(path, file);
      return { path, name: file.name };
    }),
  );
}

/** Uses the browser's file chooser as the photo library. */
export function createImagePicker(fileSystem: BlobFileSystem): ImagePicker {
  return {
    async pickPhoto() {
      const [file] = await pickFiles(fileSystem, { accept: 'image/*' });
      return file?.path ?? null;
    },

    pickMedia: () => pickFiles(fileSystem, { accept: 'image/*,video/*', multiple: true }),

    removeTemporaryFiles: () => fileSystem.removePath(OUTPUT_DIRECTORY),
  };
}

export function createDocumentPicker(fileSystem: BlobFileSystem): DocumentPicker {
  return {
    pickArchives: () => pickFiles(fileSystem, { multiple: true }),
    removeTemporaryFiles: () => fileSystem.removePath(OUTPUT_DIRECTORY),
  };
}
