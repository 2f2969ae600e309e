export interface ImagePicker {
  /** Returns the path of a temporary copy, which may carry metadata, or null when cancelled. */
  pickPhoto(): Promise<string | null>;
}
