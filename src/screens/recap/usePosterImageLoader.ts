import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import type { Recap } from '@/lib/recap/buildRecap';
import { createPosterImageLoader, type PosterImageLoader } from '@/lib/recap/posterImageLoader';
import { getRetryDelayMs } from '@/lib/tasks/retryDelay';

interface PosterImageLoading {
  imageLoader: PosterImageLoader;
  isFetching: boolean;
  retryDownloads(): void;
}

/** Fetches the images of `recap`, and retries the failed ones with backoff and after a reconnect. */
export function usePosterImageLoader(recap: Recap | undefined): PosterImageLoading {
  const { fileSystem, network } = useServices();
  const { mediaCache } = useSession();
  const imageLoader = useMemo(
    () =>
      createPosterImageLoader(
        key => mediaCache.getPath(key).then(fileSystem.getUri),
        recap?.entries ?? [],
      ),
    [fileSystem, mediaCache, recap],
  );
  const { isFetching, refetch } = useQuery({
    queryKey: ['poster-images', imageLoader.id],
    queryFn: ({ signal }) => imageLoader.fetchImages(signal),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state: { data: failedCount = 0, dataUpdateCount } }) =>
      failedCount > 0 && network.isOnline() && getRetryDelayMs(dataUpdateCount, 0),
  });
  return { imageLoader, isFetching, retryDownloads: () => void refetch() };
}
