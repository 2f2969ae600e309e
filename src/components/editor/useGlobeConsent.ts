import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { createGlobeConsentStore, type GlobeConsent } from '@/stores/globeConsentStore';

export function useGlobeConsent(): GlobeConsent & { recordConsent(): void } {
  const services = useServices();
  const { userId } = useSession();
  const [store] = useState(() => createGlobeConsentStore(services, userId));
  return { ...useStore(store), recordConsent: () => store.setState({ hasConsented: true }) };
}
