import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExportedMoment, LocalDate } from '@fernday/domain';
import { type Page, test } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import readExif from 'exif-reader';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import type { Account } from '../../dev/seed/accounts';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import { createExportContext } from '../../functions/src/exports/exportContext';
import { writeVolume } from '../../functions/src/exports/writeVolume';
import { openExport, readSharedFile } from './appActions';
import { readMedia } from './backendActions';
import type { Phone } from './phone';

interface ExportArchive {
  zip: Buffer;
  /** File contents by path. */
  files: Record<string, Buffer>;
  moments: ExportedMoment[];
}

/** Starting on Export, creates an export, saves the ZIP and extracts it. */
export async function createAndSaveExport(phone: Phone): Promise<ExportArchive> {
  const { page } = phone;
  await page.getByRole('button', { name: 'Create export' }).click();
  await page.getByRole('button', { name: /Create export|Preparing/ }).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Download' }).click();
  const zip = await readSharedFile(phone, 'Save');

  const files = mapValues(unzipSync(zip), bytes => Buffer.from(bytes));
  return { zip, files, moments: JSON.parse(String(files['moments.json'])) };
}

/** Like `createAndSaveExport`, starting on Today. */
export async function exportArchive(phone: Phone): Promise<ExportArchive> {
  await openExport(phone);
  return createAndSaveExport(phone);
}

/** Builds the archive of `account`, extracts it to disk, and opens its index.html offline. */
export async function openExportPage(
  backend: SeedBackend,
  account: Account,
  page: Page,
): Promise<void> {
  const context = await createExportContext(backend, account.id);
  const { volume } = await writeVolume(context, { volumeNumber: 1 });
  const outputDirectory = test.info().outputPath('export');
  for (const [file, content] of Object.entries(
    unzipSync(await readMedia(backend, volume.fileKey)),
  )) {
    const outputPath = path.join(outputDirectory, file);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
  }
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(path.join(outputDirectory, 'index.html')).href);
}

/** Returns the day under which a photo library files `jpeg`. */
export async function readExifDate(jpeg: Buffer): Promise<LocalDate | undefined> {
  const { exif } = await sharp(jpeg).metadata();
  return exif && readExif(exif).Photo?.DateTimeOriginal?.toISOString().slice(0, 10);
}
