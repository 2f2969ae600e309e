import type { ExportedMoment } from '@fernday/domain';
import { mapValues } from 'es-toolkit';
import { unzipSync } from 'fflate';

import { openExport, readSharedFile } from './appActions';
import type { Phone } from './phone';

interface ExportArchive {
  /** File contents by path. */
  files: Record<string, Buffer>;
  moments: ExportedMoment[];
}

/** Starting on Today, creates an export, saves the ZIP and extracts it. */
export async function exportArchive(phone: Phone): Promise<ExportArchive> {
  const { page } = phone;
  await openExport(phone);
  await page.getByRole('button', { name: 'Create export' }).click();
  await page.getByRole('button', { name: 'Download' }).click();
  const zip = await readSharedFile(phone, 'Save');

  const files = mapValues(unzipSync(zip), bytes => Buffer.from(bytes));
  return { files, moments: JSON.parse(String(files['moments.json'])) };
}
