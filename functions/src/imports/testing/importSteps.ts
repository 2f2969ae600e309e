import type { CallableResponse } from '@fernday/domain';
import { compact } from 'es-toolkit';

import type { createFunctionInvoker } from '../../testing/functionInvoker';
import { buildSigningRequest, FILE_CONTENT, type ImportedDay } from './importRequests';

type Invoker = Pick<ReturnType<typeof createFunctionInvoker>, 'invokeCallable'>;

export async function uploadFiles({ uploads }: CallableResponse<'createImportUploadUrls'>) {
  const files = compact(uploads).flatMap(({ media, thumbnail }) => [media, thumbnail]);
  await Promise.all(
    files.map(({ url, headers }) => fetch(url, { method: 'PUT', headers, body: FILE_CONTENT })),
  );
}

/** Returns the steps by which the phone of `userId` imports one batch. */
export function createImportSteps({ invokeCallable }: Invoker, userId: string) {
  const signDays = (days: ImportedDay[], byteCount?: number) =>
    invokeCallable('createImportUploadUrls', userId, buildSigningRequest(days, byteCount));

  const commitDays = (days: ImportedDay[], undoCount = 0) =>
    invokeCallable('importDays', userId, { days, undoCount });

  async function uploadDays(days: ImportedDay[]) {
    const response = await signDays(days);
    await uploadFiles(response);
    return response;
  }

  return {
    signDays,
    uploadDays,
    commitDays,
    importDays: async (days: ImportedDay[]) => commitDays(days, (await uploadDays(days)).undoCount),
    undoImport: () => invokeCallable('undoImport', userId, {}),
  };
}
