import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useIsUnlocked } from '@/hooks/app/useAppLock';
import { useServices } from '@/hooks/app/useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

/** True while the app is unlocked and in the foreground. */
export function useIsAppVisible(): boolean {
  const { appState } = useServices();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isUnlocked = useIsUnlocked();
  return isAppActive && isUnlocked;
}

/** True while the calling screen is on top and the app is visible. */
export function useIsScreenVisible(): boolean {
  const isAppVisible = useIsAppVisible();
  const isFocused = useIsFocused();
  return isAppVisible && isFocused;
}
