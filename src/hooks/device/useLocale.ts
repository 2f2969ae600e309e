import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/app/useServices';

// System settings change while the app is in the background, so each is read again on resume.

export function useFirstWeekday(): number {
  const { appState, locale } = useServices();
  return useSyncExternalStore(appState.subscribe, locale.getFirstWeekday);
}

export function useRegion(): string {
  const { appState, locale } = useServices();
  return useSyncExternalStore(appState.subscribe, locale.getRegion);
}

export function useIs24HourClock(): boolean {
  const { appState, locale } = useServices();
  return useSyncExternalStore(appState.subscribe, locale.uses24HourClock);
}
