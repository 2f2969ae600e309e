import type { MediaStore } from './mediaStore';

/** Resolves with the content of `key`, or with null when it does not exist. */
export async function readObject(mediaStore: MediaStore, key: string): Promise<Buffer | null> {
  const stream = await mediaStore.getStream(key);
  if (!stream) {
    return null;
  }
  // A store usually yields one chunk, and `Buffer.concat` would copy it, for every file of an export.
  const chunks = await stream.toArray();
  return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
}
