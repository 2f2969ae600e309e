import type { GlobePost } from '@fernday/domain';
import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import type { PostQuery } from '@/repositories/globeRepository';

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
  postQuery: PostQuery,
  isEnabled: boolean,
): LivePosts {
  const { globe } = useServices().repositories;
  const queryClient = useQueryClient();
  const status = useListener<GlobePost[]>(
    {
      // Each new listener is billed for its whole result, so an equal query must have an equal id.
      id: `globePosts/${JSON.stringify(postQuery)}`,
      subscribe: observer => globe.subscribeToPosts(postQuery, observer),
      onValue: posts => queryClient.setQueryData(['globe', sampleName], posts),
    },
    isEnabled,
  );
  return { ...status, posts: useCachedPosts(sampleName) };
}
