import { readFile } from 'node:fs/promises';

import { formatFullDate } from '@fernday/strings';
import type { Locator } from '@playwright/test';

import type { SeedBackend } from '../../dev/seed/seedBackend';
import { readSignInCode } from './backendActions';
import type { Phone } from './phone';

export function openTab(
  { page }: Phone,
  name: 'Today' | 'Calendar' | 'Friends' | 'Globe',
): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function submitEmail({ page }: Phone, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export async function signInWithCode(
  phone: Phone,
  backend: SeedBackend,
  email: string,
): Promise<void> {
  await submitEmail(phone, email);
  await phone.page.getByText('Check your email').waitFor();
  await phone.page.getByLabel('Sign-in code').fill(await readSignInCode(backend, email));
}

/** Navigates from Today to the Export screen. */
export async function openExport({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Export everything' }).click();
}

export function waitForHeading({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('heading', { name }).waitFor();
}

export function pressBack({ page }: Phone): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Presses the backdrop near its top, because a tall sheet covers its centre. */
export function dismissSheet({ page }: Phone): Promise<void> {
  return page
    .getByRole('button', { name: 'Dismiss', exact: true })
    .click({ position: { x: 20, y: 70 } });
}

export function getShutter({ page }: Phone): Locator {
  return page.getByRole('button', { name: 'Shutter' });
}

export function tapShutter(phone: Phone): Promise<void> {
  return getShutter(phone).click();
}

export async function captureRetake(phone: Phone): Promise<void> {
  await phone.page.getByRole('button', { name: 'Retake' }).click();
  await tapShutter(phone);
}

/** Captures a retake and keeps it. */
export async function retakePhoto(phone: Phone): Promise<void> {
  await captureRetake(phone);
  await phone.page.getByRole('button', { name: 'Keep the new one' }).click();
}

/** Presses the shutter and resolves when the recording starts. `page.mouse.up()` releases it. */
export async function holdShutter(phone: Phone): Promise<void> {
  await getShutter(phone).hover();
  await phone.page.mouse.down();
  await phone.page.getByRole('button', { name: 'Stop recording' }).waitFor();
}

/** Enables airplane mode and takes a photo, which stays in the upload queue. */
export async function captureOffline(phone: Phone): Promise<void> {
  await phone.setAirplaneMode(true);
  await tapShutter(phone);
  await waitUntilQueued(phone);
}

/** Waits until Today reports that the moment is waiting for the network. */
export function waitUntilQueued({ page }: Phone): Promise<void> {
  return page.getByText('Waiting for network').waitFor();
}

/** Waits until Today reports that the server has the moment. */
export function waitUntilSaved({ page }: Phone): Promise<void> {
  return page.getByText(/^Saved( ·|$)/).waitFor();
}

/** Locates the media on Today, which opens the detail screen. */
export function getTodayMoment({ page }: Phone): Locator {
  return page.getByRole('button', { name: 'Open today’s moment' });
}

/** Locates the cell of `localDate` in the calendar's month grid. */
export function getCalendarDay({ page }: Phone, localDate: string): Locator {
  return page.getByRole('button', { name: `${formatFullDate(localDate, localDate)},` });
}

/** Presses the button named `buttonName` and returns the file that the share sheet receives. */
export async function readSharedFile({ page }: Phone, buttonName: string): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}
