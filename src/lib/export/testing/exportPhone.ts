import type { ExportedMoment, ReadyExportJob } from '@fernday/domain';

import { downloadExport } from '@/lib/export/downloadExport';
import type { ExportServices } from '@/lib/export/exportTypes';
import { startPhone } from '@/lib/journal/testing/testPhone';
import { createFakeAccountRepository } from '@/testing/fakeAccountRepository';
import { createFakeZipArchive } from '@/testing/fakeZipArchive';

import { seedExport } from './seedExport';

export type ExportPhone = Awaited<ReturnType<typeof startExportPhone>>;

/** Starts a test phone that can also create and download exports. Every other user is named Ben. */
export async function startExportPhone() {
  const phone = await startPhone();
  const services: ExportServices = {
    ...phone.services,
    zipArchive: createFakeZipArchive(phone.fileSystem),
    repositories: {
      account: createFakeAccountRepository(phone.clock, phone.network),
      friends: {
        getProfile: async handle => ({
          handle,
          displayName: 'Ben',
          avatarKind: 'character',
          avatarValue: 'fox',
        }),
      },
    },
  };

  const createExport = (momentsPerVolume?: number) =>
    seedExport(phone.server, phone.clock.now(), momentsPerVolume);

  const startDownload = (job: ReadyExportJob, options?: Parameters<typeof downloadExport>[3]) =>
    downloadExport(services, phone, job, options);

  async function readArchive(job = createExport(), volumeIndex = 0) {
    const { path } = await startDownload(job, { volumeIndex });
    const files: Record<string, string> = JSON.parse(await phone.fileSystem.readText(path));
    const moments: ExportedMoment[] = JSON.parse(String(files['moments.json']));
    return { files, moments, unsavedItems: JSON.parse(files['unsaved/unsaved.json'] ?? '[]') };
  }

  const listExportPaths = () =>
    [...phone.fileSystem.files.keys()].filter(path => path.includes('/exports/'));

  const { fileTransfer, zipArchive } = services;
  return {
    ...phone,
    fileTransfer,
    zipArchive,
    createExport,
    startDownload,
    readArchive,
    listExportPaths,
  };
}
