import { toBlob } from 'html-to-image';

import type { ViewCapture } from '@/platform/viewCapture';

import type { BlobFileSystem } from './fileSystem';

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
