import { AppError, getErrorReason } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { v4 as createUuid } from 'uuid';

import { getExtension } from './fileNames';
import { assertNotAborted, type ReaderServices } from './readContext';
import type { MediaLocation } from './sourceTypes';

type ExtractionServices = Pick<ReaderServices, 'fileSystem' | 'zipArchive'>;
type EntryLocation = MediaLocation & { entryPath: string };

interface Extraction extends ExtractionServices {
  archivePath: string;
  outputDirectory: string;
  signal: AbortSignal;
}

/** Maps the path of an entry to that of its extracted file. */
type OutputPaths = Map<string, string>;

/** Extracts `locations` with one ZIP call. Returns null when one of them is corrupt. */
async function extractBatch(
  { fileSystem, zipArchive, archivePath, outputDirectory, signal }: Extraction,
  locations: EntryLocation[],
): Promise<OutputPaths | null> {
  const byteCount = sumBy(locations, location => location.byteCount);
  if (byteCount > (await fileSystem.getFreeByteCount())) {
    throw new AppError('storage-full', `There is no space to extract ${byteCount} bytes`);
  }
  const entryPaths = [...new Set(locations.map(location => location.entryPath))];
  const batchDirectory = `${outputDirectory}/${createUuid()}`;
  try {
    const paths = await zipArchive
      .extractEntries(archivePath, entryPaths, batchDirectory, signal)
      .catch(error => (getErrorReason(error) === 'storage-full' ? Promise.reject(error) : null));
    assertNotAborted(signal);
    if (!paths) {
      return null;
    }
    const outputPaths: OutputPaths = new Map();
    for (const [index, entryPath] of entryPaths.entries()) {
      const path = paths[index];
      if (path && (await fileSystem.getByteCount(path)) !== null) {
        // Media libraries parse a path as a URL, so the entry's own name is not safe.
        const outputPath = `${outputDirectory}/${createUuid()}${getExtension(entryPath)}`;
        await fileSystem.moveFile(path, outputPath);
        outputPaths.set(entryPath, outputPath);
      }
    }
    return outputPaths;
  } finally {
    await fileSystem.removePath(batchDirectory);
  }
}

/** A corrupt entry fails its whole batch, so the entries are then extracted one at a time. */
async function extractIntactEntries(
  extraction: Extraction,
  locations: EntryLocation[],
): Promise<OutputPaths> {
  const batchPaths = locations.length > 1 ? await extractBatch(extraction, locations) : null;
  if (batchPaths) {
    return batchPaths;
  }
  const outputPaths: OutputPaths = new Map();
  for (const location of locations) {
    const paths = await extractBatch(extraction, [location]);
    paths?.forEach((path, entryPath) => outputPaths.set(entryPath, path));
  }
  return outputPaths;
}

/**
 * Returns a path for each of `locations`: the picked file itself in `directory`, a new file in
 * `outputDirectory` for an entry, or null for a corrupt entry. Rejects with the reason
 * `import-file-missing` or `storage-full`. Locations of the same entry share one file.
 */
export async function extractMedia(
  { fileSystem, zipArchive }: ExtractionServices,
  directory: string,
  locations: readonly MediaLocation[],
  outputDirectory: string,
  signal: AbortSignal,
): Promise<(string | null)[]> {
  const outputPathsByFileName = new Map<string, OutputPaths>();
  for (const fileName of new Set(locations.map(location => location.fileName))) {
    const path = `${directory}/${fileName}`;
    if ((await fileSystem.getByteCount(path)) === null) {
      throw new AppError('import-file-missing', `There is no file at path "${path}"`);
    }
    const entryLocations = locations.filter(
      (location): location is EntryLocation =>
        location.fileName === fileName && location.entryPath !== null,
    );
    const extraction = { fileSystem, zipArchive, archivePath: path, outputDirectory, signal };
    outputPathsByFileName.set(fileName, await extractIntactEntries(extraction, entryLocations));
  }
  return locations.map(({ fileName, entryPath }) =>
    entryPath === null
      ? `${directory}/${fileName}`
      : (outputPathsByFileName.get(fileName)?.get(entryPath) ?? null),
  );
}
