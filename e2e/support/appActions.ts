import { formatFullDate } from '@fernday/strings';
import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

export function openTab(
  { page }: Phone,
  name: 'Today' | 'Calendar' | 'Friends' | 'Globe',
): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function tapShutter({ page }: Phone): Promise<void> {
  return page.getByRole('button', { name: 'Shutter' }).click();
}

/** Waits until Today reports that the server has the moment. */
export function waitUntilSaved({ page }: Phone): Promise<void> {
  return page.getByText('Saved', { exact: true }).waitFor();
}

/** Locates the cell of `localDate` in the calendar's month grid. */
export function getCalendarDay({ page }: Phone, localDate: string): Locator {
  return page.getByRole('button', { name: `${formatFullDate(localDate, localDate)},` });
}
