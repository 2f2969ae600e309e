import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from '@/hooks/app/useAppLock';

import { LockScreen } from './LockScreen';

/** Covers `children` with the lock screen. They stay mounted, so a lock discards no typed text. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const status = useStore(useAppLock().store, state => state.status);
  const isCovered = status !== 'unlocked';
  return (
    status !== 'loading' && (
      <>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
        {isCovered && <LockScreen />}
      </>
    )
  );
}
