import { type Coordinates, createPlace } from '@fernday/domain';

import { type Account, createAccount } from '../../dev/seed/accounts';
import { createMoment } from '../../dev/seed/moments';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import { openTab } from './appActions';
import type { Phone } from './phone';

/** Creates an account whose map opens at `coordinates`, the place of its private moment. */
export async function createAccountAt(
  backend: SeedBackend,
  coordinates: Coordinates,
): Promise<Account> {
  const account = await createAccount(backend);
  await createMoment(backend, account, { place: createPlace(coordinates) });
  return account;
}

export function waitForTodayMoment({ page }: Phone): Promise<void> {
  return page.getByRole('button', { name: 'Open today’s moment' }).waitFor();
}

/** Opens the Globe tab once the phone knows the place on which the map centres. */
export async function openGlobe(phone: Phone): Promise<void> {
  await waitForTodayMoment(phone);
  await openTab(phone, 'Globe');
}
