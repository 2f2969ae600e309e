import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/device/useClock';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useJournalEntry } from '@/hooks/journal/useJournal';

/** Returns the id of the post of today's moment. Only the server knows it, and tells only its owner. */
export function useOwnPostId(): string | null {
  const { globe } = useServices().repositories;
  const today = useToday();
  const isPublished = useJournalEntry(today)?.globeStatus === 'published';
  const isScreenVisible = useIsScreenVisible();
  const { data: postId = null } = useQuery({
    queryKey: ['globe', 'ownPostId', today],
    queryFn: () => globe.findOwnPostId(today),
    enabled: isPublished && isScreenVisible,
    // A moment keeps the id of its post when it is withdrawn and shared again.
    staleTime: query => (query.state.data ? Infinity : 0),
  });
  return postId;
}
