import { getAvailableExport, getExportStatus } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { JobCardSkeleton } from '@/components/jobs/JobCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { useExportJob, useRequestExport } from '@/hooks/account/useExportJob';
import { useIsExportCurrent } from '@/hooks/account/useIsExportCurrent';
import { useNow } from '@/hooks/device/useClock';

import { ExportLayout } from './ExportLayout';
import { ExportRequest } from './ExportRequest';
import { ReadyExport } from './ReadyExport';

export function ExportScreen(): ReactNode {
  const now = useNow();
  const { job, error, restartListener } = useExportJob();
  const requestMutation = useRequestExport();
  // An export that the user has opened or begun to download stays on screen, even when outdated.
  const [chosenJobId, setChosenJobId] = useState<string | null>(null);
  const status = getExportStatus(job ?? null, now);
  const isCurrentQuery = useIsExportCurrent(status === 'ready' ? job?.id : undefined);

  // Without the listener, a queued job would show as being prepared after it has finished.
  if (job === undefined || (error && job?.status === 'queued')) {
    return <PendingExport error={error} onRetry={restartListener} />;
  }

  const availableJob = getAvailableExport(job, now);
  const isCurrent = isCurrentQuery.data === true;
  if (availableJob && (isCurrent || availableJob.id === chosenJobId)) {
    return (
      <ReadyExport
        key={availableJob.id}
        job={availableJob}
        isCurrent={isCurrent}
        isRestarting={requestMutation.isPending}
        onDownload={() => setChosenJobId(availableJob.id)}
        onRestart={() =>
          requestMutation.mutate(undefined, { onSuccess: () => setChosenJobId(null) })
        }
      />
    );
  }
  if (status === 'ready' && isCurrentQuery.data === undefined) {
    return <PendingExport error={isCurrentQuery.error} onRetry={isCurrentQuery.refetch} />;
  }
  return (
    <ExportRequest
      status={status === 'ready' ? 'outdated' : status}
      storedVolumes={job?.volumes ?? []}
      earlierJob={availableJob}
      isRequesting={requestMutation.isPending}
      onRequest={requestMutation.mutate}
      onChooseJob={setChosenJobId}
    />
  );
}

/** Shows a skeleton while the state of the export is unknown, or the `error` that keeps it so. */
function PendingExport({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return error ? (
    <StackScreen title={exportStrings.title}>
      <ErrorState error={error} onRetry={onRetry} />
    </StackScreen>
  ) : (
    <ExportLayout>
      <JobCardSkeleton />
    </ExportLayout>
  );
}
