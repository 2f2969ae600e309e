import { getErrorReason } from '@fernday/domain';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { getRetryDelayMs } from '@/lib/tasks/retryDelay';

interface MediaUri {
  /** A local file URI, or undefined while loading and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  retryDownload(): void;
}

/** Loads `mediaKey` through the disk cache, and retries a failure with backoff. Null loads nothing. */
export function useMediaUri(mediaKey: string | null): MediaUri {
  const { fileSystem, network } = useServices();
  const { mediaCache } = useSession();
  const {
    data: path,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['media', mediaKey],
    queryFn: mediaKey === null ? skipToken : () => mediaCache.getPath(mediaKey),
    initialData: () => (mediaKey === null ? undefined : mediaCache.getCachedPath(mediaKey)),
    // The file can be evicted, so every mount checks the disk again.
    staleTime: 0,
    gcTime: 0,
    // Unlike the delay of the `retry` option, this one ends early on a reconnect or `refetch`.
    refetchInterval: ({ state }) =>
      state.error !== null &&
      getErrorReason(state.error) !== 'not-found' &&
      network.isOnline() &&
      getRetryDelayMs(state.errorUpdateCount, 0),
  });
  return {
    uri: path === undefined || isError ? undefined : fileSystem.getUri(path),
    hasFailed: isError,
    retryDownload: () => void refetch(),
  };
}
