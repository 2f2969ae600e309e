import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';

/** Counts within the loaded pages, so the badge needs no query of its own. */
export function useUnreadActivityCount(): number {
  return useStore(
    useSession().friends.activity.store,
    ({ value }) => value?.items.filter(item => item.readAt === null).length ?? 0,
  );
}
