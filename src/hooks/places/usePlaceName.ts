import { findNamedPlace, type Moment } from '@fernday/domain';
import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';

/** Returns the user's name for the place of their own `moment`. A friend's moment has none. */
export function usePlaceName({
  ownerId,
  place,
}: Pick<Moment, 'ownerId' | 'place'>): string | undefined {
  const { userId, userStore } = useSession();
  const placeNames = useStore(userStore, user => user.placeNames);
  return ownerId === userId ? findNamedPlace(placeNames, place)?.name : undefined;
}
