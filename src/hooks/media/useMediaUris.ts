import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { LimitFunction } from 'p-limit';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';

type UrisByKey = Partial<Record<string, string>>;

/**
 * Loads `mediaKeys` through the disk cache as one task of `enqueueLoad`, and renders once for all of
 * them. Omits a key that fails, until the next mount, reconnect or return to the app.
 */
export function useMediaUris(mediaKeys: readonly string[], enqueueLoad: LimitFunction): UrisByKey {
  const { fileSystem } = useServices();
  const { mediaCache } = useSession();

  async function loadUris(): Promise<UrisByKey> {
    const urisByKey: UrisByKey = {};
    await Promise.allSettled(
      mediaKeys.map(async key => {
        urisByKey[key] = fileSystem.getUri(await mediaCache.getPath(key));
      }),
    );
    return urisByKey;
  }

  const { data } = useQuery({
    queryKey: ['media', mediaKeys],
    queryFn: ({ signal }) => enqueueLoad<[], UrisByKey>(() => (signal.aborted ? {} : loadUris())),
    enabled: mediaKeys.length > 0,
    placeholderData: keepPreviousData,
    // The files can be evicted, so every mount checks the disk again.
    staleTime: 0,
    gcTime: 0,
  });
  return data ?? {};
}
