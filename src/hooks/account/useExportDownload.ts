import type { ReadyExportJob } from '@fernday/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { downloadExport } from '@/lib/export/downloadExport';
import {
  markVolumeSaved,
  readDownloadProgress,
  type VolumeProgress,
} from '@/lib/export/downloadProgress';
import type { SharedFile } from '@/platform/shareSheet';

type DownloadState =
  | { status: 'idle' }
  | { status: 'downloading' | 'paused'; fraction: number }
  | { status: 'downloaded'; file: SharedFile };

export interface ExportDownload {
  /** The volume that `state` describes: the selected one, or else the first that is not saved. */
  volumeIndex: number;
  state: DownloadState;
  /** By volume index. Empty until it has been read from disk. */
  progress: VolumeProgress[];
  /** Stops the current download, if any, and starts or resumes that of `volumeIndex`. */
  startDownload(volumeIndex: number): void;
  pauseDownload(): void;
  /** Records that the downloaded volume is saved, and moves on to the next. */
  finishVolume(): void;
}

/** Unmounting pauses the download, and removes a downloaded file, which can be a gigabyte. */
export function useExportDownload(job: ReadyExportJob): ExportDownload {
  const services = useServices();
  const { fileSystem, logger } = services;
  const session = useSession();
  const { showErrorToast } = useToast();
  const controllerRef = useRef<AbortController>(null);
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { data: progress = [], refetch: refetchProgress } = useQuery({
    queryKey: ['export-progress', job.id],
    queryFn: () => readDownloadProgress(fileSystem, job),
    gcTime: 0,
    staleTime: 0,
  });

  function removeFile({ path }: SharedFile): Promise<void> {
    return fileSystem
      .removePath(path)
      .catch(error => logger.warn(`Failed to remove "${path}"`, error));
  }

  const download = useMutation({
    // An aborted download can still be writing, so the next one waits for it.
    scope: { id: 'export-download' },
    mutationFn: (options: { volumeIndex: number; signal: AbortSignal }) =>
      downloadExport(services, session, job, { ...options, onProgress: setFraction }),
    onSuccess: (file, { signal }) =>
      signal.aborted ? removeFile(file) : signal.addEventListener('abort', () => removeFile(file)),
    onError: (error, { signal }) => !signal.aborted && showErrorToast(error),
    onSettled: () => refetchProgress(),
  });

  const firstUnsavedIndex = progress.findIndex(({ isSaved }) => !isSaved);
  const volumeIndex = download.variables?.volumeIndex ?? Math.max(0, firstUnsavedIndex);

  function stopDownload(): void {
    controllerRef.current?.abort();
  }

  function startDownload(index: number): void {
    stopDownload();
    controllerRef.current = new AbortController();
    setFraction(progress[index]?.fraction ?? 0);
    download.mutate({ volumeIndex: index, signal: controllerRef.current.signal });
  }

  const { mutate: finishVolume } = useMutation({
    mutationFn: () => markVolumeSaved(fileSystem, job, volumeIndex),
    onSuccess: async () => {
      await refetchProgress();
      stopDownload();
      download.reset();
    },
    onError: error => showErrorToast(error),
  });

  function getState(): DownloadState {
    if (download.isPending) {
      return { status: 'downloading', fraction };
    }
    if (download.isSuccess && !download.variables.signal.aborted) {
      return { status: 'downloaded', file: download.data };
    }
    const storedFraction = progress[volumeIndex]?.fraction ?? 0;
    return storedFraction > 0 ? { status: 'paused', fraction: storedFraction } : { status: 'idle' };
  }

  return {
    volumeIndex,
    state: getState(),
    progress,
    startDownload,
    pauseDownload: stopDownload,
    finishVolume,
  };
}
