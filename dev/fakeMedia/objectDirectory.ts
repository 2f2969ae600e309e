import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync, statSync } from 'node:fs';
import { link, readdir, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Clock } from '../../functions/src/dependencies';
import type { StoredObject } from '../../functions/src/media/mediaStore';

const PARTIAL_FILE_SUFFIX = '.partial';

/**
 * Most photos fit in one chunk. With the default `highWaterMark`, this store is the bottleneck of
 * an export.
 */
export const STREAM_OPTIONS = { highWaterMark: 256 * 1_024 };

export interface ObjectDirectory {
  getPath(key: string): string;
  findObject(key: string): StoredObject | null;
  listKeys(): Promise<string[]>;
  /** Rejects with the code `EEXIST` when `key` exists. */
  createObject(key: string, content: Readable): Promise<void>;
  replaceObject(key: string, content: Readable): Promise<void>;
}

/** Stores each object as one file in `directory`. Writes are atomic. */
export function openObjectDirectory(directory: string, clock: Clock): ObjectDirectory {
  const getPath = (key: string): string => join(directory, encodeURIComponent(key));

  async function writeObject(
    key: string,
    content: Readable,
    publishFile: (partialPath: string, path: string) => Promise<void>,
  ): Promise<void> {
    const partialPath = join(directory, randomUUID() + PARTIAL_FILE_SUFFIX);
    try {
      mkdirSync(directory, { recursive: true });
      await pipeline(content, createWriteStream(partialPath, STREAM_OPTIONS));
      await utimes(partialPath, clock.now(), clock.now());
      await publishFile(partialPath, getPath(key));
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  return {
    getPath,

    findObject(key) {
      const stats = statSync(getPath(key), { throwIfNoEntry: false });
      return stats ? { key, byteCount: stats.size, modifiedAt: Math.round(stats.mtimeMs) } : null;
    },

    async listKeys() {
      mkdirSync(directory, { recursive: true });
      const fileNames = await readdir(directory);
      return fileNames
        .filter(fileName => !fileName.endsWith(PARTIAL_FILE_SUFFIX))
        .map(decodeURIComponent)
        .sort();
    },

    createObject: (key, content) => writeObject(key, content, link),
    replaceObject: (key, content) => writeObject(key, content, rename),
  };
}
