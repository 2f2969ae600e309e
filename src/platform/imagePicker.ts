import type { PickedFile } from './pickedFile';

/** A picker may not open until the previous selection has been copied. */
export interface ImagePicker {
  /** Returns the path of a temporary copy, which may carry metadata, or null when cancelled. */
  pickPhoto(): Promise<string | null>;
  /**
   * Returns photos and videos with their names and metadata, or none when cancelled. An item that
   * cannot be loaded becomes an empty file. Needs no permission. Does not open once `signal` is aborted.
   */
  pickMedia(signal: AbortSignal): Promise<PickedFile[]>;
  /** Removes every copy that its caller has not moved, including those of an earlier process. */
  removeTemporaryFiles(): Promise<void>;
}
