import { type ExportedMoment, type ExportJob, exportJobSchema } from '@fernday/domain';
import { mapValues } from 'es-toolkit/object';
import { unzipSync } from 'fflate';

import { readDocument } from '../../testing/inspection';
import type { TestBackend } from '../../testing/testBackend';

export async function readExportJob(backend: TestBackend, userId: string): Promise<ExportJob> {
  return exportJobSchema.parse(await readDocument(backend, `exportJobs/${userId}`));
}

/** Requests an export and delivers only its event. */
export async function runExport(backend: TestBackend, userId: string): Promise<ExportJob> {
  await backend.invokeCallable('requestExport', userId, {});
  const changes = await backend.takeChanges();
  await backend.deliverChanges(changes.filter(({ after }) => after.ref.parent.id === 'exportJobs'));
  return readExportJob(backend, userId);
}

export function unpackArchive(bytes: Uint8Array) {
  const files = mapValues(unzipSync(bytes), content => Buffer.from(content));
  const moments: ExportedMoment[] = JSON.parse(String(files['moments.json']));
  const account = JSON.parse(String(files['account.json']));
  return { files, moments, account, bytes: Buffer.from(bytes) };
}

/** Downloads a volume through its signed URL, and unpacks it. */
export async function downloadVolume(backend: TestBackend, userId: string, fileKey: string) {
  const { url } = await backend.invokeCallable('getExportUrl', userId, { fileKey });
  return unpackArchive(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

/** Runs an export that has one volume, and downloads it. */
export async function downloadArchive(backend: TestBackend, userId: string) {
  const { volumes } = await runExport(backend, userId);
  return downloadVolume(backend, userId, volumes[0]!.fileKey);
}
