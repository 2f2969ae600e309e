import type { AppError, GlobePost } from '@fernday/domain';
import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import { type SampleQuery, subscribeToSample } from '@/lib/globe/postSample';

const SAMPLE_NAMES = ['world', 'viewport'] as const;
type SampleName = (typeof SAMPLE_NAMES)[number];

interface LivePosts extends ListenerStatus {
  /** Undefined until the first result. It keeps the last result while another query loads. */
  posts: GlobePost[] | undefined;
}

/** Returns the last result of `useLivePosts` for `sampleName`, without a request. */
export function useCachedPosts(sampleName: SampleName): GlobePost[] | undefined {
  return useQuery<GlobePost[]>({ queryKey: ['globe', sampleName], queryFn: skipToken }).data;
}

export function updateCachedPosts(
  queryClient: QueryClient,
  updatePosts: (posts: GlobePost[]) => GlobePost[],
): void {
  for (const sampleName of SAMPLE_NAMES) {
    queryClient.setQueryData<GlobePost[]>(
      ['globe', sampleName],
      posts => posts && updatePosts(posts),
    );
  }
}

/** Listens while `isEnabled` is true, so that a withdrawn post leaves the map at once. */
export function useLivePosts(
  sampleName: SampleName,
  sampleQuery: SampleQuery,
  isEnabled: boolean,
): LivePosts {
  const { globe } = useServices().repositories;
  const queryClient = useQueryClient();
  const cachedPosts = useCachedPosts(sampleName);
  // A restarted shard without posts reports `unreachable` until the server confirms its result.
  const isExpectedError = (error: AppError): boolean =>
    error.reason === 'unreachable' && Boolean(cachedPosts?.length);
  const status = useListener<GlobePost[]>(
    {
      // Each new listener is billed for its whole result, so an equal query must have an equal id.
      id: `globePosts/${JSON.stringify(sampleQuery)}`,
      subscribe: ({ onValue, onError }) =>
        subscribeToSample(globe, sampleQuery, {
          onValue,
          onError(error) {
            if (!isExpectedError(error)) {
              onError(error);
            }
          },
        }),
      onValue: posts => queryClient.setQueryData(['globe', sampleName], posts),
    },
    isEnabled,
  );
  return { ...status, posts: cachedPosts };
}
