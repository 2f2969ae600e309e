import type { CallableResponse } from '@fernday/domain';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { computeFingerprint } from './computeFingerprint';
import { createExportContext } from './exportContext';
import { readAvailableExport } from './readAvailableExport';

export async function checkExport(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<CallableResponse<'checkExport'>> {
  const job = await readAvailableExport(dependencies, userId);
  const context = await createExportContext(dependencies, userId);
  return { isCurrent: job?.fingerprint === (await computeFingerprint(context)) };
}
