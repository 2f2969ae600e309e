import { createPlace } from '@fernday/domain';
import type { Locator } from '@playwright/test';

import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import { createAccount, createMoment, expect, test } from '../support';
import { getPin, openGlobe } from '../support/globe';

/** Returns the point of the map that the pin marks. */
async function getTipPosition(element: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height) };
}

test('the tile map follows a double click and a drag', async ({
  backend,
  globeCoordinates,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, {
    visibility: 'globe',
    place: createPlace(globeCoordinates),
  });
  const phone = await openPhone({ account });
  const { mouse } = phone.page;
  const pin = getPin(phone, globeCoordinates);
  await openGlobe(phone);
  const { x, y } = await getTipPosition(pin);

  await test.step('a double click doubles the pin’s distance from the pointer', async () => {
    await mouse.dblclick(x + 50, y);
    await expect.poll(() => getTipPosition(pin)).toEqual({ x: x - 50, y });
  });

  await test.step('a drag that starts on the pin moves it without opening it', async () => {
    await mouse.move(x - 50, y - 30);
    await mouse.down();
    await mouse.move(x + 50, y - 30, { steps: 20 });
    await expect.poll(async () => (await getTipPosition(pin)).x).toBeGreaterThan(x + 20);
    await mouse.up();
    await phone.waitForNetworkIdle();
    await expect(phone.page.getByRole('button', { name: 'Show full screen' })).toBeHidden();
  });
});

test('the card of the user’s own post leaves its pin in view on a small phone', async ({
  backend,
  globeCoordinates,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, {
    visibility: 'globe',
    place: createPlace(globeCoordinates),
  });
  const phone = await openPhone({ account });
  const pin = getPin(phone, globeCoordinates);
  const card = phone.page.getByRole('button', { name: 'Show full screen' });
  await phone.page.setViewportSize(PHONE_SIZES.small);
  await openGlobe(phone);

  await pin.click();

  await expect(phone.page.getByRole('heading', { name: 'Your moment' })).toBeVisible();
  await expect(async () => {
    const { y, height } = (await pin.boundingBox())!;
    expect(y + height).toBeLessThan((await card.boundingBox())!.y);
  }).toPass();
});
