import { DAY_MS, getInviteLink, getInvitePageUrl, inviteCodeSchema } from '@fernday/domain';

import { getFunctionsUrl } from '../../dev/emulators/ports';
import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import { createAccount, openTab, saveScreenshots, test } from '../support';
import { PORT_OFFSET } from '../support/baseConfig';
import { OUTPUT_DIRECTORY } from '../support/screenshots';
import { createPerson } from './friendFactories';
import { pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

test('add a friend', async ({ backend, openPhone }) => {
  const noor = await createPerson(backend, 'Noor Haddad');
  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  const handleField = page.getByRole('textbox', { name: 'Username or invite code' });
  await openTab(phone, 'Friends');

  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Invite a friend');
  await saveScreenshots(phone, 'add-friend-offline');

  await phone.setAirplaneMode(false);
  await page.getByText('Works for').waitFor();
  await saveScreenshots(phone, 'add-friend-empty', SIZE_VARIANTS);

  await handleField.fill('nobody_here');
  await pressButton(phone, 'Find');
  await page.getByText('couldn’t find').waitFor();
  await saveScreenshots(phone, 'add-friend-error', { variants: ['keyboard'] });

  await handleField.fill(noor.handle);
  await pressButton(phone, 'Find');
  await page.getByText('Noor Haddad').waitFor();
  await saveScreenshots(phone, 'add-friend-result', SIZE_VARIANTS);

  await pressButton(phone, 'Add friend');
  await page.getByText('Request sent to').waitFor();
  await saveScreenshots(phone, 'add-friend-sent');

  await handleField.clear();
  await pressButton(phone, 'Cancel this link');
  await saveScreenshots(phone, 'add-friend-revoke');
});

test('invite page', async ({ backend, page }) => {
  const inviter = await createPerson(backend, 'Priya Nair');
  await backend.firestore
    .doc('invites/7K2MQ9XW4D')
    .set({ inviterId: inviter.id, excludedUserIds: [], expiresAt: new Date(Date.now() + DAY_MS) });

  for (const [name, code, size] of [
    ['open', '7K2MQ9XW4D', PHONE_SIZES.regular],
    ['open-small', '7K2MQ9XW4D', PHONE_SIZES.small],
    ['expired', '0000000000', PHONE_SIZES.regular],
  ] as const) {
    await page.setViewportSize(size);
    await page.goto(getInvitePageUrl(getFunctionsUrl(PORT_OFFSET), code));
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const path = `${OUTPUT_DIRECTORY}/invite-page-${name}-${colorScheme}.png`;
      await page.screenshot({ path, fullPage: true });
    }
  }
});

test('invite', async ({ backend, openPhone }) => {
  const inviterPhone = await openPhone({
    account: await createPerson(backend, 'Priya Nair', 'ghost'),
  });
  await openTab(inviterPhone, 'Friends');
  await pressButton(inviterPhone, 'Invite a friend');
  await pressButton(inviterPhone, 'Share invite link');
  const message = await inviterPhone.page.getByTestId('shared-text').textContent();
  const inviteLink = getInviteLink(inviteCodeSchema.parse(message));
  await inviterPhone.restart(inviteLink);
  await inviterPhone.page.getByText('your own invite').waitFor();
  await saveScreenshots(inviterPhone, 'invite-own');

  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await phone.openUrl(inviteLink);
  await saveScreenshots(phone, 'invite-offline');

  await phone.setAirplaneMode(false);
  await page.getByText('invited you').waitFor();
  await saveScreenshots(phone, 'invite-full', SIZE_VARIANTS);

  await pressButton(phone, 'Accept invite');
  await page.getByText('are now friends').waitFor();
  await phone.restart(inviteLink);
  await page.getByText('See their moments').waitFor();
  await saveScreenshots(phone, 'invite-accepted');

  await phone.openUrl(getInviteLink('0000000000'));
  await page.getByText('doesn’t work').waitFor();
  await saveScreenshots(phone, 'invite-expired');

  await phone.updateSettings({ networkLatencyMs: STALLED_LATENCY_MS });
  await phone.openUrl(getInviteLink('1111111111'));
  await saveScreenshots(phone, 'invite-loading');
});
