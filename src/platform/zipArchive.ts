export interface ZipEntry {
  /** As stored in the archive, so it can have backslashes or `..` segments. */
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isEncrypted: boolean;
}

export interface ZipArchive {
  /** Lists the files, without directories. Rejects when the archive has no readable index. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /**
   * Returns the output path of each of `entryPaths`; there is no file at that of a symbolic link. One
   * corrupt entry rejects the call. Every call scans the archive's index, so extract in batches.
   */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    signal: AbortSignal,
  ): Promise<string[]>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
  /** Stores the contents of `sourceDirectory` at the root of a new archive. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
}
