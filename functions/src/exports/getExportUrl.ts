import { AppError, type CallableRequest, type CallableResponse } from '@fernday/domain';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { readAvailableExport } from './readAvailableExport';

export async function getExportUrl(
  dependencies: Dependencies,
  { fileKey }: CallableRequest<'getExportUrl'>,
  { userId }: Caller,
): Promise<CallableResponse<'getExportUrl'>> {
  const { clock, mediaStore } = dependencies;
  const job = await readAvailableExport(dependencies, userId);
  const volume = job?.volumes.find(candidate => candidate.fileKey === fileKey);
  if (!job || !volume) {
    throw new AppError('export-unavailable', 'No ready, unexpired export has a volume for fileKey');
  }
  return { url: await mediaStore.getUrl(volume.fileKey, job.expiresAt - clock.now().getTime()) };
}
