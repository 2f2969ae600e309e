export interface FileInfo {
  name: string;
  byteCount: number;
  modifiedAt: number;
}

/**
 * Every path is absolute and has no `file://` scheme. The root directories change when iOS updates
 * the app, so persist relative paths only. A write creates missing parent directories, replaces an
 * existing file, and rejects with the reason `storage-full` when the disk is full.
 */
export interface FileSystem {
  /** Persistent storage. */
  readonly documentDirectory: string;
  /** Storage that the operating system may clear. */
  readonly cacheDirectory: string;
  /** Returns a URI that `Image` and `VideoPlayer` can load. */
  getUri(path: string): string;
  /** Returns null when there is no file at `path`. */
  getByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Lists the files directly in `directory`; a missing directory has none. */
  listFiles(directory: string): Promise<FileInfo[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes when the file ends first. */
  readByteRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends `sourcePath` to `destinationPath`, which need not exist. A failure can remove it. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Keeps `directory`, which need not exist yet, out of the phone's backups until it is removed. */
  excludeFromBackups(directory: string): Promise<void>;
}
