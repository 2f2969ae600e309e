import type { Activity } from '@fernday/domain';
import { useNavigation } from '@react-navigation/native';
import { union } from 'es-toolkit/array/union';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline, useIsScreenVisible } from '@/hooks/device/useDeviceState';

import { useActivityItems } from './useActivityItems';

/** A repeated request reuses the id of the earlier one, so `createdAt` is part of the key. */
function getOccurrenceKey({ id, createdAt }: Activity): string {
  return `${id}/${createdAt}`;
}

/**
 * Marks activity as read while the screen is visible, which clears the tab's badge. Returns the ids
 * that show an unread mark; a mark stays until the user leaves the screen.
 */
export function useUnreadMarks(): Set<string> {
  const { logger } = useServices();
  const { activity } = useSession().friends;
  const unreadItems = useActivityItems().filter(item => item.readAt === null);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [newlyReadIds, setNewlyReadIds] = useState<string[]>([]);
  const requestedKeysRef = useRef<string[]>([]);

  useEffect(() => {
    if (!isOnline || !isScreenVisible) {
      requestedKeysRef.current = [];
      return;
    }
    // `unreadItems` changes after each write, while the writes of the other items are still in flight.
    const newIds = unreadItems
      .filter(item => !requestedKeysRef.current.includes(getOccurrenceKey(item)))
      .map(item => item.id);
    requestedKeysRef.current = unreadItems.map(getOccurrenceKey);
    if (newIds.length > 0) {
      setNewlyReadIds(ids => union(ids, newIds));
      activity
        .markAsRead(newIds)
        .catch(error => logger.warn('Failed to mark activity as read', error));
    }
  }, [activity, isOnline, isScreenVisible, logger, unreadItems]);
  useEffect(() => navigation.addListener('blur', () => setNewlyReadIds([])), [navigation]);

  return new Set([...newlyReadIds, ...unreadItems.map(item => item.id)]);
}
