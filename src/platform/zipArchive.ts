export interface ZipArchive {
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
  /** Stores the contents of `sourceDirectory` at the root of a new archive. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
}
