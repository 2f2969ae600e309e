import { getExportState } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { useExportJob, useRequestExport } from '@/hooks/account/useExportJob';
import { useNow } from '@/hooks/device/useClock';

import { ExportCard, ExportCardSkeleton } from './ExportCard';
import { ExportLayout } from './ExportLayout';
import { ReadyExport } from './ReadyExport';

const STATUS_ICONS = { none: Package, queued: PackageOpen, failed: CircleAlert, expired: Clock };

export function ExportScreen(): ReactNode {
  const now = useNow();
  const { job, error, restartListener } = useExportJob();
  const requestMutation = useRequestExport();

  // Without the listener, a queued job would show as being prepared after it has finished.
  if (error && (job === undefined || job?.status === 'queued')) {
    return (
      <StackScreen title={exportStrings.title}>
        <ErrorState error={error} onRetry={restartListener} />
      </StackScreen>
    );
  }
  if (job === undefined) {
    return (
      <ExportLayout>
        <ExportCardSkeleton />
      </ExportLayout>
    );
  }

  const state = getExportState(job, now);
  if (state.status === 'ready') {
    return (
      <ReadyExport
        key={state.id}
        job={state}
        isRestarting={requestMutation.isPending}
        onRestart={requestMutation.mutate}
      />
    );
  }

  const { title, body, action } = exportStrings.states[state.status];
  const isBusy = state.status === 'queued' || requestMutation.isPending;
  return (
    <ExportLayout
      action={<Button label={action} isLoading={isBusy} onPress={requestMutation.mutate} />}
    >
      <ExportCard
        icon={STATUS_ICONS[state.status]}
        title={title}
        body={body}
        isError={state.status === 'failed'}
      />
    </ExportLayout>
  );
}
