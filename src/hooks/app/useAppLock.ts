import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppLock } from '@/lib/lock/appLock';

import { useRequiredContext } from './useRequiredContext';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}

export function useIsUnlocked(): boolean {
  return useStore(useAppLock().store, state => state.status === 'unlocked');
}
