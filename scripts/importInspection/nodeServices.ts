import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { SECOND_MS } from '@fernday/domain';
import { type FileEntry, Reader, ZipReader } from '@zip.js/zip.js';
import { memoize } from 'es-toolkit';
import { ALL_FORMATS, FilePathSource, Input } from 'mediabunny';

import type { ReaderServices } from '@/lib/import/sources/readContext';
import type { VideoMetadata } from '@/platform/mediaProcessor';

export async function getByteCount(path: string): Promise<number | null> {
  const stats = await stat(path).catch(() => null);
  return stats?.isFile() ? stats.size : null;
}

async function readByteRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
  // `end` is inclusive, and cannot describe an empty range.
  const bytes = await buffer(createReadStream(path, { start: offset, end: offset + byteCount }));
  return new Uint8Array(bytes.subarray(0, byteCount));
}

/** Reads an archive from disk in ranges, so that its size does not matter. */
class FileRangeReader extends Reader<string> {
  readonly path: string;

  constructor(path: string, byteCount: number) {
    super(path);
    this.path = path;
    this.size = byteCount;
  }

  override readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    return readByteRange(this.path, offset, byteCount);
  }
}

async function readZipIndex(archivePath: string): Promise<Map<string, FileEntry>> {
  const reader = new FileRangeReader(archivePath, (await stat(archivePath)).size);
  // A phone also lists duplicate and unsafe names, and leaves them to the readers.
  const zipReader = new ZipReader(reader, { checkCrc32: true, strictness: 'tolerant' });
  const entries = await zipReader.getEntries({ filenameValidation: 'tolerant' });
  return new Map(entries.filter(entry => !entry.directory).map(entry => [entry.filename, entry]));
}

function createZipArchive(): ReaderServices['zipArchive'] {
  const loadZipIndex = memoize(readZipIndex);

  return {
    listEntries: async archivePath =>
      Array.from(await loadZipIndex(archivePath), ([path, entry]) => ({
        path,
        byteCount: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      })),

    async extractEntries(archivePath, entryPaths, outputDirectory) {
      const entriesByPath = await loadZipIndex(archivePath);
      await mkdir(outputDirectory, { recursive: true });
      const outputPaths: string[] = [];
      for (const [index, entryPath] of entryPaths.entries()) {
        const outputPath = `${outputDirectory}/${index}`;
        await entriesByPath.get(entryPath)?.getData(Writable.toWeb(createWriteStream(outputPath)));
        outputPaths.push(outputPath);
      }
      return outputPaths;
    },
  };
}

async function getVideoMetadata(path: string): Promise<VideoMetadata> {
  const input = new Input({ source: new FilePathSource(path), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) {
      throw new Error(`The file at path "${path}" has no video track`);
    }
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationMs: Math.round((await input.computeDuration()) * SECOND_MS),
      // A manifest dates every video of an archive.
      creationTime: null,
    };
  } finally {
    input.dispose();
  }
}

export function createNodeServices(): ReaderServices {
  return {
    clock: { yieldToEventLoop: () => setImmediate() },
    fileSystem: {
      getByteCount,
      readByteRange,
      moveFile: rename,
      readText: path => readFile(path, 'utf8'),
      removePath: path => rm(path, { recursive: true, force: true }),

      async getFreeByteCount() {
        const { bavail, bsize } = await statfs(tmpdir());
        return bavail * bsize;
      },
    },
    mediaProcessor: { getVideoMetadata },
    zipArchive: createZipArchive(),
  };
}
