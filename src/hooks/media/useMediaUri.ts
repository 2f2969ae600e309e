import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';

interface MediaUri {
  /** A local file URI, or undefined while loading and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Loads `mediaKey` through the disk cache, and again after a reconnect. Null loads nothing. */
export function useMediaUri(mediaKey: string | null): MediaUri {
  const { mediaCache } = useSession();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ mediaKey: string; uri: string | undefined } | null>(null);

  useEffect(() => {
    if (mediaKey === null) {
      return;
    }
    let isCurrent = true;
    void mediaCache
      .getUri(mediaKey)
      .catch(() => undefined)
      .then(uri => isCurrent && setResult({ mediaKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, mediaKey, isOnline, attemptCount]);

  function retry(): void {
    setResult(null);
    setAttemptCount(count => count + 1);
  }

  if (result?.mediaKey === mediaKey) {
    return { uri: result.uri, hasFailed: result.uri === undefined, retry };
  }
  const cachedUri = mediaKey === null ? undefined : mediaCache.getCachedUri(mediaKey);
  return { uri: cachedUri, hasFailed: false, retry };
}
