import { startTransition, useEffect, useState } from 'react';

/**
 * Returns the `keys` whose views should be mounted. Each commit adds at most `batchSize` of the new
 * keys, in an interruptible render, so that mounting many views never blocks a touch for long.
 */
export function useIncrementalMount(
  keys: readonly string[],
  batchSize: number,
): ReadonlySet<string> {
  const [mountedKeys, setMountedKeys] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    const nextBatch = keys.filter(key => !mountedKeys.has(key)).slice(0, batchSize);
    if (nextBatch.length > 0) {
      const retainedKeys = keys.filter(key => mountedKeys.has(key));
      startTransition(() => setMountedKeys(new Set([...retainedKeys, ...nextBatch])));
    }
  }, [batchSize, keys, mountedKeys]);

  return mountedKeys;
}
