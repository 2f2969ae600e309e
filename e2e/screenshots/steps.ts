import type { Phone } from '../support';

export const SIZE_VARIANTS = { variants: ['small' as const, 'large-text' as const] };
export const FORM_VARIANTS = { variants: [...SIZE_VARIANTS.variants, 'keyboard' as const] };

/** Longer than any test, so that a screen stays in its loading state. */
export const STALLED_LATENCY_MS = 600_000;

export function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}
