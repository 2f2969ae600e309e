import pLimit from 'p-limit';

import type { MediaStore } from './mediaStore';

const REMOVAL_CONCURRENCY = 16;

export async function removeObjects(mediaStore: MediaStore, keys: string[]): Promise<void> {
  await pLimit(REMOVAL_CONCURRENCY).map(keys, key => mediaStore.remove(key));
}

export async function removeObjectsByPrefix(
  mediaStore: MediaStore,
  prefix: string,
  { excludedKeys = [] }: { excludedKeys?: string[] } = {},
): Promise<void> {
  for await (const objects of mediaStore.listPages(prefix)) {
    const keys = objects.map(object => object.key).filter(key => !excludedKeys.includes(key));
    await removeObjects(mediaStore, keys);
  }
}
