import { BYTES_PER_MB } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { v4 as createUuid } from 'uuid';

import { getImportDirectories, type ImportContext } from './importContext';
import { extractMedia } from './sources/extractMedia';
import { assertNotAborted } from './sources/readContext';
import type { MediaLocation } from './sources/sourceTypes';

/** Bounds the disk space of one extraction, unless a single entry is larger. */
export const MAX_GROUP_BYTES = 100 * BYTES_PER_MB;

interface MediaItem {
  location: MediaLocation;
}

function groupBySize<Item extends MediaItem>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && sumBy([...group, item], ({ location }) => location.byteCount) <= MAX_GROUP_BYTES) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

/**
 * Calls `handleFile` for one of `items` at a time. `path` is null for a corrupt entry, and is valid
 * until the call resolves. Entries are extracted in groups, because each extraction scans the whole
 * index of its archive.
 */
export async function forEachMediaFile<Item extends MediaItem>(
  context: ImportContext,
  { importId, items, signal }: { importId: string; items: readonly Item[]; signal: AbortSignal },
  handleFile: (item: Item, path: string | null) => Promise<void>,
): Promise<void> {
  const { services } = context;
  const { extracted, picked } = getImportDirectories(context, importId);
  for (const group of groupBySize(items)) {
    const outputDirectory = `${extracted}/${createUuid()}`;
    const locations = group.map(item => item.location);
    try {
      const paths = await extractMedia(services, picked, locations, outputDirectory, signal);
      for (const [index, item] of group.entries()) {
        assertNotAborted(signal);
        await handleFile(item, paths[index] ?? null);
      }
    } finally {
      await services.fileSystem.removePath(outputDirectory);
    }
  }
}
