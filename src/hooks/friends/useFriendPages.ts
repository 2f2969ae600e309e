import { getMomentId, type Moment } from '@fernday/domain';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { useState } from 'react';

import { useTodayMoments } from './useFriendMoments';

interface FriendPages {
  momentIds: string[];
  pageIndex: number;
  showPage(index: number): void;
}

function listMomentIds(moments: Moment[]): string[] {
  return moments.map(({ ownerId, localDate }) => getMomentId(ownerId, localDate));
}

/**
 * Pages from `initialMomentId` through `groupMomentIds`, or through today's moments when it is one of
 * them, unseen first. A visited page keeps its index; the later ones follow the server.
 */
export function useFriendPages(initialMomentId: string, groupMomentIds?: string[]): FriendPages {
  const { moments, seenMoments } = useTodayMoments();
  const todayIds = listMomentIds(moments);
  const [{ visitedIds, pageIndex }, setPosition] = useState({
    visitedIds: [initialMomentId],
    pageIndex: 0,
  });
  // Stays true, so that the other pages remain when the first moment is withdrawn or seals.
  const [hasTodayPages, setHasTodayPages] = useState(false);
  if (!hasTodayPages && todayIds.includes(initialMomentId)) {
    setHasTodayPages(true);
  }

  const candidateIds = groupMomentIds ?? (hasTodayPages ? todayIds : []);
  const unseenIds = difference(candidateIds, listMomentIds(seenMoments));
  const momentIds = union(visitedIds, [...unseenIds, ...candidateIds]);
  return {
    momentIds,
    pageIndex,
    showPage: index =>
      setPosition({
        visitedIds: union(visitedIds, momentIds.slice(0, index + 1)),
        pageIndex: index,
      }),
  };
}
