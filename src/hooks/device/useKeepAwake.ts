import { useEffect } from 'react';

import { useServices } from '@/hooks/app/useServices';

/** Keeps the screen on while the caller is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled: boolean): void {
  const { screenAwake } = useServices();
  useEffect(() => {
    if (isEnabled) {
      screenAwake.setKeepAwakeEnabled(true);
      return () => screenAwake.setKeepAwakeEnabled(false);
    }
  }, [isEnabled, screenAwake]);
}
