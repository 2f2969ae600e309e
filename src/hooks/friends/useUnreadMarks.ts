import type { Activity } from '@fernday/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline, useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

function listUnreadIds(items: Activity[] = []): string[] {
  return items.filter(item => item.readAt === null).map(item => item.id);
}

/**
 * Marks activity as read while the screen is visible, which clears the tab's badge. Returns the ids
 * that show an unread mark; a mark stays until the user leaves the screen.
 */
export function useUnreadMarks(): Set<string> {
  const { logger } = useServices();
  const { activity } = useSession().friends;
  const items = useLiveQuery(activity.query).data?.items;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [newlyReadIds, setNewlyReadIds] = useState<string[]>([]);

  useEffect(() => {
    // `items` changes after each write, while the writes of the other items are still in flight.
    const unreadIds = listUnreadIds(items).filter(id => !newlyReadIds.includes(id));
    if (isOnline && isScreenVisible && unreadIds.length > 0) {
      setNewlyReadIds(ids => [...ids, ...unreadIds]);
      activity
        .markAsRead(unreadIds)
        .catch(error => logger.warn('Failed to mark activity as read', error));
    }
  }, [activity, isOnline, isScreenVisible, items, logger, newlyReadIds]);
  useEffect(() => navigation.addListener('blur', () => setNewlyReadIds([])), [navigation]);

  return new Set([...newlyReadIds, ...listUnreadIds(items)]);
}
