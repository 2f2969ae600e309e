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
  const { id, expiresAt, volumes } = await readAvailableExport(dependencies, userId);
  const volume = fileKey ? volumes.find(other => other.fileKey === fileKey) : volumes[0];
  if (!volume) {
    throw new AppError('export-unavailable', `fileKey is not a volume of export ${id}`);
  }
  return { url: await mediaStore.getUrl(volume.fileKey, expiresAt - clock.now().getTime()) };
}
