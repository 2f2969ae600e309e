import type { ReadyExportJob } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { sumBy } from 'es-toolkit/math/sumBy';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JobCard } from '@/components/jobs/JobCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ExportDownload } from '@/hooks/account/useExportDownload';
import { getVolumeNumber } from '@/lib/export/downloadExport';

import { useExportTimes } from './useExportTimes';

interface ExportDownloadCardProps {
  job: ReadyExportJob;
  download: ExportDownload;
  isCurrent: boolean;
}

export function ExportDownloadCard(props: ExportDownloadCardProps): ReactNode {
  const { job, download } = props;
  const { state, volumeIndex } = download;
  const volumeNumber = getVolumeNumber(job, volumeIndex);

  if (state.status === 'idle') {
    return <SummaryCard {...props} />;
  }
  if (state.status === 'downloaded') {
    return (
      <JobCard
        icon={Check}
        title={exportStrings.formatDownloadedTitle(volumeNumber)}
        body={exportStrings.downloadedBody}
      />
    );
  }

  const isPaused = state.status === 'paused';
  const title = isPaused
    ? exportStrings.pausedTitle
    : exportStrings.formatDownloadingTitle(volumeNumber);
  const byteCount = job.volumes[volumeIndex]?.byteCount ?? 0;
  const activeHint = state.fraction < 1 ? exportStrings.downloadingHint : exportStrings.finishing;
  const lines = [
    exportStrings.formatDownloadProgress(state.fraction, byteCount),
    isPaused ? exportStrings.pausedHint : activeHint,
  ];
  return (
    <JobCard icon={isPaused ? Pause : Download} title={title} body={lines.join('\n')}>
      <View className="mb-1 mt-3 self-stretch">
        <ProgressBar label={title} fraction={state.fraction} />
      </View>
    </JobCard>
  );
}

function SummaryCard({ job, download, isCurrent }: ExportDownloadCardProps): ReactNode {
  const { creationTime, expiryTime } = useExportTimes(job);
  const isSaved = job.volumes.every((_, index) => download.progress[index]?.isSaved);
  const title = isCurrent ? exportStrings.readyTitle : exportStrings.earlierTitle;
  const momentCount = sumBy(job.volumes, volume => volume.momentCount);
  const byteCount = sumBy(job.volumes, volume => volume.byteCount);
  const lines = [
    exportStrings.formatSummary(momentCount, byteCount),
    exportStrings.formatCreationTime(creationTime),
    exportStrings.formatExportExpiry(expiryTime),
  ];
  return (
    <JobCard
      icon={PackageCheck}
      title={isSaved ? exportStrings.allSavedTitle : title}
      body={lines.join('\n')}
    />
  );
}
