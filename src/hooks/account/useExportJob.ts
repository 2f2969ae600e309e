import type { ExportJob } from '@fernday/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import { useToast } from '@/hooks/ui/useToast';

interface LiveExportJob extends ListenerStatus {
  /** Undefined until the server answers, and null before the first export. */
  job: ExportJob | null | undefined;
}

export function useExportJob(): LiveExportJob {
  const { account } = useServices().repositories;
  const { userId } = useSession();
  const [job, setJob] = useState<ExportJob | null>();
  const status = useListener<ExportJob | null>({
    id: `exportJobs/${userId}`,
    subscribe: observer => account.subscribeToExportJob(userId, observer),
    onValue: setJob,
  });
  return { ...status, job };
}

export function useRequestExport(): UseMutationResult<void, Error, void> {
  const { account } = useServices().repositories;
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => account.requestExport(),
    onError: error => showErrorToast(error),
  });
}
