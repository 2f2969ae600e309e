import type { MediaStore } from './mediaStore';

/** Resolves with the content of `key`, or with null when it does not exist. */
export async function readObject(mediaStore: MediaStore, key: string): Promise<Buffer | null> {
  const stream = await mediaStore.getStream(key);
  // `buffer` of node:stream/consumers copies through a Blob, which slows an export down.
  return stream && Buffer.concat(await stream.toArray());
}
