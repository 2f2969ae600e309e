import type { ImportRecord } from '@fernday/domain';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useListener } from '@/hooks/queries/useListener';

interface LiveImportRecord {
  /** Undefined until the server answers, and null before the account's first import. */
  record: ImportRecord | null | undefined;
  error: Error | null;
}

export function useImportRecord(isEnabled = true): LiveImportRecord {
  const { imports } = useServices().repositories;
  const { userId } = useSession();
  const [record, setRecord] = useState<ImportRecord | null>();
  const { error } = useListener<ImportRecord | null>(
    {
      id: `imports/${userId}`,
      subscribe: observer => imports.subscribeToRecord(userId, observer),
      onValue: setRecord,
    },
    isEnabled,
  );
  return { record, error };
}
