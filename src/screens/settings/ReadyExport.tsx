import { getLocalDate, getLocalTime, type ReadyExportJob } from '@fernday/domain';
import { commonStrings, exportStrings, formatLocalTime } from '@fernday/strings';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeContext } from '@/components/notices/useTimeContext';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useExportDownload } from '@/hooks/account/useExportDownload';

import { ExportCard } from './ExportCard';
import { ExportFileButtons } from './ExportFileButtons';
import { ExportLayout } from './ExportLayout';

interface ReadyExportProps {
  job: ReadyExportJob;
  isRestarting: boolean;
  onRestart(): void;
}

export function ReadyExport({ job, isRestarting, onRestart }: ReadyExportProps): ReactNode {
  const { state, startDownload, cancelDownload } = useExportDownload(job);
  return (
    <ExportLayout
      action={
        <>
          {state.status === 'idle' && (
            <Button label={exportStrings.download} icon={Download} onPress={startDownload} />
          )}
          {state.status === 'downloading' && (
            <Button label={commonStrings.cancel} variant="neutral" onPress={cancelDownload} />
          )}
          {state.status === 'downloaded' && <ExportFileButtons file={state.file} />}
        </>
      }
      footer={
        state.status === 'idle' && (
          <Button
            label={exportStrings.restart}
            variant="link"
            size="small"
            className="-mt-2"
            isLoading={isRestarting}
            onPress={onRestart}
          />
        )
      }
    >
      {state.status === 'idle' && <ReadyCard job={job} />}
      {state.status === 'downloading' && <DownloadingCard fraction={state.fraction} />}
      {state.status === 'downloaded' && (
        <ExportCard
          icon={Check}
          title={exportStrings.downloadedTitle}
          body={exportStrings.downloadedBody}
        />
      )}
      {job.missingFileCount > 0 && (
        <Notice
          icon={CircleAlert}
          iconColor="orange"
          title={exportStrings.formatMissingTitle(job.missingFileCount)}
          body={exportStrings.missingBody}
        />
      )}
    </ExportLayout>
  );
}

function ReadyCard({ job }: { job: ReadyExportJob }): ReactNode {
  const { is24Hour, timeZone, today } = useTimeContext();
  const expiry = new Date(job.expiresAt);
  const availability = exportStrings.formatExportExpiry(
    formatLocalTime(getLocalTime(expiry, timeZone), is24Hour),
    getLocalDate(expiry, timeZone) === today,
  );
  return (
    <ExportCard
      icon={PackageCheck}
      title={exportStrings.readyTitle}
      body={`${exportStrings.formatSummary(job.momentCount, job.byteCount)}\n${availability}`}
    />
  );
}

function DownloadingCard({ fraction }: { fraction: number }): ReactNode {
  const { downloadingTitle, formatDownloadProgress, finishing } = exportStrings;
  return (
    <ExportCard
      icon={Download}
      title={downloadingTitle}
      body={fraction < 1 ? formatDownloadProgress(Math.floor(fraction * 100)) : finishing}
    >
      <View className="mb-1 mt-3 self-stretch">
        <ProgressBar label={downloadingTitle} fraction={fraction} />
      </View>
    </ExportCard>
  );
}
