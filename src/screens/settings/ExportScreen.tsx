import { getExportState } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { useServices } from '@/hooks/app/useServices';
import { useNow } from '@/hooks/device/useClock';
import { useToast } from '@/hooks/ui/useToast';

import { ExportCard, ExportCardSkeleton } from './ExportCard';
import { ExportLayout } from './ExportLayout';
import { ReadyExport } from './ReadyExport';
import { useExportJob } from './useExportJob';

const STATUS_ICONS = { none: Package, queued: PackageOpen, failed: CircleAlert, expired: Clock };

export function ExportScreen(): ReactNode {
  const { repositories } = useServices();
  const { showErrorToast } = useToast();
  const now = useNow();
  const { job, error, retry } = useExportJob();
  const requestMutation = useMutation({
    mutationFn: () => repositories.account.requestExport(),
    onError: showErrorToast,
  });

  if (job === undefined) {
    return error ? (
      <StackScreen title={exportStrings.title}>
        <ErrorState error={error} onRetry={retry} />
      </StackScreen>
    ) : (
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
