import { unzipSync, zipSync } from 'fflate';
import { toBlob } from 'html-to-image';

import type { ImagePicker } from '@/platform/imagePicker';
import type { SharedFile, ShareResult, ShareSheet } from '@/platform/shareSheet';
import type { ViewCapture } from '@/platform/viewCapture';
import type { ZipArchive } from '@/platform/zipArchive';

import type { Device } from '../phone/device';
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

/** Downloads shared files, and shows shared text in a dialog. */
export function createShareSheet({ systemUi }: Device, fileSystem: BlobFileSystem): ShareSheet {
  async function downloadFile({ path, fileName }: SharedFile): Promise<ShareResult> {
    const anchor = document.createElement('a');
    anchor.href = await fileSystem.getUri(path);
    anchor.download = fileName;
    anchor.click();
    return 'completed';
  }

  return {
    shareFile: downloadFile,
    saveFile: downloadFile,
    async shareText(sharedText) {
      systemUi.setState({ sharedText });
      return 'completed';
    },
  };
}

export function createViewCapture(fileSystem: BlobFileSystem): ViewCapture {
  return {
    async captureView(view, { widthPx, heightPx }) {
      const png =
        view instanceof HTMLElement &&
        (await toBlob(view, { canvasWidth: widthPx, canvasHeight: heightPx, pixelRatio: 1 }));
      if (!png) {
        throw new Error(`The view cannot be rendered at ${widthPx}×${heightPx}`);
      }
      return fileSystem.writeTemporaryFile(png, 'png');
    },
  };
}

export function createZipArchive(fileSystem: BlobFileSystem): ZipArchive {
  const readBytes = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());

  return {
    async extractArchive(archivePath, outputDirectory) {
      const archive = await readBytes(await fileSystem.readBlob(archivePath));
      const entries = unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') });
      for (const [name, bytes] of Object.entries(entries)) {
        await fileSystem.writeBlob(`${outputDirectory}/${name}`, new Blob([bytes]));
      }
    },

    async createArchive(sourceDirectory, archivePath) {
      const entries: Record<string, Uint8Array> = {};
      for (const { path, blob } of await fileSystem.listFilesRecursively(sourceDirectory)) {
        entries[path.slice(sourceDirectory.length + 1)] = await readBytes(blob);
      }
      await fileSystem.writeBlob(archivePath, new Blob([zipSync(entries, { level: 0 })]));
    },
  };
}
