import type { ExportJob } from '@fernday/domain';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';

interface ExportJobSubscription {
  /** Undefined until the server answers, and null before the first export. */
  job: ExportJob | null | undefined;
  error: Error | null;
  retry(): void;
}

export function useExportJob(): ExportJobSubscription {
  const { repositories } = useServices();
  const { userId } = useSession();
  const [job, setJob] = useState<ExportJob | null>();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(
    () => repositories.account.subscribeToExportJob(userId, { onValue: setJob, onError: setError }),
    [repositories, userId, attemptCount],
  );

  function retry(): void {
    setError(null);
    setAttemptCount(count => count + 1);
  }

  return { job, error, retry };
}
