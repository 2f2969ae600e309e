import { once } from 'node:events';

import { EXPORT_CONTENT_TYPE } from '@fernday/domain';
import type ZipStream from 'zip-stream';

import type { MediaStore } from '../media/mediaStore';

export interface ZipEntry {
  path: string;
  content: Uint8Array | string;
  /** A ZIP entry's date has no time zone. The UTC fields of this Date are stored. */
  wallClockTime: Date;
}

function addEntry(zip: ZipStream, { path, content, wallClockTime }: ZipEntry): Promise<void> {
  const source =
    typeof content === 'string'
      ? content
      : Buffer.from(content.buffer, content.byteOffset, content.length);
  return new Promise((resolve, reject) => {
    zip.entry(source, { name: path, date: wallClockTime }, error =>
      error ? reject(error) : resolve(),
    );
  });
}

async function addEntries(zip: ZipStream, entries: AsyncIterable<ZipEntry>): Promise<void> {
  for await (const entry of entries) {
    await addEntry(zip, entry);
    if (zip.writableNeedDrain) {
      await once(zip, 'drain');
    }
  }
  zip.finalize();
}

/** Streams `entries` into a ZIP object, one at a time. */
export async function putZip(
  mediaStore: Pick<MediaStore, 'putStream'>,
  key: string,
  entries: AsyncIterable<ZipEntry>,
): Promise<{ byteCount: number }> {
  // Loaded on first use, so that other functions start without it.
  const zipStreamModule = await import('zip-stream');
  // JPEG and MP4 data does not compress further.
  const zip = new zipStreamModule.default({ store: true });
  try {
    const [storedObject] = await Promise.all([
      mediaStore.putStream(key, zip, EXPORT_CONTENT_TYPE),
      addEntries(zip, entries),
    ]);
    return storedObject;
  } finally {
    // Aborts the upload when `entries` has failed.
    zip.destroy();
  }
}
