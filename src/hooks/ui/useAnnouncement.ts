import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsUnlocked } from '@/hooks/app/useAppLock';

/** Has the screen reader speak each new `message` while the app is unlocked. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isUnlocked = useIsUnlocked();
  useEffect(() => {
    if (isUnlocked && message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isUnlocked, message]);
}
