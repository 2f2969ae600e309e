import type { Activity } from '@fernday/domain';
import { unionBy } from 'es-toolkit/array/unionBy';

import { useSession } from '@/hooks/app/useSession';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

/** Returns the items of the loaded pages and the latest tags, in no order. */
export function useActivityItems(): Activity[] {
  const { activity } = useSession().friends;
  const pageItems = useLiveQuery(activity.query).data?.items;
  const latestTags = useLiveQuery(activity.latestTags).data;
  return unionBy(pageItems ?? [], latestTags ?? [], item => item.id);
}
