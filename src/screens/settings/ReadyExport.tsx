import type { ReadyExportJob } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { sumBy } from 'es-toolkit/math/sumBy';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useExportDownload } from '@/hooks/account/useExportDownload';
import { getVolumeNumber } from '@/lib/export/downloadExport';

import { ExportDownloadCard } from './ExportDownloadCard';
import { ExportFileButtons } from './ExportFileButtons';
import { ExportLayout } from './ExportLayout';
import { ExportVolumeList } from './ExportVolumeList';

interface ReadyExportProps {
  job: ReadyExportJob;
  isCurrent: boolean;
  isRestarting: boolean;
  onDownload(): void;
  onRestart(): void;
}

export function ReadyExport({
  job,
  isCurrent,
  isRestarting,
  onDownload,
  onRestart,
}: ReadyExportProps): ReactNode {
  const download = useExportDownload(job);
  const { state, volumeIndex } = download;
  const hasSeveralVolumes = job.volumes.length > 1;
  const isStopped = state.status === 'idle' || state.status === 'paused';
  const missingFileCount = sumBy(job.volumes, volume => volume.missingFileCount);
  const missingDates = job.volumes.flatMap(volume => volume.missingDates ?? []);
  const downloadLabel = exportStrings.formatDownloadAction(getVolumeNumber(job, volumeIndex));

  function startDownload(index: number): void {
    onDownload();
    download.startDownload(index);
  }

  return (
    <ExportLayout
      action={
        <>
          {isStopped && (
            <Button
              label={state.status === 'paused' ? exportStrings.resume : downloadLabel}
              icon={Download}
              onPress={() => startDownload(volumeIndex)}
            />
          )}
          {state.status === 'downloading' && (
            <Button
              label={exportStrings.pause}
              variant="neutral"
              isDisabled={state.fraction === 1}
              onPress={download.pauseDownload}
            />
          )}
          {state.status === 'downloaded' && (
            <ExportFileButtons
              file={state.file}
              onComplete={hasSeveralVolumes ? download.finishVolume : undefined}
            />
          )}
        </>
      }
      footer={
        isStopped && (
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
      <ExportDownloadCard job={job} download={download} isCurrent={isCurrent} />
      {missingFileCount > 0 && (
        <Notice
          icon={CircleAlert}
          iconColor="orange"
          title={exportStrings.formatMissingTitle(missingFileCount)}
          body={exportStrings.formatMissingBody(missingDates)}
        />
      )}
      {hasSeveralVolumes && (
        <ExportVolumeList
          volumes={job.volumes}
          progress={download.progress}
          onDownload={isStopped ? startDownload : undefined}
        />
      )}
    </ExportLayout>
  );
}
