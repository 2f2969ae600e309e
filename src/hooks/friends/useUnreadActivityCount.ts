import { useSession } from '@/hooks/app/useSession';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

/** Counts within the loaded pages, so the badge needs no query of its own. */
export function useUnreadActivityCount(): number {
  const { data } = useLiveQuery(useSession().friends.activity.query);
  return data?.items.filter(item => item.readAt === null).length ?? 0;
}
