import type { GlobePost } from '@fernday/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import type { PostQuery } from '@/repositories/globeRepository';

type SampleName = 'world' | 'viewport';

interface LivePosts {
  /** Undefined until the first result. It keeps the last result while another query loads. */
  posts: GlobePost[] | undefined;
  error: Error | null;
  retry(): void;
}

/** Returns the last result of `useLivePosts` for `sampleName`, without a request. */
export function useCachedPosts(sampleName: SampleName): GlobePost[] | undefined {
  return useQuery<GlobePost[]>({ queryKey: ['globe', sampleName], queryFn: skipToken }).data;
}

/** Listens while the screen is visible, so that a withdrawn post leaves the map at once. */
export function useLivePosts(sampleName: SampleName, postQuery: PostQuery | null): LivePosts {
  const { globe } = useServices().repositories;
  const queryClient = useQueryClient();
  const isScreenVisible = useIsScreenVisible();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  // Each new listener is billed for its whole result, so an equal query must not restart it.
  const [activeQuery, setActiveQuery] = useState(postQuery);
  if (!isEqual(postQuery, activeQuery)) {
    setActiveQuery(postQuery);
    setError(null);
  }

  useEffect(() => {
    if (activeQuery && isScreenVisible) {
      const storePosts = (posts: GlobePost[]): void => {
        queryClient.setQueryData(['globe', sampleName], posts);
        setError(null);
      };
      return globe.subscribeToPosts(activeQuery, { onValue: storePosts, onError: setError });
    }
  }, [globe, queryClient, sampleName, activeQuery, isScreenVisible, attemptCount]);

  function retry(): void {
    setError(null);
    setAttemptCount(count => count + 1);
  }

  return { posts: useCachedPosts(sampleName), error, retry };
}
