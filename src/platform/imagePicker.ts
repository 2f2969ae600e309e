import type { PickedFile } from './pickedFile';

export interface ImagePicker {
  /** Returns the path of a temporary copy, which may carry metadata, or null when cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Returns photos and videos with their metadata, or none when cancelled. Needs no permission. */
  pickMedia(): Promise<PickedFile[]>;
}
