import type { User } from '@fernday/domain';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager } from '@/lib/session/sessionManager';
import type { Session } from '@/lib/session/sessionTypes';

import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

/** Available on the screens behind sign-in and profile setup. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useUser(): User {
  return useStore(useSession().userStore);
}
