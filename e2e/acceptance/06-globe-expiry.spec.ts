import { expect, openTab, sealToday, test } from '../support';
import { createAccountAt, openGlobe } from '../support/globe';

test('a moment leaves the globe for friends at the end of its day', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccountAt(backend, { lat: -15.93, lon: -5.72 });
  const phone = await openPhone({ account });
  const { page } = phone;
  const pin = page.getByRole('button', { name: 'Someone’s photo, near 15.9° S, 5.7° W' });

  await test.step('sharing puts a pin on the globe', async () => {
    await page.getByRole('radio', { name: 'Globe' }).click();
    await page.getByRole('button', { name: 'Share on the globe' }).click();
    await expect(page.getByText('On the globe until midnight')).toBeVisible();
    await openGlobe(phone);
    await expect(pin).toBeVisible();
  });

  await test.step('after the day ends the pin is gone', async () => {
    await sealToday(backend, account);
    await expect(pin).toBeHidden();
  });

  await test.step('the detail screen shows friends visibility', async () => {
    await openTab(phone, 'Today');
    await page.getByRole('button', { name: 'Open today’s moment' }).click();
    await expect(page.getByRole('button', { name: 'Visible to: Friends' })).toBeVisible();
  });
});
