import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { getMediaQueryKey } from '@/lib/media/mediaCache';

interface MediaUri {
  /** A local file URI, or undefined while loading and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  retryDownload(): void;
}

/** Returns true when `useMediaUri` would have a URI for `mediaKey` in its first render. */
export function useIsMediaCached(mediaKey: string): boolean {
  return useSession().mediaCache.getCachedPath(mediaKey) !== undefined;
}

/** Loads `mediaKey` through the disk cache; null loads nothing. `startQueryRefresh` retries a failure. */
export function useMediaUri(mediaKey: string | null): MediaUri {
  const { fileSystem } = useServices();
  const { mediaCache } = useSession();
  const {
    data: path,
    isError,
    refetch,
  } = useQuery({
    queryKey: getMediaQueryKey(mediaKey),
    queryFn: mediaKey === null ? skipToken : () => mediaCache.getPath(mediaKey),
    initialData: () => (mediaKey === null ? undefined : mediaCache.getCachedPath(mediaKey)),
    // The file can be evicted, so every mount checks the disk again.
    staleTime: 0,
    gcTime: 0,
  });
  return {
    uri: path === undefined || isError ? undefined : fileSystem.getUri(path),
    hasFailed: isError,
    retryDownload: () => void refetch(),
  };
}
