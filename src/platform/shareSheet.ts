export interface SharedFile {
  path: string;
  /** The name that the receiver sees, with its extension. */
  fileName: string;
  contentType: string;
}

export type ShareResult = 'completed' | 'dismissed';

/** `shared`: the phone could only pass the file to another app, which may not have stored it. */
export type SaveResult = ShareResult | 'shared';

export interface ShareSheet {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
  /** Stores a copy outside the app, where the platform keeps the user's files. */
  saveFile(file: SharedFile): Promise<SaveResult>;
  /** Removes the temporary copy that `shareFile` and `saveFile` keep for their receiver. */
  removeTemporaryFiles(): Promise<void>;
}
