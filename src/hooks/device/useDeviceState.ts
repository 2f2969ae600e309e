import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useIsUnlocked } from '@/hooks/app/useAppLock';
import { useServices } from '@/hooks/app/useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

/** True while the calling screen is on top and the app is unlocked and in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appState } = useServices();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isFocused = useIsFocused();
  const isUnlocked = useIsUnlocked();
  return isAppActive && isFocused && isUnlocked;
}
