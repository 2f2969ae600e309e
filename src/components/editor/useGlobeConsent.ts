import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';
import type { GlobeConsent } from '@/lib/globe/globeConsentStore';

export function useGlobeConsent(): GlobeConsent & { recordConsent(): void } {
  const store = useSession().globeConsentStore;
  return { ...useStore(store), recordConsent: () => store.setState({ hasConsented: true }) };
}
