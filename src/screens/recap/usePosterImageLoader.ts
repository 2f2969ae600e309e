import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import type { Recap } from '@/lib/recap/buildRecap';
import { createPosterImageLoader, type PosterImageLoader } from '@/lib/recap/posterImageLoader';

/** Fetches the images of `recap`, and the failed ones again on `retry` and after a reconnect. */
export function usePosterImageLoader(recap: Recap | undefined): {
  imageLoader: PosterImageLoader;
  retry(): void;
} {
  const { mediaCache } = useSession();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(1);
  const imageLoader = useMemo(
    () => createPosterImageLoader(mediaCache, recap?.entries ?? []),
    [mediaCache, recap],
  );

  useEffect(() => {
    const controller = new AbortController();
    void imageLoader.fetchImages(controller.signal);
    return () => controller.abort();
  }, [imageLoader, isOnline, attemptCount]);

  return { imageLoader, retry: () => setAttemptCount(count => count + 1) };
}
