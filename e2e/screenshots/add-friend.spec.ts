import { getInviteLink, inviteCodeSchema } from '@fernday/domain';

import { createAccount, openTab, saveScreenshots, test } from '../support';
import { createPerson } from './friendFactories';
import { pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

test('add a friend', async ({ backend, openPhone }) => {
  const noor = await createPerson(backend, 'Noor Haddad');
  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  const handleField = page.getByRole('textbox', { name: 'Find by username' });
  await openTab(phone, 'Friends');

  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Add by username');
  await saveScreenshots(phone, 'add-friend-offline');

  await phone.setAirplaneMode(false);
  await page.getByText('Expires on').waitFor();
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
  await pressButton(phone, /^Cancel$/);

  await pressButton(phone, 'Enter an invite code');
  // The field takes focus once its sheet has slid in.
  await page.getByRole('dialog').locator('input:focus').fill('ABC');
  await pressButton(phone, 'Open invite');
  await saveScreenshots(phone, 'add-friend-code', { variants: ['keyboard'] });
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
