import { expect, getTodayMoment, openTab, sealToday, test } from '../support';
import { createAccountAt, getPin, openGlobe, shareOnGlobe } from '../support/globe';

test('a globe moment changes to friends visibility at the end of its day', async ({
  backend,
  globeCoordinates,
  openPhone,
}) => {
  const account = await createAccountAt(backend, globeCoordinates);
  const phone = await openPhone({ account });
  const pin = getPin(phone, globeCoordinates);

  await test.step('sharing puts a pin on the globe', async () => {
    await shareOnGlobe(phone);
    await openGlobe(phone);
    await expect(pin).toBeVisible();
  });

  await test.step('after the day ends the pin is gone', async () => {
    await sealToday(backend, account);
    await expect(pin).toBeHidden();
  });

  await test.step('the detail screen shows friends visibility', async () => {
    await openTab(phone, 'Today');
    await getTodayMoment(phone).click();
    await expect(phone.page.getByRole('button', { name: 'Visible to: Friends' })).toBeVisible();
  });
});
