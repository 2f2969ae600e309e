import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import type { Recap } from '@/lib/recap/buildRecap';
import { createPosterImageLoader, type PosterImageLoader } from '@/lib/recap/posterImageLoader';

interface PosterImageLoading {
  imageLoader: PosterImageLoader;
  isFetching: boolean;
  retryDownloads(): void;
}

/** Fetches the images of `recap`. `startQueryRefresh` retries the failed ones. */
export function usePosterImageLoader(recap: Recap | undefined): PosterImageLoading {
  const { fileSystem } = useServices();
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
    async queryFn({ signal }) {
      const failedCount = await imageLoader.fetchImages(signal);
      if (failedCount > 0) {
        throw new Error(`${failedCount} poster images failed to load`);
      }
      return null;
    },
    staleTime: 0,
    gcTime: 0,
  });
  return { imageLoader, isFetching, retryDownloads: () => void refetch() };
}
