import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

const CONSENT_FORMAT: RecordFormat<boolean> = { schema: z.boolean(), migrations: [] };
const QUERY_KEY = ['globe-consent'];

interface GlobeConsent {
  hasConsented: boolean;
  recordConsent(): void;
}

/** Tracks whether the user has confirmed, on this phone, what sharing to the globe reveals. */
export function useGlobeConsent(): GlobeConsent {
  const services = useServices();
  const { queryClient, userId } = useSession();
  const storageKey = getAccountStorageKey(userId, 'cache', 'globe-consent');
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readRecord(services, storageKey, CONSENT_FORMAT),
  });
  return {
    hasConsented: data === true,

    recordConsent() {
      queryClient.setQueryData(QUERY_KEY, true);
      writeRecord(services, storageKey, CONSENT_FORMAT, true).catch(error =>
        services.logger.warn('Failed to store the globe consent', error),
      );
    },
  };
}
