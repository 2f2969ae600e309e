import type { Phone } from './phone';

/** Navigates from a tab to the Import screen. */
export async function openImport({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: /^Bring in past days/ }).click();
}

/** Presses the source named `sourceName`, and picks `zip` in the document picker. */
export async function chooseArchive(
  { page }: Phone,
  sourceName: string,
  zip: Buffer,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `${sourceName},` }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'export.zip', mimeType: 'application/zip', buffer: zip });
}

/** Starts the import of the review on screen. */
export async function startImport({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: /^Bring in [\d,]+ days?$/ }).click();
  await page.getByRole('button', { name: 'Start import' }).click();
}
