import { createPlace } from '@fernday/domain';

import { createAccount, createMoment, expect, test } from '../support';
import { openGlobe } from '../support/globe';

test('the tile map follows a double click and a drag', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, {
    visibility: 'globe',
    place: createPlace({ lat: -20.2, lon: 57.5 }),
  });
  const phone = await openPhone({ account });
  const { mouse } = phone.page;
  const pin = phone.page.getByRole('button', { name: 'near 20.2° S, 57.5° E' });
  async function getPinCenter() {
    const { x, y, width, height } = (await pin.boundingBox())!;
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }
  await openGlobe(phone);
  const { x, y } = await getPinCenter();

  await test.step('a double click doubles the pin’s distance from the pointer', async () => {
    await mouse.dblclick(x + 50, y);
    await expect.poll(getPinCenter).toEqual({ x: x - 50, y });
  });

  await test.step('a drag that starts on the pin moves it without opening it', async () => {
    await mouse.move(x - 50, y);
    await mouse.down();
    await mouse.move(x + 50, y, { steps: 20 });
    await expect.poll(async () => (await getPinCenter()).x).toBeGreaterThan(x + 20);
    await mouse.up();
    await phone.waitForNetworkIdle();
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });
});
