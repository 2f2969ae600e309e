import type { PickedFile } from './pickedFile';

export interface DocumentPicker {
  /**
   * Returns no files when cancelled. A file need not be a ZIP archive. Rejects with the reason
   * `storage-full` when the copies cannot fit. Once `signal` is aborted, it copies no further file.
   */
  pickArchives(signal: AbortSignal): Promise<PickedFile[]>;
  /** Removes every copy that its caller has not moved, including those of an earlier process. */
  removeTemporaryFiles(): Promise<void>;
}
