export interface PickedFile {
  /** A temporary copy with a unique name, which the caller owns. */
  path: string;
  /** The name that the user knows. */
  name: string;
}
