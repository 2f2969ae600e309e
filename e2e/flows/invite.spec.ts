import { decodeQrCode } from '../../src/testing/decodeQrCode';
import { createAccount, expect, openTab, test } from '../support';

test('a scanned invite opens a page without the app, and the invite with it', async ({
  backend,
  openPhone,
  page,
}) => {
  const adaPhone = await openPhone({
    account: await createAccount(backend, { displayName: 'Ada' }),
  });
  await openTab(adaPhone, 'Friends');
  await adaPhone.page.getByRole('button', { name: 'Invite a friend' }).click();
  const qrCode = adaPhone.page.getByRole('img', { name: 'QR code' });
  const url = (await decodeQrCode(await qrCode.screenshot()))!;

  await test.step('a browser shows who sent it, with one request', async () => {
    const requestUrls: string[] = [];
    page.on('request', request => requestUrls.push(request.url()));
    await page.goto(url);
    await expect(page.getByRole('heading', { name: 'Ada invited you' })).toBeVisible();
    expect(requestUrls).toEqual([url]);
  });

  await test.step('the app opens the same link', async () => {
    const benPhone = await openPhone({ account: await createAccount(backend) });
    await benPhone.openUrl(url);
    await benPhone.page.getByRole('button', { name: 'Accept invite' }).click();
    await expect(benPhone.page.getByText('You and Ada are now friends')).toBeVisible();
  });
});
