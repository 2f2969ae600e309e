import {
  type Coordinates,
  createPlace,
  formatCoordinates,
  GLOBE_DECIMAL_COUNT,
} from '@fernday/domain';
import type { Locator } from '@playwright/test';

import { type Account, createAccount } from '../../dev/seed/accounts';
import { createMoment } from '../../dev/seed/moments';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import { getTodayMoment, openTab } from './appActions';
import type { Phone } from './phone';

/** Far enough from the sample posts, and from each other, that no two pins form a cluster. */
const RESERVED_LATITUDE = -55;
const RESERVED_LONGITUDE_STEP = 20;

/** Returns the coordinates of worker `parallelIndex`, after deleting the posts of earlier tests. */
export async function reserveCoordinates(
  { firestore }: SeedBackend,
  parallelIndex: number,
): Promise<Coordinates> {
  const coordinates = { lat: RESERVED_LATITUDE, lon: parallelIndex * RESERVED_LONGITUDE_STEP };
  const { docs } = await firestore
    .collection('globePosts')
    .where('lat', '==', coordinates.lat)
    .where('lon', '==', coordinates.lon)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  return coordinates;
}

/** Creates an account whose map opens at `coordinates`, the place of its private moment. */
export async function createAccountAt(
  backend: SeedBackend,
  coordinates: Coordinates,
): Promise<Account> {
  const account = await createAccount(backend);
  await createMoment(backend, account, { place: createPlace(coordinates) });
  return account;
}

export function waitForTodayMoment(phone: Phone): Promise<void> {
  return getTodayMoment(phone).waitFor();
}

/** Opens the Globe tab once the phone knows the place on which the map centres. */
export async function openGlobe(phone: Phone): Promise<void> {
  await waitForTodayMoment(phone);
  await openTab(phone, 'Globe');
}

/** Shares today's moment for the first time on this phone, and waits until it is published. */
export async function shareOnGlobe({ page }: Phone): Promise<void> {
  await page.getByRole('radio', { name: 'Globe' }).click();
  await page.getByRole('button', { name: 'Share on the globe' }).click();
  await page.getByText('On the globe until midnight').waitFor();
}

export function getPin({ page }: Phone, coordinates: Coordinates): Locator {
  const name = `near ${formatCoordinates(coordinates, GLOBE_DECIMAL_COUNT)}`;
  return page.getByRole('button', { name });
}

/** Opens the pin at `coordinates` and its card, and returns the full-screen viewer. */
export async function openPin(phone: Phone, coordinates: Coordinates): Promise<Locator> {
  await getPin(phone, coordinates).click();
  await phone.page.getByRole('button', { name: 'Show full screen' }).click();
  return phone.page.getByRole('dialog', { name: /Someone, today|Your moment/ });
}
