import type { ReadyExportJob } from '@fernday/domain';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { downloadExport } from '@/lib/export/downloadExport';
import type { SharedFile } from '@/platform/shareSheet';

type DownloadState =
  | { status: 'idle' }
  | { status: 'downloading'; fraction: number }
  | { status: 'downloaded'; file: SharedFile };

interface ExportDownload {
  state: DownloadState;
  startDownload(): void;
  cancelDownload(): void;
}

/** Unmounting aborts the download and removes its file, which can be several gigabytes. */
export function useExportDownload(job: ReadyExportJob): ExportDownload {
  const services = useServices();
  const session = useSession();
  const { showErrorToast } = useToast();
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<DownloadState>({ status: 'idle' });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function removeFile({ path }: SharedFile): void {
    services.fileSystem
      .removePath(path)
      .catch(error => services.logger.warn(`Failed to remove "${path}"`, error));
  }

  async function startDownload(): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setState({ status: 'downloading', fraction: 0 });
    try {
      const file = await downloadExport(services, session, job, {
        signal,
        // A progress event can arrive after the transfer has ended.
        onProgress: fraction =>
          setState(current =>
            current.status === 'downloading' ? { ...current, fraction } : current,
          ),
      });
      signal.addEventListener('abort', () => removeFile(file));
      setState({ status: 'downloaded', file });
    } catch (error) {
      setState({ status: 'idle' });
      if (!signal.aborted) {
        showErrorToast(error);
      }
    }
  }

  return { state, startDownload, cancelDownload: () => controllerRef.current?.abort() };
}
