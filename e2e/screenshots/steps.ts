import { expect, openTab, type Phone } from '../support';

export const SIZE_VARIANTS = { variants: ['small' as const, 'large-text' as const] };
export const FORM_VARIANTS = { variants: [...SIZE_VARIANTS.variants, 'keyboard' as const] };

/** Longer than any test, so that a screen stays in its loading state. */
export const STALLED_LATENCY_MS = 600_000;

/** A push banner would cover the top of a screenshot. */
export const NOTIFICATIONS_DENIED = { notifications: 'denied' } as const;

/** Long enough to download the thumbnails of a whole year. */
export const YEAR_TIMEOUT_MS = 90_000;

export function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Opens the Calendar tab and waits until the history is restored. */
export async function openRestoredCalendar(phone: Phone): Promise<void> {
  await openTab(phone, 'Calendar');
  await expect(phone.page.getByText(/moments? kept/)).toBeVisible();
}

export function waitForPoster({ page }: Phone): Promise<void> {
  return expect(page.getByRole('button', { name: 'Share poster' })).toBeEnabled({
    timeout: YEAR_TIMEOUT_MS,
  });
}
