import { AppError, type CallableResponse, exportJobSchema, getExportState } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

export async function getExportUrl(
  { clock, firestore, mediaStore }: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<CallableResponse<'getExportUrl'>> {
  const job = parseSnapshot(exportJobSchema, await firestore.doc(`exportJobs/${userId}`).get());
  const now = clock.now();
  const state = getExportState(job, now);
  if (state.status !== 'ready') {
    throw new AppError('export-unavailable', `The export status is "${state.status}", not "ready"`);
  }
  return { url: await mediaStore.getUrl(state.fileKey, state.expiresAt - now.getTime()) };
}
