import { useEffect, useEffectEvent, useState } from 'react';

import type { Unsubscribe } from '@/platform/subscription';

/**
 * Keeps one subscription for each of `keys`, which are compared by identity. Adding or removing a
 * key does not restart the subscriptions of the others.
 */
export function useSubscriptions<Key>(
  keys: readonly Key[],
  subscribe: (key: Key) => Unsubscribe,
): void {
  const [unsubscribesByKey] = useState(() => new Map<Key, Unsubscribe>());
  const subscribeToKey = useEffectEvent(subscribe);

  useEffect(() => {
    for (const [key, unsubscribe] of unsubscribesByKey) {
      if (!keys.includes(key)) {
        unsubscribe();
        unsubscribesByKey.delete(key);
      }
    }
    keys
      .filter(key => !unsubscribesByKey.has(key))
      .forEach(key => unsubscribesByKey.set(key, subscribeToKey(key)));
  }, [keys, unsubscribesByKey]);

  useEffect(
    () => () => {
      unsubscribesByKey.forEach(unsubscribe => unsubscribe());
      unsubscribesByKey.clear();
    },
    [unsubscribesByKey],
  );
}
