import { readFile } from 'node:fs/promises';

import type { ExportedMoment } from '@fernday/domain';
import { strFromU8, unzipSync } from 'fflate';

import type { Phone } from './phone';

/** Exports from Settings, saves the ZIP and opens it. */
export async function exportArchive({ page }: Phone) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Export everything' }).click();
  await page.getByRole('button', { name: 'Create export' }).click();
  await page.getByRole('button', { name: 'Download' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  const files = unzipSync(await readFile(await (await download).path()));
  const moments: ExportedMoment[] = JSON.parse(strFromU8(files['moments.json']!));
  return { files, moments };
}
