import type { PickedFile } from './pickedFile';

export interface DocumentPicker {
  /**
   * Returns no files when cancelled. A file need not be a ZIP archive. Rejects with the reason
   * `storage-full` when the copies cannot fit.
   */
  pickArchives(): Promise<PickedFile[]>;
}
